import { uniq } from 'es-toolkit';
import type { Article, ArticleContent } from '../../../domain/articles/article';
import { embeddedUrls } from '../../../domain/articles/markdown';
import { brandSchema, modelSchema } from '../../../domain/catalogue/model';
import { searchFields, type SearchFields } from '../core/searchFields';
import type { Server } from '../core/server';
import { parseIfPresent } from '../core/store';

async function namesOfModel({ db }: Server, modelId: string): Promise<string[]> {
  const model = parseIfPresent(await db.doc(`models/${modelId}`).get(), modelSchema);
  const brand = model && parseIfPresent(await db.doc(`brands/${model.brandId}`).get(), brandSchema);
  return [model, brand].flatMap(named =>
    named ? [named.name, named.nameEn ?? '', ...named.aliases] : [],
  );
}

/** The whole document for an article. Pass the stored `publishedAt` of one that is being edited. */
export async function articleFields(
  server: Server,
  content: ArticleContent,
  publishedAt: number | null = null,
): Promise<Omit<Article, 'id'> & SearchFields> {
  const { title, body, coverUrl, status } = content;
  const modelIds = uniq(content.modelIds);
  const names = await Promise.all(modelIds.map(id => namesOfModel(server, id)));
  return {
    ...content,
    ...searchFields(names.flat(), [title.zh, title.en]),
    modelIds,
    mediaUrls: uniq([coverUrl ?? '', body.zh, body.en].flatMap(embeddedUrls)),
    publishedAt: publishedAt ?? (status === 'published' ? server.now() : null),
    updatedAt: server.now(),
  };
}
