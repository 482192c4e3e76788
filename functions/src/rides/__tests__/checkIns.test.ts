import { shifted } from '../../../../dev/seed/rides/tracks';
import { MINUTE, startOfDay } from '../../../../domain/core/time';
import { checkIn } from '../../../../domain/rides/route';
import { unique } from '../../../../test/support/makers';
import { newRoute } from '../../../../test/support/rides';
import { outcome, useTestServer } from '../../../../test/support/server';

const { server, clock, call, newRider, read, advance } = useTestServer();
let rider, route;
const from = (metres, requestId = unique()) =>
  outcome(
    call(rider, checkIn, {
      checkpointId: route.checkpointIds[0],
      position: shifted(route.landmarks[0], 0, metres),
      requestId,
    }),
  );

beforeEach(async () => {
  [rider, route] = [await newRider(), await newRoute(server)];
});

test('the server checks the distance', async () => {
  expect([await from(201), await from(199)]).toEqual(['checkInTooFar', 'accepted']);
});

test('there is one check-in for each Shanghai day, and a retry is not a second one', async () => {
  clock.stoppedAt = startOfDay('2027-03-02') - MINUTE;
  expect([await from(0, 'once'), await from(0, 'once'), await from(0)]).toEqual([
    'accepted',
    'accepted',
    'checkedInToday',
  ]);
  advance(2 * MINUTE);
  expect((await Promise.all([from(0), from(0)])).sort()).toEqual(['accepted', 'checkedInToday']);
  expect((await read(`routes/${route.id}`)).checkInCount).toBe(2);
  expect(await read(`stamps/${rider.uid}`)).toEqual({
    days: { [route.checkpointIds[0]]: '2027-03-02' },
  });
});

test('an archived landmark takes no check-in', async () => {
  await server.db.doc(`checkpoints/${route.checkpointIds[0]}`).update({ archived: true });
  expect(await from(0)).toBe('notFound');
});
