import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMarkdown, type MarkedStyles } from 'react-native-marked';
import type { ArticleContent } from '../../../domain/articles/article';
import { textIn } from '../../../domain/input/bilingual';
import { colors, fonts, radii, space } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { BodyRenderer } from './BodyRenderer';

function Blocks({ markdown, coverUrl }: { markdown: string; coverUrl: string | null }): ReactNode {
  const [renderer] = useState(() => new BodyRenderer(coverUrl));
  return (
    <View role="article">{useMarkdown(markdown, { renderer, styles, colorScheme: 'dark' })}</View>
  );
}

/** Draws an article's Markdown, stored or still being typed. */
export function ArticleBody({
  content,
}: {
  content: Pick<ArticleContent, 'body' | 'coverUrl'>;
}): ReactNode {
  const markdown = textIn(useLocale().language, content.body);
  // A renderer remembers every key that it gave out, so each text gets its own.
  return (
    <Blocks key={markdown + content.coverUrl} markdown={markdown} coverUrl={content.coverUrl} />
  );
}

const words = { fontFamily: fonts.words, color: colors.text, lineHeight: 26 };
const inherited = { ...words, fontSize: undefined, lineHeight: undefined };
const code = {
  ...words,
  fontFamily: fonts.figures,
  fontSize: 14,
  fontStyle: 'normal',
  fontWeight: '500',
} as const;

const styles: MarkedStyles = {
  text: words,
  li: words,
  em: inherited,
  strong: inherited,
  strikethrough: inherited,
  link: {
    ...inherited,
    color: colors.accent,
    fontStyle: 'normal',
    textDecorationLine: 'underline',
  },
  paragraph: { gap: space.sm, paddingVertical: space.sm },
  blockquote: { marginVertical: space.sm, borderLeftWidth: 3, borderLeftColor: colors.accent },
  codespan: { ...code, backgroundColor: colors.raised },
  codeText: code,
  code: { borderRadius: radii.input, backgroundColor: colors.raised },
  hr: { marginVertical: space.md, borderBottomColor: colors.outline },
};
