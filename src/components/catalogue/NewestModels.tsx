import { LinearGradient } from 'expo-linear-gradient';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Motorbike from 'lucide-react-native/icons/motorbike';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { modelTitle, type ModelCard } from '../../../domain/catalogue/published';
import { yuan } from '../../../domain/core/figures';
import { colors, panel, radii, space, TOUCH } from '../../constants/theme';
import { useEdition } from '../../hooks/catalogue/useCatalogue';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { headlineLines } from '../../utils/specText';
import { Carousel } from '../media/Carousel';
import { Picture } from '../media/Picture';
import { Column, EmptyState, Inline, Loaded, Tap, Txt } from '../ui';

function LeadCard({ model }: { model: ModelCard }): ReactNode {
  const { t, language } = useLocale();
  const go = useGo();
  return (
    <Tap onPress={() => go.navigate('Model', { modelId: model.id })} style={styles.card}>
      <Picture url={model.photoUrl} size="gallery" style={styles.picture} />
      <LinearGradient
        colors={[colors.clear, colors.scrim, colors.page]}
        locations={[0.5, 0.72, 0.88]}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.year}>
        <Txt kind="eyebrow" ink="accent">
          {t('catalogue.modelYear', { year: model.year })}
        </Txt>
      </View>
      <Inline>
        <Column fill>
          <Txt kind="title" numberOfLines={1}>
            {modelTitle(language, model)}
          </Txt>
          <Inline wrap>
            <Txt kind="price">{yuan(model.suggestedPrice)}</Txt>
            <Txt kind="fact" ink="soft">
              {headlineLines(model)[0]}
            </Txt>
          </Inline>
        </Column>
        <View style={styles.arrow}>
          <ArrowRight size={20} color={colors.page} />
        </View>
      </Inline>
    </Tap>
  );
}

export function NewestModels(): ReactNode {
  const { t } = useLocale();
  const edition = useEdition();
  return (
    <Loaded source={edition} skeleton={[290]}>
      {({ newest, partIds }) =>
        newest.length > 0 ? (
          <Carousel
            items={newest}
            renderPage={model => <LeadCard model={model} />}
            style={styles.carousel}
          />
        ) : (
          partIds.length <= 1 && (
            <EmptyState
              icon={Motorbike}
              title={t('catalogue.empty')}
              text={t('catalogue.emptyHint')}
              action={{
                label: t('common.refresh'),
                look: 'outline',
                onPress: () => void edition.reload(),
              }}
            />
          )
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  carousel: { ...panel, aspectRatio: 5 / 4, borderRadius: radii.lead, overflow: 'hidden' },
  card: { flex: 1, justifyContent: 'space-between', padding: space.md, overflow: 'hidden' },
  picture: { position: 'absolute', top: '-12%', left: 0, right: 0, height: '100%' },
  year: {
    alignSelf: 'flex-start',
    margin: -space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.page,
  },
  arrow: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
