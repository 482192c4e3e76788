import { DEMO_QUESTIONS } from '../../dev/seed/licence/questions';
import { writeAll } from '../../dev/seed/seeding';
import { articleContentSchema } from '../../domain/articles/article';
import { articleFields } from '../../functions/src/articles/fields';
import { dated } from '../../functions/src/licence/fields';
import { publishQuestionBank } from '../../functions/src/licence/publish';
import { unique } from './makers';

export function articleContent({ title = unique('Title '), body = 'Words.', ...fields } = {}) {
  return articleContentSchema.parse({
    type: 'review',
    title: { zh: title, en: '' },
    summary: { zh: '', en: '' },
    body: { zh: body, en: '' },
    coverUrl: null,
    modelIds: [],
    status: 'published',
    archived: false,
    ...fields,
  });
}

/** Unless dated, it is old, and stays off the first page that other journeys see. */
export async function newArticle(server, { publishedAt = 1e12, ...fields } = {}) {
  const id = unique('article-');
  await writeAll(server, [
    [`articles/${id}`, await articleFields(server, articleContent(fields), publishedAt)],
  ]);
  return id;
}

export async function newBank(server, size = 50) {
  await writeAll(
    server,
    DEMO_QUESTIONS.slice(0, size).map((question, index) => [
      `questions/q${index}`,
      dated(server, question),
    ]),
  );
  return publishQuestionBank(server);
}
