import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import sharp from 'sharp';
import type { BodyStyle } from '../../domain/catalogue/model';
import { HOUSE, type MediaName } from '../../domain/media/media';
import type { Server } from '../../functions/src/core/server';
import { renditionsOf, type Rendition } from '../../functions/src/media/renditions';
import { saveRenditions } from '../../functions/src/media/uploads';
import { drawBike, PAINTS } from './drawing/studio';

const CACHE = '.cache/pictures';

type Owner = Partial<Omit<MediaName, 'id'>>;

/** Stores media for the demo, as Hairpin's own and public unless told otherwise, and gives its URL. */
export interface Pictures {
  /** A photo, sound or video, or a drawing as SVG text. */
  store(source: Buffer | string, owner?: Owner): Promise<string>;
  /** The nth photo from `--photos` whose name begins with `prefix`, or else the drawing. */
  photoOr(prefix: string, nth: number, drawing: string, owner?: Owner): Promise<string>;
  /** A bike in the nth paint. */
  bike(style: BodyStyle, nth: number, owner?: Owner): Promise<string>;
}

/** Drawing and resizing take most of the seed's time, so their results are kept between runs. */
async function cachedRenditions(id: string, source: Buffer | string): Promise<Rendition[]> {
  const file = path.join(CACHE, id);
  if (existsSync(file)) return deserialize(await readFile(file)) as Rendition[];
  const bytes =
    typeof source === 'string'
      ? await sharp(Buffer.from(source)).png({ compressionLevel: 0 }).toBuffer()
      : source;
  const renditions = await renditionsOf(bytes);
  const unfinished = `${file}.${crypto.randomUUID()}`;
  await mkdir(CACHE, { recursive: true });
  await writeFile(unfinished, serialize(renditions));
  await rename(unfinished, file);
  return renditions;
}

export function createPictures(server: Server, photoFolder?: string): Pictures {
  const photoNames = photoFolder
    ? readdirSync(photoFolder).filter(name => /\.(jpe?g|png|webp)$/i.test(name))
    : [];
  const urls = new Map<string, Promise<string>>();

  const store: Pictures['store'] = (source, { ownerId = HOUSE, visibility = 'public' } = {}) => {
    const id = createHash('sha256').update(source).digest('hex').slice(0, 20);
    const key = [id, ownerId, visibility].join();
    const url =
      urls.get(key) ??
      cachedRenditions(id, source).then(renditions =>
        saveRenditions(server, { id, ownerId, visibility }, renditions),
      );
    urls.set(key, url);
    return url;
  };

  const photoOr: Pictures['photoOr'] = (prefix, nth, drawing, owner) => {
    const matching = photoNames.filter(name => name.toLowerCase().startsWith(prefix));
    const name = matching[nth % matching.length];
    return store(photoFolder && name ? readFileSync(path.join(photoFolder, name)) : drawing, owner);
  };

  return {
    store,
    photoOr,
    bike: (style, nth, owner) =>
      photoOr(style, nth, drawBike(style, PAINTS[nth % PAINTS.length] ?? 'red'), owner),
  };
}
