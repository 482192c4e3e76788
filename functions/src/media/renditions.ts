import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { Refusal } from '../../../domain/core/errors';
import { PHOTO_EDGES } from '../../../domain/media/media';
import { SINGLE_READ_BYTES } from './firestoreBlobs';

export interface Rendition {
  name: string;
  type: string;
  bytes: Buffer;
}

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const PLAYABLE_TYPES: Record<string, string> = {
  'audio/mpeg': 'audio/mpeg',
  'audio/mp4': 'audio/mp4',
  'audio/x-m4a': 'audio/mp4',
  'audio/wav': 'audio/wav',
  'video/mp4': 'video/mp4',
  'video/webm': 'video/webm',
};
const MAX_PIXELS = 64_000_000;

/** sharp drops EXIF, GPS included, unless it is asked to keep it. */
async function resized(photo: Buffer, edge: number, quality: number): Promise<Buffer> {
  const bytes = await sharp(photo, { limitInputPixels: MAX_PIXELS, autoOrient: true })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality, effort: 2 })
    .toBuffer();
  return bytes.length <= SINGLE_READ_BYTES
    ? bytes
    : resized(photo, Math.round(edge * 0.75), quality);
}

/** What is stored for a file, going by its bytes and never by its name or declared type. */
export async function renditionsOf(file: Buffer): Promise<Rendition[]> {
  const mime = (await fileTypeFromBuffer(file))?.mime ?? '';
  const playable = PLAYABLE_TYPES[mime];
  if (playable) return [{ name: 'full', type: playable, bytes: file }];
  if (!PHOTO_TYPES.includes(mime)) throw new Refusal('fileUnsupported');
  return Promise.all(
    Object.entries(PHOTO_EDGES).map(async ([name, edge]) => ({
      name,
      type: 'image/webp',
      bytes: await resized(file, edge, name === 'list' ? 68 : 80),
    })),
  ).catch((cause: unknown) => {
    throw new Refusal('fileUnsupported', {}, { cause });
  });
}
