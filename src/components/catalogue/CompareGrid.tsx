import Crown from 'lucide-react-native/icons/crown';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { modelTitle, type ModelCard } from '../../../domain/catalogue/published';
import type { ComparisonRow } from '../../../domain/catalogue/specSheet';
import { nameIn } from '../../../domain/core/language';
import { colors, radii, space, tints, TOUCH } from '../../constants/theme';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { specText } from '../../utils/specText';
import { Picture } from '../media/Picture';
import { Column, Tap, Txt } from '../ui';

export function CompareHeads({
  models,
  onRemove,
}: {
  models: readonly ModelCard[];
  onRemove: (modelId: string) => void;
}): ReactNode {
  const { t, language } = useLocale();
  const go = useGo();
  return (
    <View style={styles.columns}>
      {models.map(model => (
        <Column key={model.id} fill>
          <Tap
            aria-label={modelTitle(language, model)}
            onPress={() => go.navigate('Model', { modelId: model.id })}
          >
            <Picture
              url={model.photoUrl}
              style={[styles.picture, models.length === 1 && styles.lone]}
            />
            <Txt kind="caption" ink="soft" centered numberOfLines={1}>
              {nameIn(language, model.brand)}
            </Txt>
            <Txt kind="tag" centered numberOfLines={2}>
              {nameIn(language, model)}
            </Txt>
          </Tap>
          <Tap
            aria-label={t('catalogue.compare.remove', { model: modelTitle(language, model) })}
            onPress={() => onRemove(model.id)}
            style={styles.remove}
          >
            <View style={styles.disc}>
              <X size={12} color={colors.text} />
            </View>
          </Tap>
        </Column>
      ))}
    </View>
  );
}

/** The label sits above its values, so four models fit a narrow phone without scrolling sideways. */
export function CompareLine({ row }: { row: ComparisonRow }): ReactNode {
  const { t } = useLocale();
  const label = t(`catalogue.specs.${row.key}`);
  return (
    <Column
      role="group"
      aria-label={row.differs ? t('catalogue.compare.differs', { label }) : label}
      gap="xs"
      style={[styles.line, row.differs && styles.differs]}
    >
      <Txt kind="caption" ink={row.differs ? 'accent' : 'soft'} style={styles.label}>
        {label}
      </Txt>
      <View style={styles.columns}>
        {row.cells.map(({ spec, best }, index) => (
          <View key={index} style={styles.cell}>
            <Txt
              kind={
                typeof spec.value !== 'number' ? 'tag' : row.cells.length > 3 ? 'fact' : 'figure'
              }
              ink={best ? 'good' : 'text'}
              centered
            >
              {specText(t, spec)}
            </Txt>
            {best && (
              <View role="img" aria-label={t('catalogue.compare.best')}>
                <Crown size={13} color={colors.good} />
              </View>
            )}
          </View>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.xs },
  picture: { aspectRatio: 3 / 2, marginBottom: space.xs, borderRadius: radii.input },
  lone: { width: '50%', alignSelf: 'center' },
  remove: {
    position: 'absolute',
    top: -space.sm,
    right: -space.xs,
    width: TOUCH,
    height: TOUCH,
    alignItems: 'flex-end',
  },
  disc: {
    marginTop: space.xs,
    padding: space.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  line: { paddingVertical: 10, borderRadius: radii.input, backgroundColor: colors.card },
  differs: { backgroundColor: tints.accent },
  label: { paddingHorizontal: space.row },
  cell: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'flex-start',
    justifyContent: 'center',
    columnGap: space.xs,
  },
});
