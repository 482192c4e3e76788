import { sumBy } from 'es-toolkit';
import { AggregateField, FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/core/errors';
import {
  MAX_FILE_MB,
  MEGABYTE,
  mediaUrl,
  parseMediaUrl,
  QUOTA_MB,
  UNUSED_GRACE_MS,
  type MediaName,
  type Visibility,
} from '../../../domain/media/media';
import type { Server } from '../core/server';
import { amend, stored } from '../core/store';
import { renditionsOf, type Rendition } from './renditions';

export function uploadRef(server: Server, url: string): DocumentReference {
  return server.db.doc(`uploads/${url.replaceAll('/', '_')}`);
}

/** The record comes first, so that the sweep finds the bytes of an upload that broke off. */
export async function saveRenditions(
  server: Server,
  name: MediaName,
  renditions: Rendition[],
): Promise<string> {
  const url = mediaUrl(name);
  const record = uploadRef(server, url);
  const bytes = sumBy(renditions, rendition => rendition.bytes.length);
  await record.set(
    stored({
      url,
      ownerId: name.ownerId,
      bytes,
      partyIds: [],
      complete: false,
      checkAt: server.now() + UNUSED_GRACE_MS,
    }),
  );
  await Promise.all(
    renditions.map(rendition =>
      server.blobs.write(url, rendition.name, rendition.type, rendition.bytes),
    ),
  );
  await record.update({ complete: true });
  return url;
}

/** Puts off an upload's sweep, and says whether it is there. */
export async function renewUpload(server: Server, url: string): Promise<boolean> {
  const record = await amend(uploadRef(server, url), current =>
    current.get('complete') ? { checkAt: server.now() + UNUSED_GRACE_MS } : null,
  );
  return record.get('complete') === true;
}

export async function checkQuota(server: Server, ownerId: string): Promise<void> {
  const used = await server.db
    .collection('uploads')
    .where('ownerId', '==', ownerId)
    .aggregate({ bytes: AggregateField.sum('bytes') })
    .get();
  if (used.data().bytes >= QUOTA_MB * MEGABYTE)
    throw new Refusal('quotaReached', { megabytes: QUOTA_MB });
}

/** Stores a file under its name. A name that is taken keeps its bytes, so a URL never changes. */
export async function storeUpload(server: Server, name: MediaName, file: Buffer): Promise<string> {
  if (file.length > MAX_FILE_MB * MEGABYTE)
    throw new Refusal('fileTooLarge', { megabytes: MAX_FILE_MB });
  const url = mediaUrl(name);
  return (await renewUpload(server, url))
    ? url
    : saveRenditions(server, name, await renditionsOf(file));
}

export function checkOwnUrl(url: string, ownerId: string): MediaName {
  const name = parseMediaUrl(url);
  if (name?.ownerId !== ownerId) throw new Refusal('notAllowed');
  return name;
}

/** Call before writing URLs into a document: they must be this owner's, stored, and of this visibility. */
export async function claimUploads(
  server: Server,
  urls: readonly string[],
  { ownerId, visibility }: { ownerId: string; visibility: Visibility },
): Promise<void> {
  if (urls.some(url => checkOwnUrl(url, ownerId).visibility !== visibility))
    throw new Refusal('notAllowed');
  const present = await Promise.all([...new Set(urls)].map(url => renewUpload(server, url)));
  if (present.includes(false)) throw new Refusal('uploadFailed');
}

/** Lets another rider see private uploads. */
export async function showUploadsTo(
  server: Server,
  urls: readonly string[],
  uid: string,
): Promise<void> {
  await Promise.all(
    urls.map(url => uploadRef(server, url).update({ partyIds: FieldValue.arrayUnion(uid) })),
  );
}
