import { useMemo } from 'react';
import type { Point } from '../../../domain/places/geo';
import { decodeLine } from '../../../domain/places/lines';
import type { RidingRoute } from '../../../domain/rides/route';
import { useRidingRoute } from '../rides/useRidingRoutes';

/** A group ride's route, if it has one, with its line for a map. */
export function useChosenRoute(id: string | null): { route?: RidingRoute; lines?: Point[][] } {
  const route = useRidingRoute(id ?? '', !!id).data;
  return useMemo(() => ({ route, lines: route && [decodeLine(route.polyline)] }), [route]);
}
