import { setLocation } from '../../dev/browser/riding';
import { shifted } from '../../dev/seed/rides/tracks';
import { DAY } from '../../domain/core/time';
import { deleteRide, uploadRide } from '../../domain/rides/track';
import { backdated, newRoute, rideBy } from '../support/rides';
import { backEnd, expect, test } from './support/journey';
import { countDocuments } from './support/serverState';

const { server } = backEnd;

test.describe('@rides', () => {
  test('@check-11 a check-in works within 200 m, once a day', async ({ phone, page }) => {
    const [rider, route] = [await backEnd.newRider(), await newRoute(server)];
    await phone.signIn(rider, `/routes/${route.id}`);
    await setLocation(page, { access: 'unasked', position: shifted(route.landmarks[0], 0, 245) });
    await phone.tap('Allow');
    await phone.sees('250 m away');
    await expect(phone.button('Check in')).toHaveCount(0);

    await setLocation(page, { position: shifted(route.landmarks[0], 0, 190) });
    await phone.tap('Check in');
    await phone.sees('Checked in today');
    await phone.sees('1 of 2 visited');
    phone.expectRefusals();
    await phone.tap('Check in');
    await phone.sees('already checked in here today');
    expect(await countDocuments('checkIns', { userId: rider.uid })).toBe(1);
  });

  test('a route is found nearby, looked over, saved and shared', async ({ phone, page }) => {
    const position = { lat: 42 + Math.random() * 3, lng: 84 + Math.random() * 6 };
    const archived = await newRoute(server, position, { archived: true, checkInCount: 1e6 });
    const route = await newRoute(server, shifted(position, 3000, 0));
    await phone.signIn(await backEnd.newRider(), '/');
    await setLocation(page, { position, access: 'denied' });
    await phone.tap('Rides');
    await phone.tap('Routes');
    await expect(phone.button(/check-in/).first()).toContainText('Miaofeng Mountain');
    await phone.find('tab', 'Nearby').click();
    await phone.sees('not allowed to use your location');
    await setLocation(page, { access: 'foreground' });
    await expect(phone.button(/away/).first()).toContainText(`${route.name}3 km away`);
    await phone.seesNo(archived.name);

    await phone.tap(/away/);
    await phone.tap('Summit');
    await expect(phone.button('Summit')).toHaveAttribute('aria-pressed', 'true');
    const pinAt = async () => Math.round((await phone.button('Foot').boundingBox()).x);
    const before = await pinAt();
    const map = phone.find('application', 'Map of the route');
    await map.dragTo(map, {
      sourcePosition: { x: 60, y: 100 },
      targetPosition: { x: 110, y: 100 },
    });
    await expect.poll(pinAt).toBe(before + 50);
    await page.mouse.wheel(0, -100);
    await expect.poll(pinAt).toBeGreaterThan(before + 60);
    await phone.tap('Recentre the map');
    await expect.poll(pinAt).toBe(before);

    await phone.tap(/favourites/i);
    await phone.tap('Share');
    await phone.sees(`/routes/${route.id}`);
    await phone.tap('Back');
    await phone.find('tab', 'Saved').click();
    await expect(phone.button(/check-in/)).toHaveText([new RegExp(route.name)]);
  });

  test('a rider leaves the leaderboard and comes back', async ({ phone }) => {
    const rider = await backdated(server, await backEnd.newRider());
    const ride = rideBy(rider, 1400, Date.now() - 40 * DAY);
    await backEnd.call(rider, uploadRide, ride);
    await phone.signIn(rider, '/leaderboard');
    await phone.sees('You are not ranked');
    await phone.find('tab', 'All time').click();
    await phone.sees(rider.displayName);
    await phone.sees(/^You are no\. \d$/);
    await phone.find('switch').click();
    await phone.seesNo(rider.displayName);
    await phone.sees('You are not ranked');
    await phone.find('switch').click();
    await phone.sees(rider.displayName);
    await backEnd.call(rider, deleteRide, ride);
  });
});
