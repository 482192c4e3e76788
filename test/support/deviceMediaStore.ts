import { existsSync } from 'node:fs';
import { copyFile, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Refusal } from '../../domain/core/errors';
import { MAX_FILE_MB, MEGABYTE, mediaUrl } from '../../domain/media/media';
import type { MediaStore } from '../../src/types/media';

/** A media store that keeps files in the device's own storage, beside the picked ones in `folder`. */
export function deviceMediaStore(folder: string): MediaStore {
  return {
    async put(file, { ownerId, visibility, onProgress }) {
      if (file.bytes > MAX_FILE_MB * MEGABYTE)
        throw new Refusal('fileTooLarge', { megabytes: MAX_FILE_MB });
      const url = mediaUrl({ ownerId, visibility, id: file.id });
      const target = path.join(folder, url);
      await mkdir(path.dirname(target), { recursive: true });
      if (!existsSync(target)) await copyFile(path.join(folder, file.id), target);
      onProgress?.(1);
      return url;
    },
    get: url => ({ uri: pathToFileURL(path.join(folder, url)).href }),
    remove: url => rm(path.join(folder, url), { force: true }),
  };
}
