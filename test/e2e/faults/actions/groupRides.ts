import { unique } from '../../../support/makers';
import { community, planRide } from '../../support/community';
import { backEnd } from '../../support/journey';
import { countDocuments, createTransitionCounter, readField } from '../../support/serverState';
import type { WriteAction } from '../writeAction';

async function countRiders(rideId: string) {
  return (await readField(`rideEvents/${rideId}`, 'joinedIds')).length;
}

export const groupRidesActions: WriteAction[] = [
  {
    name: 'organise a group ride',
    endpoint: 'community.saveRide',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      return {
        user,
        path: '/organise',
        selectOptions: () => planRide(phone, unique('Ride ')),
        fieldValues: { Notes: 'Typed once.' },
        submitButton: phone.button('Publish'),
        expectSuccess: () => phone.sees('1 of 3'),
        countWrites: () => countDocuments('rideEvents', { organiserId: user.uid }),
      };
    },
  },
  {
    name: 'join a group ride',
    endpoint: 'community.joinRide',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const [user, organiser] = await community.riders(2);
      const ride = await community.newRide([organiser]);
      return {
        user,
        path: `/group-rides/${ride.id}`,
        submitButton: phone.button('Join'),
        expectSuccess: () => phone.sees('2 of 3'),
        countWrites: async () => (await countRiders(ride.id)) - 1,
      };
    },
  },
  {
    name: 'leave a group ride',
    endpoint: 'community.leaveRide',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const [user, organiser] = await community.riders(2);
      const ride = await community.newRide([organiser, user]);
      return {
        user,
        path: `/group-rides/${ride.id}`,
        openConfirmation: () => phone.tap('Leave'),
        submitButton: phone.getSheetButton('Leave'),
        expectSuccess: () => phone.sees('1 of 3'),
        countWrites: async () => 2 - (await countRiders(ride.id)),
      };
    },
  },
  {
    name: 'remove a rider from a group ride',
    endpoint: 'community.removeRider',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const [user, member] = await community.riders(2);
      const ride = await community.newRide([user, member]);
      return {
        user,
        path: `/group-rides/${ride.id}`,
        openConfirmation: () => phone.tap(`Remove ${member.displayName}`),
        submitButton: phone.getSheetButton('Remove'),
        expectSuccess: () => phone.sees('1 of 3'),
        countWrites: async () => 2 - (await countRiders(ride.id)),
      };
    },
  },
  {
    name: 'cancel a group ride',
    endpoint: 'community.stepRide',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      const ride = await community.newRide([user]);
      return {
        user,
        path: `/group-rides/${ride.id}`,
        openForm: () => phone.tap('Cancel the ride'),
        fieldValues: { Reason: 'Snow on the pass' },
        submitButton: phone.getSheetButton('Cancel the ride'),
        expectSuccess: () => phone.sees(/^Cancelled$/),
        countWrites: await createTransitionCounter(`rideEvents/${ride.id}`),
      };
    },
  },
];
