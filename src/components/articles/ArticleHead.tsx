import type { ReactNode } from 'react';
import type { ArticleContent } from '../../../domain/articles/article';
import { textIn } from '../../../domain/input/bilingual';
import { useLocale } from '../../hooks/useLocale';
import { Gallery } from '../media/Gallery';
import { Column, Txt } from '../ui';
import { Dateline } from './ArticleRow';

export interface ArticleHeadProps {
  content: Pick<ArticleContent, 'type' | 'title' | 'summary' | 'coverUrl'>;
  publishedAt?: number | null;
}

export function ArticleHead({ content, publishedAt = null }: ArticleHeadProps): ReactNode {
  const { language } = useLocale();
  const summary = textIn(language, content.summary);
  return (
    <>
      {!!content.coverUrl && <Gallery urls={[content.coverUrl]} />}
      <Column gap="sm">
        <Dateline article={{ type: content.type, publishedAt }} />
        <Txt kind="title" role="heading">
          {textIn(language, content.title)}
        </Txt>
        {!!summary && (
          <Txt kind="prose" ink="soft">
            {summary}
          </Txt>
        )}
      </Column>
    </>
  );
}
