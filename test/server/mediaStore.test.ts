import { randomBytes } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { emulatedServer } from '../../dev/functions/emulatedServer';
import { currentPorts } from '../../dev/stack/environment';
import { MEGABYTE, QUOTA_MB } from '../../domain/media/media';
import { showUploadsTo } from '../../functions/src/media/uploads';
import { functionsMediaStore } from '../../platform/functionsMediaStore';
import { idToken } from '../../src/services/accounts/session';
import { call } from '../../src/services/firebase/call';
import { useAppClient } from '../support/client';
import { deviceMediaStore } from '../support/deviceMediaStore';
import { jpeg, makersFor, unique } from '../support/makers';
import { outcome } from '../support/server';

const { server } = emulatedServer(currentPorts());
const { newRider } = makersFor(server);
const { settings, signIn } = useAppClient();
const folder = mkdtempSync(path.join(tmpdir(), 'media-'));

async function upload(file, { url, headers }) {
  const response = await fetch(url, {
    method: 'PUT',
    headers,
    body: readFileSync(path.join(folder, file.id)),
  });
  return { status: response.status, body: await response.text() };
}
const viaFunctions = functionsMediaStore(settings.mediaAddress, { upload }, { call, idToken });

function picked(bytes, id = unique()) {
  writeFileSync(path.join(folder, id), bytes);
  return { id, bytes: bytes.length };
}

const request = async ({ uri, authorize }, headers = {}) =>
  fetch(uri, { headers: { ...(await authorize?.()), ...headers } });

async function bytesAt(source) {
  if (source.uri.startsWith('file:'))
    return readFile(new URL(source.uri).pathname).catch(() => null);
  const response = await request(source);
  return response.ok ? Buffer.from(await response.arrayBuffer()) : null;
}
const pictureAt = async source => sharp(await bytesAt(source)).metadata();

let mine;
beforeEach(async () => {
  const rider = await newRider();
  await signIn(rider);
  mine = { ownerId: rider.uid, visibility: 'public' };
});
afterAll(async () => {
  rmSync(folder, { recursive: true });
  await server.db.terminate();
});

describe.each([
  ['through the functions', viaFunctions],
  ['in device storage', deviceMediaStore(folder)],
])('a media store %s', (_, store) => {
  test.each(['public', 'private'])(
    'gives a %s photo back until it is removed',
    async visibility => {
      const file = picked(await jpeg());
      const url = await store.put(file, { ...mine, visibility });
      expect(url).toBe(`${visibility}/${mine.ownerId}/${file.id}`);
      expect(await pictureAt(store.get(url))).toMatchObject({ width: 320, height: 240 });
      await store.remove(url);
      await store.remove(url);
      expect(await bytesAt(store.get(url))).toBeNull();
    },
  );

  test('keeps the first bytes of a URL, and takes the file again once they are gone', async () => {
    const file = picked(await jpeg({ width: 100 }));
    const url = await store.put(file, mine);
    const changed = picked(await jpeg({ width: 200 }), file.id);
    expect(await store.put(changed, mine)).toBe(url);
    expect((await pictureAt(store.get(url))).width).toBe(100);
    await store.remove(url);
    await store.put(changed, mine);
    expect((await pictureAt(store.get(url))).width).toBe(200);
  });

  test('refuses a file over the limit without reading it', async () => {
    expect(await outcome(store.put({ id: 'absent', bytes: 10 * MEGABYTE + 1 }, mine))).toBe(
      'fileTooLarge',
    );
  });
});

describe('the media function', () => {
  test('turns a photo upright, strips its EXIF and serves sizes that cache for good', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 54/1 0/1' } };
    const photo = await sharp(await jpeg({ width: 3000, height: 1500 }))
      .withExif(exif)
      .withMetadata({ orientation: 6 })
      .toBuffer();
    const url = await viaFunctions.put(picked(photo), mine);
    const full = await pictureAt(viaFunctions.get(url));
    expect(full).toMatchObject({ width: 1024, height: 2048 });
    expect(full.exif).toBeUndefined();
    expect(await pictureAt(viaFunctions.get(url, 'list'))).toMatchObject({
      width: 240,
      height: 480,
    });
    expect((await request(viaFunctions.get(url))).headers.get('cache-control')).toContain(
      'immutable',
    );
  });

  test('goes by what a file holds', async () => {
    const files = [
      '<svg xmlns="http://www.w3.org/2000/svg"/>',
      '<html></html>',
      '',
      (await jpeg()).subarray(0, 40),
    ];
    for (const bytes of files)
      expect(await outcome(viaFunctions.put(picked(Buffer.from(bytes)), mine))).toBe(
        'fileUnsupported',
      );
  });

  test('serves ranges that cross chunks', async () => {
    const sound = Buffer.concat([Buffer.from('RIFF\0\0\0\0WAVE'), randomBytes(1_500_000)]);
    const source = viaFunctions.get(await viaFunctions.put(picked(sound), mine));
    const part = await request(source, { range: 'bytes=524000-1100000' });
    expect([part.status, part.headers.get('content-range')]).toEqual([
      206,
      `bytes 524000-1100000/${sound.length}`,
    ]);
    expect(Buffer.from(await part.arrayBuffer()).equals(sound.subarray(524_000, 1_100_001))).toBe(
      true,
    );
    expect((await bytesAt(source)).equals(sound)).toBe(true);
    expect((await request(source, { range: 'bytes=9000000-' })).status).toBe(416);
  });

  test('serves private media only to its parties and staff, and never for caching', async () => {
    const url = await viaFunctions.put(picked(await jpeg()), { ...mine, visibility: 'private' });
    const [party, stranger, staff] = await Promise.all([
      newRider(),
      newRider(),
      newRider({ role: 'staff' }),
    ]);
    await showUploadsTo(server, [url], party.uid);
    const source = viaFunctions.get(url);

    expect((await request(source)).headers.get('cache-control')).toBe('no-store');
    expect((await fetch(source.uri)).status).toBe(401);
    expect((await fetch(source.uri.replace('private', 'public'))).status).toBe(404);
    for (const [rider, status] of [
      [party, 200],
      [stranger, 403],
      [staff, 200],
    ]) {
      await signIn(rider);
      expect((await request(source)).status).toBe(status);
    }
  });

  test('lets nobody upload or remove under another name', async () => {
    const file = picked(await jpeg());
    const url = await viaFunctions.put(file, mine);
    await signIn(await newRider());
    expect(await outcome(viaFunctions.remove(url))).toBe('notAllowed');
    const headers = {
      authorization: `Bearer ${await idToken()}`,
      'content-type': 'application/octet-stream',
    };
    for (const owner of [mine.ownerId, 'hairpin']) {
      expect(
        (await upload(file, { url: `${settings.mediaAddress}/public/${owner}/new`, headers }))
          .status,
      ).toBe(403);
    }
  });

  test('refuses an upload past the quota', async () => {
    const ballast = server.db.doc(`uploads/${unique()}`);
    await ballast.set({ ownerId: mine.ownerId, bytes: QUOTA_MB * MEGABYTE });
    expect(await outcome(viaFunctions.put(picked(await jpeg()), mine))).toBe('quotaReached');
    await ballast.delete();
  });
});
