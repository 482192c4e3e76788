import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import type { Point } from '../../../domain/places/geo';
import type { Checkpoint, RidingRoute, Stamps } from '../../../domain/rides/route';
import type { Near } from '../../services/places/nearby';
import {
  readCheckpoints,
  readNearbyRoutes,
  readPopularRoutes,
  readRoute,
  readRoutes,
  readStamps,
  sendCheckIn,
} from '../../services/rides/routes';
import { showToast } from '../../stores/overlays';
import { queryClient } from '../../stores/queries';
import { useAsRider, useHasAccess, useOwner } from '../accounts/useSession';
import { useAction, type Action } from '../data/useAction';
import { useLoad, type Loadable } from '../data/useLoad';
import { usePages, type Paged } from '../data/usePages';
import { useGo } from '../useGo';
import { useLocale } from '../useLocale';

export function usePopularRoutes(): Paged<RidingRoute> {
  return usePages({ key: ['routes', 'popular'], shared: true, load: readPopularRoutes });
}

export function useNearbyRoutes(centre: Point): Loadable<Near<RidingRoute>[]> {
  return useLoad({
    key: ['routes', 'near', centre.lat.toFixed(2), centre.lng.toFixed(2)],
    load: () => readNearbyRoutes(centre),
  });
}

export function useRoutesById(ids: readonly string[]): Loadable<RidingRoute[]> {
  return useLoad({ key: ['routes', 'chosen', ids], load: () => readRoutes(ids) });
}

export function useRidingRoute(id: string, enabled = true): Loadable<RidingRoute> {
  return useLoad({ key: ['routes', 'one', id], shared: true, enabled, load: () => readRoute(id) });
}

/** Opens a route's page, which paints at once from the row. */
export function useOpenRoute(): (route: RidingRoute) => void {
  const go = useGo();
  return route => {
    queryClient.setQueryData(['routes', 'one', route.id], route, { updatedAt: 1 });
    go.navigate('RidingRoute', { routeId: route.id });
  };
}

export function useLandmarks({ checkpointIds }: RidingRoute): Loadable<Checkpoint[]> {
  return useLoad({
    key: ['checkpoints', checkpointIds],
    shared: true,
    load: () => readCheckpoints(checkpointIds),
  });
}

export function useStamps(): Stamps {
  const uid = useOwner();
  return (
    useLoad({ key: ['stamps'], enabled: useHasAccess('rider'), load: () => readStamps(uid) })
      .data ?? {}
  );
}

export function useCheckIn(checkpointId: string): Action<Point> {
  const { t } = useLocale();
  const asRider = useAsRider();
  // It lasts until a try is answered, so that one whose answer was lost is not taken for a second check-in.
  const requestId = useRef<string>(null);
  const action = useAction({
    async run(position: Point) {
      requestId.current ??= randomUUID();
      await sendCheckIn({ checkpointId, position, requestId: requestId.current });
      requestId.current = null;
    },
    refresh: [['stamps'], ['checkpoints'], ['routes']],
    onDone: () => showToast(t('rides.checkIn.done')),
  });
  return { ...action, start: position => asRider(() => action.start(position)) };
}
