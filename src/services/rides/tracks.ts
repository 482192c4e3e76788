import { z } from 'zod';
import { Refusal } from '../../../domain/core/errors';
import { MINUTE } from '../../../domain/core/time';
import { decodeTrack, encodeTrack } from '../../../domain/rides/encoding';
import type { Fix } from '../../../domain/rides/fixes';
import {
  chunkPaths,
  deleteRide,
  MAX_TRACK_BYTES,
  trackPath,
  trackSchema,
  uploadRide,
  type RideSummary,
} from '../../../domain/rides/track';
import { call } from '../firebase/call';
import { readDoc, readPage, type Cursor, type Page } from '../firebase/read';

const listedSchema = trackSchema.transform(track => ({ ...track, id: track.rideId }));
const chunkSchema = z.object({ text: z.string() });

export function readRides(
  uid: string,
  after: Cursor | null,
): Promise<Page<RideSummary & { id: string }>> {
  return readPage(
    {
      from: 'tracks',
      schema: listedSchema,
      where: [['userId', '==', uid]],
      orderBy: [['startedAt', 'desc']],
    },
    after,
  );
}

export async function readTrack(uid: string, rideId: string): Promise<Fix[][]> {
  const track = await readDoc(trackPath(rideId, uid), trackSchema);
  const chunks = await Promise.all(
    chunkPaths(track).map(path => readDoc(path, chunkSchema, MINUTE)),
  );
  return decodeTrack(chunks.map(chunk => chunk.text).join(''));
}

export async function sendTrack(userId: string, rideId: string, segments: Fix[][]): Promise<void> {
  const track = encodeTrack(segments);
  if (track.length > MAX_TRACK_BYTES) throw new Refusal('rideTooLong');
  await call(uploadRide, { rideId, userId, track });
}

export function removeTrack(rideId: string): Promise<void> {
  return call(deleteRide, { rideId });
}
