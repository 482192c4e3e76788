import { omit } from 'es-toolkit/object/omit';
import { z } from 'zod';
import { createStore } from 'zustand';
import { isRefusal, Refusal } from '../../domain/core/errors';
import { mediaUrl, mediaUrlsIn, parseMediaUrl, type MediaName } from '../../domain/media/media';
import type { DeviceFiles, KeptFile, MediaStore } from '../types/media';
import { draftsStore } from './drafts';
import { riderStore } from './kept';

/** The files behind the URLs in a rider's drafts. A URL is known as soon as its file is picked. */
export const pickedFilesStore = riderStore(
  'pickedFiles',
  z.object({
    files: z.record(z.string(), z.object({ id: z.string(), bytes: z.number() })).catch({}),
  }),
);

/** By URL: the share that is sent, or why sending failed. */
export const uploadProgress = createStore<Record<string, number | Error | undefined>>(() => ({}));

const underWay = new Map<string, Promise<void>>();

export function addPickedFile(uid: string, file: KeptFile, name: Omit<MediaName, 'id'>): string {
  const url = mediaUrl({ ...name, id: file.id });
  pickedFilesStore(uid).setState(({ files }) => ({ files: { ...files, [url]: file } }));
  return url;
}

export function sendPickedFile(media: MediaStore, uid: string, url: string): Promise<void> {
  const file = pickedFilesStore(uid).getState().files[url];
  const name = parseMediaUrl(url);
  if (!file || !name) return Promise.resolve();

  const report = (state: number | Error | undefined): void =>
    uploadProgress.setState({ [url]: state });
  const send = async (): Promise<void> => {
    report(0);
    try {
      await media.put(file, { ...name, onProgress: report });
      report(undefined);
    } catch (cause) {
      const error =
        cause instanceof Refusal && !isRefusal(cause, 'offline')
          ? cause
          : new Refusal('uploadFailed', {}, { cause });
      report(error);
      throw error;
    } finally {
      underWay.delete(url);
    }
  };
  const sending = underWay.get(url) ?? send();
  underWay.set(url, sending);
  return sending;
}

/** Asks the server to delete uploads that a document has let go of. Its sweep catches any that this misses. */
export function releaseUploads(media: MediaStore, urls: readonly string[]): void {
  void Promise.allSettled(urls.map(url => media.remove(url)));
}

/** Makes sure that the server has every picked file that a form's values name, sending only those it lacks. */
export async function settleUploads(
  media: MediaStore,
  uid: string,
  values: unknown,
): Promise<void> {
  await Promise.all(mediaUrlsIn(values).map(url => sendPickedFile(media, uid, url)));
}

/** Deletes the phone's copies of files that no draft names any more. */
export async function forgetUnusedFiles(device: DeviceFiles, uid: string): Promise<void> {
  const store = pickedFilesStore(uid);
  const unused = omit(store.getState().files, mediaUrlsIn(draftsStore(uid).getState()));
  await Promise.all(Object.values<KeptFile>(unused).map(file => device.forget(file)));
  store.setState(({ files }) => ({ files: omit(files, Object.keys(unused)) }));
}
