import { groupBy, sortBy, uniqBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { brandSchema, modelSchema, type Brand, type Model } from '../../../domain/catalogue/model';
import {
  excerpt,
  joinParts,
  packModel,
  partSchema,
  type CataloguePart,
} from '../../../domain/catalogue/published';
import { packTerms } from '../../../domain/input/words';
import {
  digest,
  partIdsOf,
  publishEdition,
  readWellFormed,
  writeEdition,
  type Edition,
} from '../core/editions';
import { searchTerms } from '../core/searchTerms';
import type { Backend } from '../core/server';
import { parseDoc } from '../core/store';

/** Parts are kept to about this size, well under the 1 MiB of a document. */
const PART_BYTES = 450_000;
const NEWEST_COUNT = 5;
const PATHS = { manifest: 'catalogue/manifest', parts: 'catalogueParts' };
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

const termsOf = ({ name, nameEn, aliases }: Brand | Model): string =>
  packTerms(searchTerms([name, nameEn, ...aliases]));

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
function editionOf(whole: CataloguePart): Edition {
  const brands = sortBy(whole.brands, ['id']);
  const models = sortBy(whole.models, [([id]) => id]);
  const partCount =
    2 ** Math.max(0, Math.ceil(Math.log2(Buffer.byteLength(JSON.stringify(models)) / PART_BYTES)));
  const groups = Object.values(groupBy(models, ([id]) => digest(id).readUInt16BE() % partCount));
  const texts = [
    { brands, models: [] },
    ...groups.map(group => ({ brands: [], models: group })),
  ].map(part => JSON.stringify(part));
  const pictured = models.filter(([, , , , , , , photoUrl]) => photoUrl !== null);
  const newest = uniqBy(
    sortBy(pictured, [([, , , , , year]) => -year]),
    ([, brandId]) => brandId,
  ).slice(0, NEWEST_COUNT);
  return { texts, manifest: { newest: excerpt(brands, newest) } };
}

/** The published catalogue, and a way to replace it in the same transaction. It costs a few reads at any size. */
export async function openPublished(
  { db }: Backend,
  transaction: Transaction,
): Promise<{ whole: CataloguePart; replace: (next: CataloguePart) => void }> {
  const manifest = await transaction.get(db.doc(PATHS.manifest));
  const parts = manifest.exists
    ? await transaction.getAll(...partIdsOf(manifest).map(id => db.doc(`${PATHS.parts}/${id}`)))
    : [];
  return {
    whole: joinParts(parts.map(part => parseDoc(part, partSchema).text)),
    replace: next => writeEdition(transaction, PATHS, manifest, editionOf(next)),
  };
}

export async function readPublished(server: Backend): Promise<CataloguePart> {
  return (
    await server.db.runTransaction(transaction => openPublished(server, transaction), {
      readOnly: true,
    })
  ).whole;
}

export async function readEntries({ db }: Backend): Promise<{ brands: Brand[]; models: Model[] }> {
  const [brands, models] = await Promise.all([
    readWellFormed(db.collection('brands'), brandSchema),
    readWellFormed(db.collection('models').select(...PUBLISHED_FIELDS), modelSchema),
  ]);
  return { brands, models };
}

/** Builds the compact catalogue that phones keep afresh, from every brand and model. */
export function publishCatalogue(server: Backend): Promise<void> {
  return publishEdition(server.db, PATHS, async () =>
    editionOf(withEntries({ brands: [], models: [] }, await readEntries(server))),
  );
}
