import { range, sumBy } from 'es-toolkit';
import { DAY, dayOf, HOUR, MINUTE, startOfDay } from '../../../domain/core/time';
import { encodeTrack } from '../../../domain/rides/encoding';
import { checkIn, routeFields } from '../../../domain/rides/route';
import { uploadRide } from '../../../domain/rides/track';
import { DEMO_RIDERS, identityFor } from '../accounts/riders';
import { seededRandom } from '../random';
import { callAs, writeAll, type Seeding } from '../seeding';
import { DEMO_ROUTES } from './routes';
import { fixesAlong } from './tracks';

const VISITED = {
  rider: ['miaofeng-1', 'miaofeng-2', 'hongjing-1', 'hongjing-2', 'hongjing-3'],
  seller: ['baihe-1', 'baihe-2'],
  staff: ['miaofeng-1'],
};

function seedRoutes({ server, random }: Seeding): Promise<void> {
  return writeAll(
    server,
    DEMO_ROUTES.flatMap(({ id, landmarks, line, ...route }, rank): [string, object][] => {
      const counted = landmarks.map(landmark => ({
        ...landmark,
        archived: false,
        checkInCount: Math.round(random.between(600, 900) / (rank + 1)),
      }));
      return [
        [
          `routes/${id}`,
          {
            ...route,
            ...routeFields(line),
            archived: false,
            checkpointIds: landmarks.map(landmark => landmark.id),
            checkInCount: sumBy(counted, landmark => landmark.checkInCount),
          },
        ],
        ...counted.map(({ id: checkpointId, ...fields }): [string, object] => [
          `checkpoints/${checkpointId}`,
          fields,
        ]),
      ];
    }),
  );
}

/** The first ride is a short one today, so that even on the 1st the month has a leaderboard. */
async function seedTracks({ server }: Seeding, uid: string, seed: number): Promise<void> {
  const random = seededRandom(seed * 7919);
  const today = startOfDay(dayOf(server.now()));
  for (const index of range(uid === 'rider' ? 6 : random.between(2, 4))) {
    const { line } = (uid === 'rider' && DEMO_ROUTES[index % 3]) || random.pick(DEMO_ROUTES);
    const startAt = today - (index * index + 1) * DAY + 7 * HOUR + random.between(0, 200) * MINUTE;
    const pace = { kmh: random.between(42, 60), swing: 0.45, everyS: 8 };
    const fixes =
      index === 0
        ? fixesAlong(line, {
            ...pace,
            startAt: server.now() - random.between(40, 70) * MINUTE,
          }).filter(fix => fix.t < server.now() - 10 * MINUTE)
        : fixesAlong(line, { ...pace, startAt });
    await callAs(server, identityFor(uid), uploadRide, {
      rideId: `demo-${index}`,
      userId: uid,
      track: encodeTrack([fixes]),
    });
  }
}

async function seedCheckIns({ server }: Seeding, uid: string, ids: string[]): Promise<void> {
  const earlier = { ...server, now: () => server.now() - 5 * DAY };
  for (const landmark of DEMO_ROUTES.flatMap(route => route.landmarks).filter(({ id }) =>
    ids.includes(id),
  ))
    await callAs(earlier, identityFor(uid), checkIn, {
      checkpointId: landmark.id,
      position: landmark,
      requestId: 'demo',
    });
}

export async function seedRides(seeding: Seeding): Promise<void> {
  await seedRoutes(seeding);
  for (const [index, uid] of [...DEMO_RIDERS.map(rider => rider.uid), 'staff'].entries())
    await seedTracks(seeding, uid, index + 1);
  for (const [uid, ids] of Object.entries(VISITED)) await seedCheckIns(seeding, uid, ids);
  await seeding.server.db
    .doc('favourites/rider')
    .set({ route: ['qinghai', 'baihe'] }, { merge: true });
}
