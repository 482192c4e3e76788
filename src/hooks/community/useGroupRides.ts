import { useMemo } from 'react';
import type { Circle } from '../../../domain/community/circle';
import { phaseOf, type GroupRide, type Phase } from '../../../domain/community/groupRide';
import { datedPlanSchema, planOf, type ridePlanSchema } from '../../../domain/community/ridePlan';
import { SECOND } from '../../../domain/core/time';
import {
  groupRideFeed,
  readComingRides,
  readJoinedRides,
  sendRemoval,
  sendRidePlan,
  setSeat,
  type RideFilter,
} from '../../services/community/groupRides';
import { queryClient } from '../../stores/queries';
import { useCity } from '../accounts/usePreferences';
import { useAsRider, useOwner } from '../accounts/useSession';
import { useAction, type Action } from '../data/useAction';
import { useLive } from '../data/useLive';
import type { Loadable } from '../data/useLoad';
import { usePages, type Paged } from '../data/usePages';
import { useSubmitForm, type FormOf } from '../forms/useSubmitForm';
import { useFinish } from '../useFinish';
import { useGo } from '../useGo';
import { useLocale } from '../useLocale';
import { useNow } from '../useNow';
import { useUnblocked } from './useSafety';

export const RIDE_LISTS = [['groupRides'], ['conversations']];

export function useComingRides(filter: RideFilter): Paged<GroupRide> {
  return useUnblocked(
    usePages({
      key: ['groupRides', 'coming', filter],
      shared: true,
      load: after => readComingRides(filter, after),
    }),
    'organiserId',
  );
}

export function useJoinedRides(): Paged<GroupRide> {
  const uid = useOwner();
  return usePages({ key: ['groupRides', 'joined'], load: after => readJoinedRides(uid, after) });
}

export function useGroupRide(id: string, enabled = true): Loadable<GroupRide> {
  return useLive({ key: ['groupRide', id], shared: true, enabled, feed: groupRideFeed(id) });
}

export function usePhase(ride: GroupRide): Phase {
  return phaseOf(ride, useNow(30 * SECOND));
}

/** Opens a ride's page, which paints at once from the card. */
export function useOpenGroupRide(ride: GroupRide): () => void {
  const go = useGo();
  return () => {
    queryClient.setQueryData(['groupRide', ride.id], ride);
    go.push('GroupRide', { eventId: ride.id });
  };
}

/** Takes a seat with true, and gives it up with false. */
export function useSeat(id: string): Action<boolean> {
  const asRider = useAsRider();
  const action = useAction({ run: (wanted: boolean) => setSeat(id, wanted), refresh: RIDE_LISTS });
  return { ...action, start: wanted => asRider(() => action.start(wanted)) };
}

export function useRemoveRider(id: string): Action<string> {
  return useAction({ run: (uid: string) => sendRemoval(id, uid), refresh: RIDE_LISTS });
}

export function useRidePlanForm(
  ride: GroupRide | null,
  group: Circle | null,
  now: number,
): FormOf<typeof ridePlanSchema> {
  const { t } = useLocale();
  const go = useGo();
  const city = useCity();
  const finish = useFinish(t('common.saved'));
  const blank = {
    title: '',
    city: group?.city ?? city,
    day: '',
    time: '',
    routeId: null,
    meet: null,
    meetName: '',
    maxRiders: 8,
    notes: '',
  };
  return useSubmitForm({
    schema: useMemo(() => datedPlanSchema(now), [now]),
    initial: ride ? planOf(ride) : blank,
    draft: { title: t(ride ? 'groupRides.edit' : 'groupRides.organise') },
    send: (plan, requestId) => sendRidePlan(ride?.id ?? requestId, group?.id ?? null, plan),
    refresh: RIDE_LISTS,
    onDone: eventId => (ride ? finish() : go.replace('GroupRide', { eventId })),
  });
}
