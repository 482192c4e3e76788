import { setLocation } from '../../../../dev/browser/riding';
import { HOUR } from '../../../../domain/core/time';
import { uploadRide } from '../../../../domain/rides/track';
import { backdated, newRoute, rideBy } from '../../../support/rides';
import { backEnd, expect } from '../../support/journey';
import { countFieldUpdate, readField } from '../../support/serverState';
import type { WriteAction } from '../writeAction';

async function createRiderWithRide() {
  const user = await backdated(backEnd.server, await backEnd.newRider());
  const ride = rideBy(user, 2, Date.now() - HOUR);
  await backEnd.call(user, uploadRide, ride);
  return { user, rideId: ride.rideId };
}

export const ridesActions: WriteAction[] = [
  {
    name: 'check in at a landmark',
    endpoint: 'rides.checkIn',
    syncsWithServer: 'afterReload',
    async createScenario(phone) {
      const [user, route] = await Promise.all([backEnd.newRider(), newRoute(backEnd.server)]);
      return {
        user,
        path: `/routes/${route.id}`,
        async selectOptions() {
          await phone.sees('Landmarks');
          await setLocation(phone.page, { position: route.landmarks[0] });
        },
        submitButton: phone.button('Check in'),
        expectSuccess: () => phone.sees('You are checked in'),
        expectSyncedState: () => phone.sees('Checked in today'),
        countWrites: () => readField(`routes/${route.id}`, 'checkInCount'),
      };
    },
  },
  {
    name: 'delete a recorded ride',
    endpoint: 'rides.delete',
    syncsWithServer: 'afterReload',
    async createScenario(phone) {
      const { user, rideId } = await createRiderWithRide();
      return {
        user,
        path: `/me/rides/${rideId}`,
        openConfirmation: () => phone.tap('Delete'),
        submitButton: phone.getSheetButton('Delete'),
        expectSuccess: () => phone.sees('Ride deleted'),
        expectSyncedState: () => phone.sees('This is no longer here'),
        countWrites: async () => 1 - (await readField(`rideTotals/all_${user.uid}`, 'rides')),
      };
    },
  },
  {
    name: 'opt out of the leaderboard',
    endpoint: 'rides.setListed',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const { user } = await createRiderWithRide();
      const listedSwitch = phone.find('switch', 'Show me on the boards').first();
      return {
        user,
        path: '/leaderboard',
        submitButton: listedSwitch,
        expectSuccess: () => expect(listedSwitch).not.toBeChecked(),
        countWrites: () => countFieldUpdate(`rideTotals/all_${user.uid}`, 'listed', false),
      };
    },
  },
];
