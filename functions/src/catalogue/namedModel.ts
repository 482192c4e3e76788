import { brandSchema, modelSchema, type Model } from '../../../domain/catalogue/model';
import { modelTitle } from '../../../domain/catalogue/published';
import type { Bilingual } from '../../../domain/core/language';
import type { Server } from '../core/server';
import { parseDoc } from '../core/store';

/** A model, with its brand and name joined in both languages. */
export async function readNamedModel(
  { db }: Server,
  modelId: string,
): Promise<Model & { title: Bilingual }> {
  const model = parseDoc(await db.doc(`models/${modelId}`).get(), modelSchema);
  const named = {
    ...model,
    brand: parseDoc(await db.doc(`brands/${model.brandId}`).get(), brandSchema),
  };
  return { ...model, title: { zh: modelTitle('zh', named), en: modelTitle('en', named) } };
}
