import { createHash } from 'node:crypto';
import { groupBy, sortBy, uniqBy } from 'es-toolkit';
import type { DocumentSnapshot, Query, Transaction } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import type { z } from 'zod';
import { brandSchema, modelSchema, type Brand, type Model } from '../../../domain/catalogue/model';
import {
  excerpt,
  joinParts,
  manifestSchema,
  packModel,
  partSchema,
  type CataloguePart,
} from '../../../domain/catalogue/published';
import { plainDocument } from '../../../domain/core/documents';
import { packTerms } from '../../../domain/input/words';
import { searchTerms } from '../core/searchTerms';
import type { Backend } from '../core/server';
import { parseDoc, parseIfPresent } from '../core/store';
import { pagesOf } from '../core/walk';

/** Parts are kept to about this size, well under the 1 MiB of a document. */
const PART_BYTES = 450_000;
const NEWEST_COUNT = 5;
const MANIFEST = 'catalogue/manifest';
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
  'archived',
];

const digest = (text: string): Buffer => createHash('sha256').update(text).digest();
const termsOf = ({ name, nameEn, aliases }: Brand | Model): string =>
  packTerms(searchTerms([name, nameEn, ...aliases]));
const partIdsOf = (manifest: DocumentSnapshot): string[] =>
  parseIfPresent(manifest, manifestSchema)?.partIds ?? [];

/** The catalogue with these entries added or replaced, or taken out if they are archived. */
export function withEntries(
  whole: CataloguePart,
  { brands = [], models = [] }: { brands?: Brand[]; models?: Model[] },
): CataloguePart {
  return {
    brands: [
      ...whole.brands.filter(({ id }) => !brands.some(brand => brand.id === id)),
      ...brands
        .filter(brand => !brand.archived)
        .map(brand => ({
          id: brand.id,
          name: brand.name,
          nameEn: brand.nameEn,
          country: brand.country,
          logoUrl: brand.logoUrl,
          terms: termsOf(brand),
        })),
    ],
    models: [
      ...whole.models.filter(([id]) => !models.some(model => model.id === id)),
      ...models.filter(model => !model.archived).map(model => packModel(model, termsOf(model))),
    ],
  };
}

/** Models fall into parts by their id, so an edit changes one part and phones fetch only that. */
function writeCatalogue(
  transaction: Transaction,
  manifest: DocumentSnapshot,
  whole: CataloguePart,
): void {
  const brands = sortBy(whole.brands, ['id']);
  const models = sortBy(whole.models, [([id]) => id]);
  const partCount =
    2 ** Math.max(0, Math.ceil(Math.log2(Buffer.byteLength(JSON.stringify(models)) / PART_BYTES)));
  const groups = Object.values(groupBy(models, ([id]) => digest(id).readUInt16BE() % partCount));
  const texts = [
    { brands, models: [] },
    ...groups.map(group => ({ brands: [], models: group })),
  ].map(part => JSON.stringify(part));
  const parts = new Map(texts.map(text => [digest(text).toString('hex', 0, 12), text]));

  const stored = manifest.ref.firestore.collection('catalogueParts');
  const oldIds = partIdsOf(manifest);
  oldIds.filter(id => !parts.has(id)).forEach(id => transaction.delete(stored.doc(id)));
  for (const [id, text] of parts)
    if (!oldIds.includes(id)) transaction.set(stored.doc(id), { text });

  const pictured = models.filter(([, , , , , , , photoUrl]) => photoUrl !== null);
  const newest = uniqBy(
    sortBy(pictured, [([, , , , , year]) => -year]),
    ([, brandId]) => brandId,
  ).slice(0, NEWEST_COUNT);
  transaction.set(manifest.ref, { partIds: [...parts.keys()], newest: excerpt(brands, newest) });
}

/** The published catalogue, and a way to replace it in the same transaction. It costs a few reads at any size. */
export async function openPublished(
  { db }: Backend,
  transaction: Transaction,
): Promise<{ whole: CataloguePart; replace: (next: CataloguePart) => void }> {
  const manifest = await transaction.get(db.doc(MANIFEST));
  const parts = manifest.exists
    ? await transaction.getAll(...partIdsOf(manifest).map(id => db.doc(`catalogueParts/${id}`)))
    : [];
  return {
    whole: joinParts(parts.map(part => parseDoc(part, partSchema).text)),
    replace: next => writeCatalogue(transaction, manifest, next),
  };
}

export async function readPublished(server: Backend): Promise<CataloguePart> {
  return (
    await server.db.runTransaction(transaction => openPublished(server, transaction), {
      readOnly: true,
    })
  ).whole;
}

export async function readWellFormed<Doc>(query: Query, schema: z.ZodType<Doc>): Promise<Doc[]> {
  const docs: Doc[] = [];
  for await (const page of pagesOf(query, 2000)) {
    for (const snapshot of page) {
      const parsed = schema.safeParse(plainDocument(snapshot));
      if (parsed.success) docs.push(parsed.data);
      else logError(`${snapshot.ref.path} is malformed and was left out`, parsed.error.issues);
    }
  }
  return docs;
}

export async function readEntries({ db }: Backend): Promise<{ brands: Brand[]; models: Model[] }> {
  const [brands, models] = await Promise.all([
    readWellFormed(db.collection('brands'), brandSchema),
    readWellFormed(db.collection('models').select(...PUBLISHED_FIELDS), modelSchema),
  ]);
  return { brands, models };
}

/** Builds the compact catalogue that phones keep afresh, from every brand and model. */
export async function publishCatalogue(server: Backend): Promise<void> {
  const before = await server.db.doc(MANIFEST).get();
  const whole = withEntries({ brands: [], models: [] }, await readEntries(server));
  const overtaken = await server.db.runTransaction(async transaction => {
    const manifest = await transaction.get(before.ref);
    if (partIdsOf(manifest).join() !== partIdsOf(before).join()) return true;
    writeCatalogue(transaction, manifest, whole);
    return false;
  });
  if (overtaken) await publishCatalogue(server);
}
