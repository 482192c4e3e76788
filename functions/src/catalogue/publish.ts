import { createHash } from 'node:crypto';
import { groupBy, orderBy, uniqBy } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import type { z } from 'zod';
import { brandSchema, modelSchema, type Brand, type Model } from '../../../domain/catalogue/model';
import {
  excerpt,
  joinParts,
  manifestSchema,
  packModel,
  partSchema,
  type BrandCard,
  type CataloguePart,
} from '../../../domain/catalogue/published';
import { plainDocument } from '../../../domain/core/documents';
import { packTerms } from '../../../domain/input/words';
import { searchTerms } from '../core/searchTerms';
import type { Server } from '../core/server';
import { parseDoc, parseIfPresent } from '../core/store';
import { pagesOf } from '../core/walk';

const MODELS_PER_PART = 1500;
const NEWEST_COUNT = 5;
const PUBLISHED_FIELDS = [
  'brandId',
  'name',
  'nameEn',
  'aliases',
  'powertrain',
  'year',
  'suggestedPrice',
  'specs',
  'photoUrls',
];

const digest = (text: string): Buffer => createHash('sha256').update(text).digest();

const termsOf = ({ name, nameEn, aliases }: Brand | Model): string =>
  packTerms(searchTerms([name, nameEn, ...aliases]));

function brandCard(brand: Brand): BrandCard {
  const { id, name, nameEn, country, logoUrl } = brand;
  return { id, name, nameEn, country, logoUrl, terms: termsOf(brand) };
}

async function readWellFormed<Doc>(query: Query, schema: z.ZodType<Doc>): Promise<Doc[]> {
  const docs: Doc[] = [];
  for await (const page of pagesOf(query, 2000)) {
    for (const snapshot of page) {
      const parsed = schema.safeParse(plainDocument(snapshot));
      if (parsed.success) docs.push(parsed.data);
      else logError(`${snapshot.ref.path} is malformed and was not published`, parsed.error.issues);
    }
  }
  return docs;
}

/** Models fall into parts by their id, so an edit changes one part and phones fetch only that. */
function partTexts({ brands, models }: CataloguePart): string[] {
  const partCount = 2 ** Math.max(0, Math.ceil(Math.log2(models.length / MODELS_PER_PART)));
  const groups = Object.values(groupBy(models, ([id]) => digest(id).readUInt16BE() % partCount));
  return [{ brands, models: [] }, ...groups.map(group => ({ brands: [], models: group }))].map(
    part => JSON.stringify(part),
  );
}

/** Publishes the compact catalogue that phones keep. Call it after changing brands or models. */
export async function publishCatalogue({ db }: Server): Promise<void> {
  const manifestRef = db.doc('catalogue/manifest');
  const { readTime } = await manifestRef.get();
  const [brandDocs, modelDocs] = await Promise.all([
    readWellFormed(db.collection('brands'), brandSchema),
    readWellFormed(db.collection('models').select(...PUBLISHED_FIELDS), modelSchema),
  ]);
  const pack = (models: Model[]): CataloguePart['models'] =>
    models.map(model => packModel(model, termsOf(model)));
  const brands = brandDocs.map(brandCard);
  const parts = new Map(
    partTexts({ brands, models: pack(modelDocs) }).map(text => [
      digest(text).toString('hex', 0, 12),
      text,
    ]),
  );
  const pictured = orderBy(
    modelDocs.filter(model => model.photoUrls.length > 0),
    ['year'],
    ['desc'],
  );
  const newest = excerpt(
    brands,
    pack(uniqBy(pictured, model => model.brandId).slice(0, NEWEST_COUNT)),
  );

  await db.runTransaction(async transaction => {
    const current = await transaction.get(manifestRef);
    // A run that began later has seen everything that this one saw.
    if (current.exists && current.get('readAt') > readTime) return;
    const oldIds = parseIfPresent(current, manifestSchema)?.partIds ?? [];
    oldIds
      .filter(id => !parts.has(id))
      .forEach(id => transaction.delete(db.doc(`catalogueParts/${id}`)));
    for (const [id, text] of parts)
      if (!oldIds.includes(id)) transaction.set(db.doc(`catalogueParts/${id}`), { text });
    transaction.set(manifestRef, { partIds: [...parts.keys()], newest, readAt: readTime });
  });
}

export function readPublished({ db }: Server): Promise<CataloguePart> {
  return db.runTransaction(
    async transaction => {
      const manifest = parseIfPresent(
        await transaction.get(db.doc('catalogue/manifest')),
        manifestSchema,
      );
      const parts = manifest
        ? await transaction.getAll(...manifest.partIds.map(id => db.doc(`catalogueParts/${id}`)))
        : [];
      return joinParts(parts.map(part => parseDoc(part, partSchema).text));
    },
    { readOnly: true },
  );
}
