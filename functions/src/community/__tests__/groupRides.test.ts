import { countBy } from 'es-toolkit';
import { joinRide, leaveRide, removeRider, stepRide } from '../../../../domain/community/groupRide';
import { saveRidePlan } from '../../../../domain/community/ridePlan';
import { addDays, dayOf, HOUR } from '../../../../domain/core/time';
import { communityMakers } from '../../../../test/support/community';
import { outcome, useTestServer } from '../../../../test/support/server';
import { setSuspension } from '../../accounts/users';

const kit = useTestServer();
const { server, call, read, advance, runJob } = kit;
const { riders, newRide, newCircle, noticesOf, put } = communityMakers(kit);
const rideOf = id => read(`rideEvents/${id}`);
const chatters = async id => (await read(`threads/ride-${id}`)).memberIds;

test('50 riders racing for 30 places fill exactly 30, and the chat holds the same ones', async () => {
  const [organiser, ...racers] = await riders(51);
  const { id } = await newRide([organiser], { maxRiders: 31 });
  const outcomes = await Promise.all(racers.map(rider => outcome(call(rider, joinRide, { id }))));
  expect(countBy(outcomes, code => code)).toEqual({ accepted: 30, rideFull: 20 });
  const { joinedIds, status } = await rideOf(id);
  const winners = racers.filter((_, index) => outcomes[index] === 'accepted');
  expect([...joinedIds].sort()).toEqual([organiser, ...winners].map(({ uid }) => uid).sort());
  expect(status).toBe('full');
  expect(await chatters(id)).toEqual(joinedIds);
});

test('joining and leaving twice count once, and a leaver reopens a full ride', async () => {
  const [organiser, rider] = await riders(2);
  const { id } = await newRide([organiser, rider, rider], { maxRiders: '２人' });
  expect(await rideOf(id)).toMatchObject({ status: 'full', joinedIds: [organiser.uid, rider.uid] });
  await Promise.all([1, 2].map(() => call(rider, leaveRide, { id })));
  expect(await rideOf(id)).toMatchObject({ status: 'open', joinedIds: [organiser.uid] });
  expect(await chatters(id)).toEqual([organiser.uid]);
  expect(await outcome(call(organiser, leaveRide, { id }))).toBe('organiserStays');
});

test('only the organiser edits, removes and cancels, and riders are told once of each', async () => {
  const [organiser, kept, removed] = await riders(3);
  const plan = await newRide([organiser, kept, removed]);
  const { id } = plan;
  const acts = [
    [saveRidePlan, { ...plan, time: '10:30' }],
    [removeRider, { id, uid: removed.uid }],
    [saveRidePlan, { ...plan, time: '10:30', title: 'Renamed' }],
    [stepRide, { id, action: 'cancel', seen: 1, reason: 'Rain' }],
  ];
  const staff = await kit.newRider({ role: 'staff' });
  for (const [contract, input] of acts) {
    for (const outsider of [kept, staff])
      expect(await outcome(call(outsider, contract, input))).toBe('notAllowed');
    await call(organiser, contract, input);
    advance(1000);
    await call(organiser, contract, input);
  }
  expect(await noticesOf(kept)).toEqual(['rideCancelled', 'rideEdited', 'rideMoved']);
  expect(await noticesOf(removed)).toEqual(['removedFromRide', 'rideMoved']);
  expect(await noticesOf(organiser)).toEqual([]);
  expect((await rideOf(id)).startAt.toMillis()).toBe(Date.parse(`${plan.day}T10:30+08:00`));
  expect(await read(`threads/ride-${id}`)).toMatchObject({
    title: { zh: 'Renamed' },
    memberIds: [organiser.uid, kept.uid],
  });
  expect(await outcome(call(organiser, saveRidePlan, plan))).toBe('rideClosed');
});

test('a rider whom the organiser removed or blocked cannot join', async () => {
  const [organiser, removed, blocked] = await riders(3);
  const { id } = await newRide([organiser, removed]);
  await call(organiser, removeRider, { id, uid: removed.uid });
  await put(`blocks/${organiser.uid}`, { userIds: [blocked.uid] });
  for (const rider of [removed, blocked])
    expect(await outcome(call(rider, joinRide, { id }))).toBe('rideBarred');
});

test('a plan that cannot be is refused by its cause, and more seats reopen a ride', async () => {
  const party = await riders(3);
  const plan = await newRide(party);
  const save = fields => outcome(call(party[0], saveRidePlan, { ...plan, ...fields }));
  const today = dayOf(server.now());
  expect(await save({ day: addDays(today, -1) })).toBe('startPassed');
  expect(await save({ day: addDays(today, 181) })).toBe('startTooFar');
  expect(await save({ maxRiders: 2 })).toBe('fewerThanJoined');
  expect(await save({ meet: null })).toBe('required');
  expect(await save({ time: '25:00' })).toBe('invalidInput');
  expect(await save({ routeId: 'missing' })).toBe('notFound');
  expect(await save({ id: 'second', circleId: (await newCircle()).id })).toBe('membersOnly');
  expect(await save({ maxRiders: 4 })).toBe('accepted');
  expect((await rideOf(plan.id)).status).toBe('open');
});

test('joining ends at the start, and the ride is finished twelve hours later', async () => {
  const [organiser, late] = await riders(2);
  const plan = await newRide([organiser]);
  await call(organiser, saveRidePlan, { ...plan, time: '23:00' });
  advance((await rideOf(plan.id)).startAt.toMillis() - server.now());
  expect(await outcome(call(late, joinRide, { id: plan.id }))).toBe('rideClosed');
  await runJob('finishGroupRides');
  expect((await rideOf(plan.id)).status).toBe('open');
  advance(12 * HOUR);
  await runJob('finishGroupRides');
  expect((await rideOf(plan.id)).status).toBe('finished');
});

test('a suspension cancels the rides that the rider leads, and frees their other seats', async () => {
  const [suspended, other] = await riders(2);
  const [led, joined] = [
    await newRide([suspended, other]),
    await newRide([other, suspended], { maxRiders: 2 }),
  ];
  await setSuspension(server, suspended.uid, 'Spam');
  expect((await rideOf(led.id)).status).toBe('cancelled');
  expect(await noticesOf(other)).toEqual(['rideAbandoned']);
  expect((await rideOf(joined.id)).status).toBe('open');
  expect(await chatters(joined.id)).toEqual([other.uid]);
});
