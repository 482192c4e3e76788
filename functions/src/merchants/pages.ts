import { difference, isEqual } from 'es-toolkit';
import {
  FieldValue,
  type DocumentReference,
  type Query,
  type QueryDocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/core/errors';
import {
  merchantLink,
  merchantSchema,
  pageFields,
  saveMerchantPage,
  type Merchant,
  type MerchantPage,
} from '../../../domain/merchants/merchant';
import { handle } from '../core/calls';
import type { Server } from '../core/server';
import { amend, parseDoc } from '../core/store';
import { deleteAll, forEachDoc } from '../core/walk';
import { claimUploads } from '../media/uploads';
import { auditWithin } from '../staff/audit';

export function merchantRef({ db }: Server, id: string): DocumentReference {
  return db.doc(`merchants/${id}`);
}

export function offerRef({ db }: Server, id: string): DocumentReference {
  return db.doc(`offers/${id}`);
}

const ownedBy = ({ db }: Server, uid: string): Query =>
  db.collection('merchants').where('ownerUserId', '==', uid);

const offersOf = ({ db }: Server, id: string): Query =>
  db.collection('offers').where('merchantId', '==', id);

export async function merchantOf(server: Server, uid: string): Promise<Merchant> {
  const [found] = (await ownedBy(server, uid).limit(1).get()).docs;
  if (!found) throw new Refusal('notFound');
  return parseDoc(found, merchantSchema);
}

/**
 * Changes a merchant and its offers in one write, since each copies from the other. `change` gives
 * the merchant's new fields, or null to write nothing. Any change marks the merchant, so a
 * concurrent one decides again.
 */
export async function changeBusiness(
  server: Server,
  id: string,
  change: (
    batch: WriteBatch,
    merchant: Merchant,
    offers: QueryDocumentSnapshot[],
  ) => Partial<Merchant> | null,
): Promise<void> {
  await amend(merchantRef(server, id), async (current, batch) => {
    const fields = change(
      batch,
      parseDoc(current, merchantSchema),
      (await offersOf(server, id).get()).docs,
    );
    return fields && { ...fields, revisions: FieldValue.increment(1) };
  });
}

/** Checks what a page points at: its brands, and the photos that it did not have before. */
export async function vouchForPage(
  server: Server,
  ownerId: string,
  page: MerchantPage,
  earlierPhotos: readonly string[] = [],
): Promise<void> {
  const brands = await Promise.all(page.brandIds.map(id => server.db.doc(`brands/${id}`).get()));
  if (brands.some(brand => !brand.exists)) throw new Refusal('invalidInput');
  await claimUploads(server, difference(page.photoUrls, earlierPhotos), {
    ownerId,
    visibility: 'public',
  });
}

export const savePageHandler = handle(saveMerchantPage, async (server, page, { uid }) => {
  const { id, kind, photoUrls } = await merchantOf(server, uid);
  await vouchForPage(server, uid, page, photoUrls);
  const fields = pageFields(kind, page);
  await changeBusiness(server, id, (batch, merchant, offers) => {
    if (isEqual(merchant, merchantSchema.parse({ ...merchant, ...fields }))) return null;
    if (page.city !== merchant.city)
      for (const { ref } of offers) batch.update(ref, { city: page.city });
    auditWithin(batch, server, {
      actorId: uid,
      action: 'merchants.audit.pageEdited',
      subject: merchant.name,
      link: merchantLink(id),
    });
    return fields;
  });
});

export function followSuspension(server: Server, uid: string, suspended: boolean): Promise<void> {
  return forEachDoc(ownedBy(server, uid), ({ id }) =>
    changeBusiness(server, id, (batch, _, offers) => {
      for (const { ref } of offers) batch.update(ref, { listed: !suspended });
      return { verified: !suspended };
    }),
  );
}

export function deleteBusiness(server: Server, uid: string): Promise<void> {
  return forEachDoc(ownedBy(server, uid), async ({ id, ref }) => {
    await deleteAll(offersOf(server, id));
    await ref.delete();
  });
}
