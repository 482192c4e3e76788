import type { WriteBatch } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/core/errors';
import type { Tracked } from '../../../domain/core/stateTable';
import type { NoticeKey } from '../../../domain/inbox/notice';
import {
  contactPath,
  type Contact,
  type Dealing,
  type DealingCollection,
} from '../../../domain/merchants/dealing';
import { merchantSchema, type Merchant } from '../../../domain/merchants/merchant';
import type { Server } from '../core/server';
import { storedTracked, type Process } from '../core/steps';
import { parseIfPresent } from '../core/store';
import { notifyWithin } from '../inbox/notify';
import { merchantRef } from './pages';

/** A merchant that this rider may turn to. */
export async function merchantFor(server: Server, id: string, uid: string): Promise<Merchant> {
  const merchant = parseIfPresent(await merchantRef(server, id).get(), merchantSchema);
  if (!merchant?.verified) throw new Refusal('merchantGone');
  if (merchant.ownerUserId === uid) throw new Refusal('ownBusiness');
  return merchant;
}

/** Whether an earlier try of this request went through. */
export async function wasSent(
  { db }: Server,
  path: `${DealingCollection}/${string}`,
  uid: string,
): Promise<boolean> {
  const earlier = await db.doc(path).get();
  if (earlier.exists && earlier.get('userId') !== uid) throw new Refusal('notAllowed');
  return earlier.exists;
}

export function dealingBetween(
  userId: string,
  merchant: Merchant,
  createdAt: number,
): Omit<Dealing, 'id' | 'title' | 'note'> {
  return {
    userId,
    merchantUserId: merchant.ownerUserId,
    merchantId: merchant.id,
    merchantName: merchant.name,
    createdAt,
  };
}

export function describeDealing(
  collection: DealingCollection,
  { id, title, merchantName }: Dealing,
): ReturnType<Process<Tracked>['describe']> {
  return { title, link: `/${collection}/${id}`, values: { merchant: merchantName } };
}

/** Adds a new enquiry or booking to a batch, with the rider's contact and the merchant's notice. */
export function sendWithin(
  batch: WriteBatch,
  server: Server,
  {
    collection,
    dealing,
    contact,
    key,
  }: {
    collection: DealingCollection;
    dealing: Dealing & Tracked;
    contact: Contact;
    key: NoticeKey;
  },
): void {
  const { id, title, merchantUserId } = dealing;
  batch.create(server.db.doc(`${collection}/${id}`), storedTracked(dealing));
  batch.set(server.db.doc(contactPath(collection, id)), {
    name: contact.name,
    phone: contact.phone,
    merchantUserId,
  });
  if (merchantUserId)
    notifyWithin(batch, server, {
      userId: merchantUserId,
      key,
      link: describeDealing(collection, dealing).link,
      about: id,
      values: { title },
    });
}
