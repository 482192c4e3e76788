import { articleContentSchema, articleSchema } from '../../../domain/articles/article';
import { editor } from '../staff/editor';
import { articleFields } from './fields';

export const articleEditor = editor({
  collection: 'articles',
  titleField: 'title.zh',
  content: articleContentSchema,
  doc: articleSchema,
  summaryOf: article => ({
    title: article.title,
    photoUrl: article.coverUrl,
    draft: article.status === 'draft',
  }),
  fieldsOf: (server, content, current) => articleFields(server, content, current?.publishedAt),
});
