import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ArticleCard } from '../../../domain/articles/article';
import { textIn } from '../../../domain/input/bilingual';
import { colors, panel, radii, space } from '../../constants/theme';
import { useOpenArticle } from '../../hooks/articles/useArticles';
import { useLocale } from '../../hooks/useLocale';
import { showAge } from '../../utils/dates';
import { Picture } from '../media/Picture';
import { Column, Inline, Tap, Txt } from '../ui';

export function Dateline({
  article,
}: {
  article: Pick<ArticleCard, 'type' | 'publishedAt'>;
}): ReactNode {
  const { t } = useLocale();
  return (
    <Inline wrap>
      <Txt kind="eyebrow" ink="accent">
        {t(`articles.types.${article.type}`)}
      </Txt>
      {article.publishedAt !== null && (
        <Txt kind="caption" ink="soft">
          {showAge(article.publishedAt)}
        </Txt>
      )}
    </Inline>
  );
}

/** With `lead` and a cover, it is the large card that opens a list. */
export function ArticleRow({
  article,
  lead: leads,
}: {
  article: ArticleCard;
  lead?: boolean;
}): ReactNode {
  const { language } = useLocale();
  const open = useOpenArticle();
  const lead = leads && article.coverUrl !== null;
  return (
    <Tap role="link" onPress={() => open(article)} style={lead ? styles.lead : styles.row}>
      <View style={lead ? styles.cover : styles.thumb}>
        <Picture
          url={article.coverUrl}
          size={lead ? 'gallery' : 'list'}
          style={StyleSheet.absoluteFill}
        />
        {lead && (
          <LinearGradient
            colors={[colors.clear, colors.card]}
            locations={[0.75, 1]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Column fill={!lead} gap="sm" style={lead ? styles.leadWords : styles.words}>
        <Txt kind={lead ? 'subheading' : 'name'} numberOfLines={4}>
          {textIn(language, article.title)}
        </Txt>
        <Dateline article={article} />
      </Column>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { ...panel, flexDirection: 'row', overflow: 'hidden' },
  thumb: { width: 124, maxWidth: '40%', minHeight: 112 },
  words: { justifyContent: 'space-between', padding: space.row },
  lead: { ...panel, borderRadius: radii.lead, overflow: 'hidden' },
  cover: { aspectRatio: 3 / 2 },
  leadWords: { padding: space.md, paddingTop: 0 },
});
