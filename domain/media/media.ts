import { z } from 'zod';
import { contract } from '../core/contract';
import { DAY } from '../core/time';

export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_MB = 10;
export const QUOTA_MB = 500;
/** How long an upload is kept before anything has to point at it. */
export const UNUSED_GRACE_MS = DAY;

/** The longest edge, in pixels, of each size that the server makes of a photo. */
export const PHOTO_EDGES = { list: 480, gallery: 1200, full: 2048 } as const;
export const photoSizeSchema = z.enum(['list', 'gallery', 'full']);
export type PhotoSize = z.infer<typeof photoSizeSchema>;

/** The uploader named in the URLs of Hairpin's own pictures, which outlive any staff account. */
export const HOUSE = 'hairpin';

/** Private media is served only to its uploader, the parties it was shown to, and staff. */
export type Visibility = 'public' | 'private';

export interface MediaName {
  visibility: Visibility;
  ownerId: string;
  id: string;
}

const MEDIA_URL = /^(public|private)\/([A-Za-z0-9-]{1,64})\/([A-Za-z0-9-]{1,64})$/;

/** Stored URLs are relative to the media function, so its address can change. */
export function mediaUrl({ visibility, ownerId, id }: MediaName): string {
  return `${visibility}/${ownerId}/${id}`;
}

export function parseMediaUrl(url: string): MediaName | null {
  const [, visibility, ownerId, id] = MEDIA_URL.exec(url) ?? [];
  return ownerId && id ? { visibility: visibility as Visibility, ownerId, id } : null;
}

/** Every media URL in a value, at any depth, including those that Markdown embeds. */
export function mediaUrlsIn(value: unknown): string[] {
  if (typeof value === 'string') {
    const embedded = Array.from(value.matchAll(/\]\(([^\s)]+)/g), ([, target = '']) => target);
    return [value, ...embedded].filter(text => MEDIA_URL.test(text));
  }
  return typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(mediaUrlsIn)
    : [];
}

export const mediaUrlSchema = z.string().regex(MEDIA_URL);

/** Says whether an upload is still there and, if so, puts off its sweep. */
export const keepUpload = contract({
  name: 'media.keep',
  access: 'rider',
  input: z.object({ url: mediaUrlSchema }),
  result: z.object({ kept: z.boolean() }),
});

/** Deletes an upload now, unless a document still points at it. */
export const removeUpload = contract({
  name: 'media.remove',
  access: 'rider',
  input: z.object({ url: mediaUrlSchema }),
  result: z.void(),
});
