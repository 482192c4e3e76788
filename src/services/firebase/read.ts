import { chunk } from 'es-toolkit/array/chunk';
import {
  collection,
  doc,
  documentId,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type DocumentSnapshot,
  type OrderByDirection,
  type Query,
  type QueryConstraint,
  type WhereFilterOp,
} from 'firebase/firestore';
import type { z } from 'zod';
import { plainDocument } from '../../../domain/core/documents';
import { isRefusal, Refusal } from '../../../domain/core/errors';
import { firebase } from './clients';
import { answered } from './failures';

const PAGE_SIZE = 20;
const IN_LIMIT = 30;

/** A query. Compare a time field with a `Date`. */
export interface Selection<Doc> {
  from: string;
  schema: z.ZodType<Doc>;
  where?: [field: string, op: WhereFilterOp, value: unknown][];
  orderBy?: [field: string, direction: OrderByDirection][];
  limit?: number;
}

/** The sort values and id of a page's last document, as JSON, so that pages can be kept offline. */
export type Cursor = (string | number | boolean | null | [seconds: number, nanoseconds: number])[];

export interface Page<Item> {
  items: Item[];
  next: Cursor | null;
}

function filtered(selection: Pick<Selection<unknown>, 'from' | 'where' | 'orderBy'>): Query {
  return query(
    collection(firebase().db, selection.from),
    ...(selection.where ?? []).map(clause => where(...clause)),
    ...(selection.orderBy ?? []).map(order => orderBy(...order)),
  );
}

export function toQuery(selection: Selection<unknown>, ...more: QueryConstraint[]): Query {
  return query(filtered(selection), ...more, limit(selection.limit ?? PAGE_SIZE));
}

export function parseOne<Doc>(snapshot: DocumentSnapshot, schema: z.ZodType<Doc>): Doc | null {
  return snapshot.exists() ? schema.parse(plainDocument(snapshot)) : null;
}

/** Leaves out a malformed document, so that it cannot take down its list. */
export function parseEach<Doc>(
  snapshots: readonly DocumentSnapshot[],
  schema: z.ZodType<Doc>,
): Doc[] {
  return snapshots.flatMap(snapshot => {
    const parsed = schema.safeParse(plainDocument(snapshot));
    if (!parsed.success) console.warn(`${snapshot.ref.path} is malformed`, parsed.error.message);
    return parsed.success ? [parsed.data] : [];
  });
}

// Every read goes to the server: offline, a plain read would succeed with nothing in it.

export async function readIfPresent<Doc>(
  path: string,
  schema: z.ZodType<Doc>,
  patienceMs?: number,
): Promise<Doc | null> {
  return parseOne(await answered(getDocFromServer(doc(firebase().db, path)), patienceMs), schema);
}

/** Gives null for a document that the rules hide, as for one that is missing. */
export function readIfAllowed<Doc>(path: string, schema: z.ZodType<Doc>): Promise<Doc | null> {
  return readIfPresent(path, schema).catch((error: unknown) => {
    if (!isRefusal(error, 'notAllowed')) throw error;
    return null;
  });
}

export async function readDoc<Doc>(
  path: string,
  schema: z.ZodType<Doc>,
  patienceMs?: number,
): Promise<Doc> {
  const found = await readIfPresent(path, schema, patienceMs);
  if (found === null) throw new Refusal('notFound');
  return found;
}

export async function readList<Doc>(
  selection: Selection<Doc>,
  ...more: QueryConstraint[]
): Promise<Doc[]> {
  return parseEach(
    (await answered(getDocsFromServer(toQuery(selection, ...more)))).docs,
    selection.schema,
  );
}

export async function readPage<Doc>(
  selection: Selection<Doc>,
  after: Cursor | null,
): Promise<Page<Doc>> {
  const orders = selection.orderBy ?? [];
  const position = after
    ? [startAfter(...after.map(value => (Array.isArray(value) ? new Timestamp(...value) : value)))]
    : [];
  const { docs } = await answered(
    getDocsFromServer(toQuery(selection, orderBy(documentId(), orders.at(-1)?.[1]), ...position)),
  );
  const last = docs[(selection.limit ?? PAGE_SIZE) - 1];
  const sortValues = orders.map(([field]): Cursor[number] => {
    const value: unknown = last?.get(field);
    return value instanceof Timestamp
      ? [value.seconds, value.nanoseconds]
      : (value as Cursor[number]);
  });
  return { items: parseEach(docs, selection.schema), next: last ? [...sortValues, last.id] : null };
}

/** The documents with these ids that exist, by id. */
export async function readByIds<Doc extends { id: string }>(
  selection: Selection<Doc>,
  ids: readonly string[],
): Promise<Map<string, Doc>> {
  const groups = await Promise.all(
    chunk([...new Set(ids)], IN_LIMIT).map(some =>
      readList({ ...selection, limit: IN_LIMIT }, where(documentId(), 'in', some)),
    ),
  );
  return new Map(groups.flat().map(found => [found.id, found]));
}

export async function readCount(
  selection: Pick<Selection<unknown>, 'from' | 'where' | 'orderBy'>,
): Promise<number> {
  return (await answered(getCountFromServer(filtered(selection)))).data().count;
}
