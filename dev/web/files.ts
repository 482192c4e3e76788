import { memoize } from 'es-toolkit/function';
import type { DeviceFiles, KeptFile } from '../../src/types/media';

// The browser's cache storage stands in for the phone's documents folder.
const folder = (): Promise<Cache> => caches.open('picked');

async function blobOf(id: string): Promise<Blob> {
  const kept = await (await folder()).match(`/${id}`);
  if (!kept) throw new Error(`The picked file ${id} is gone`);
  return kept.blob();
}

async function keep(file: File): Promise<KeptFile> {
  const id = crypto.randomUUID();
  await (await folder()).put(`/${id}`, new Response(file));
  return { id, bytes: file.size };
}

async function pick(accept: string, limit: number): Promise<KeptFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: limit > 1,
  });
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [])
      .slice(0, limit)
      .map(keep),
  );
}

const objectUrlOf = memoize(async (id: string) => URL.createObjectURL(await blobOf(id)));

export const browserFiles: DeviceFiles = {
  pickPhotos: limit => pick('image/*', limit),
  pickFile: type => pick(type, 1),
  textOf: async ({ id }) => (await blobOf(id)).text(),
  uriOf: ({ id }) => objectUrlOf(id),
  async upload({ id }, { url, headers, signal, onProgress }) {
    const blob = await blobOf(id);
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('PUT', url);
      Object.entries(headers).forEach(header => request.setRequestHeader(...header));
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error('The upload broke off'));
      signal.onabort = () => request.abort();
      request.send(blob);
    });
  },
  async forget({ id }) {
    await (await folder()).delete(`/${id}`);
  },
};
