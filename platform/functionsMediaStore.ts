import { attempt } from 'es-toolkit/util/attempt';
import { Refusal, type RefusalBody } from '../domain/core/errors';
import { SECOND } from '../domain/core/time';
import {
  keepUpload,
  MAX_FILE_MB,
  MEGABYTE,
  mediaUrl,
  parseMediaUrl,
  removeUpload,
} from '../domain/media/media';
import type { DeviceFiles, KeptFile, MediaStore, PutOptions } from '../src/types/media';
import type { AppServices } from '../src/types/platform';

const STALLED_AFTER_MS = 45 * SECOND;

/** The media store that uploads through Hairpin's media function. */
export function functionsMediaStore(
  address: string,
  files: Pick<DeviceFiles, 'upload'>,
  { call, idToken }: Pick<AppServices, 'call' | 'idToken'>,
): MediaStore {
  const authorize = async (): Promise<Record<string, string>> => ({
    authorization: `Bearer ${await idToken()}`,
  });

  async function upload(
    file: KeptFile,
    url: string,
    onProgress: PutOptions['onProgress'],
  ): Promise<void> {
    const headers = { ...(await authorize()), 'content-type': 'application/octet-stream' };
    const stall = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const progressed = (share: number): void => {
      clearTimeout(timer);
      timer = setTimeout(() => stall.abort(), STALLED_AFTER_MS);
      onProgress?.(share);
    };

    progressed(0);
    const { status, body } = await files
      .upload(file, {
        url: `${address}/${url}`,
        headers,
        signal: stall.signal,
        onProgress: progressed,
      })
      .finally(() => clearTimeout(timer));
    if (status === 200) return;
    const [, refusal] = attempt(() => JSON.parse(body) as Partial<RefusalBody>);
    throw new Refusal(refusal?.code ?? 'uploadFailed', refusal?.values);
  }

  return {
    async put(file, { ownerId, visibility, onProgress }) {
      if (file.bytes > MAX_FILE_MB * MEGABYTE)
        throw new Refusal('fileTooLarge', { megabytes: MAX_FILE_MB });
      const url = mediaUrl({ visibility, ownerId, id: file.id });
      if (!(await call(keepUpload, { url })).kept) await upload(file, url, onProgress);
      return url;
    },
    get(url, size = 'full') {
      const uri = `${address}/${url}?size=${size}`;
      return parseMediaUrl(url)?.visibility === 'private' ? { uri, authorize } : { uri };
    },
    remove: url => call(removeUpload, { url }),
  };
}
