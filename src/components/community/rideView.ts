import { GROUP_RIDE_TABLE, stepRide, type GroupRide } from '../../../domain/community/groupRide';
import { RIDE_LISTS } from '../../hooks/community/useGroupRides';
import type { StepsView } from '../steps/stepsView';

export const rideView: StepsView<GroupRide> = {
  table: GROUP_RIDE_TABLE,
  contract: stepRide,
  refresh: RIDE_LISTS,
  status: status => `groupRides.phases.${status}`,
  tones: { open: 'good', full: 'caution', cancelled: 'bad', finished: 'soft' },
  buttons: {
    cancel: { label: 'groupRides.cancel', look: 'refusal', warning: 'groupRides.cancelHint' },
  },
};
