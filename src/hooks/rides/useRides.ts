import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { DAY, dayOf } from '../../../domain/core/time';
import { toGpx } from '../../../domain/rides/gpx';
import { reportOn, type RideReport, type RideSummary } from '../../../domain/rides/track';
import { usePlatform } from '../../context/platform';
import type { Recording, UnsentRide } from '../../services/rides/logbook';
import { readRides } from '../../services/rides/tracks';
import { recorder } from '../../stores/rides/recorder';
import { deleteSavedRide, openRide, uploadSavedRide } from '../../stores/rides/savedRides';
import { useOwner } from '../accounts/useSession';
import { useAction, type Action } from '../data/useAction';
import { useLoad, type Loadable } from '../data/useLoad';
import { usePages, type Paged } from '../data/usePages';
import { useFinish } from '../useFinish';
import { useLocale } from '../useLocale';

/** `refusal` is null while a ride waits to upload, and absent once it has. */
export type ListedRide = RideSummary & { id: string } & Partial<Pick<UnsentRide, 'refusal'>>;

const NONE: UnsentRide[] = [];

export function useUnsentRides(): UnsentRide[] {
  const uid = useOwner();
  return useStore(recorder.store, ({ owner, unsent }) => (owner === uid ? unsent : NONE));
}

/** The rides that are only on the phone, and then the uploaded ones. */
export function useMyRides(): Paged<ListedRide> {
  const uid = useOwner();
  const unsent = useUnsentRides();
  const uploaded = usePages({ key: ['rides'], load: after => readRides(uid, after) });
  const data = useMemo(
    () =>
      unsent.length === 0
        ? uploaded.data
        : uniqBy<ListedRide, string>(
            [...[...unsent].reverse(), ...(uploaded.data ?? [])],
            ride => ride.id,
          ),
    [unsent, uploaded.data],
  );
  return { ...uploaded, data };
}

/** A saved ride never changes. One that is not yet saved is known by its `spans` too. */
export function useRideReport({
  id,
  spans,
}: Pick<Recording, 'id'> & Partial<Recording>): Loadable<RideReport> {
  const uid = useOwner();
  return useLoad({
    key: ['ride', id, spans?.at(-1)],
    worksOffline: true,
    staleTime: spans ? 0 : DAY,
    load: async () => reportOn(await openRide(uid, id)),
  });
}

export function useRideActions(rideId: string): Record<'upload' | 'exportGpx' | 'remove', Action> {
  const { t } = useLocale();
  const { shareFile } = usePlatform();
  const uid = useOwner();
  return {
    upload: useAction({ run: () => uploadSavedRide(uid, rideId) }),
    exportGpx: useAction({
      worksOffline: true,
      async run() {
        const { lines, startedAt } = await openRide(uid, rideId);
        await shareFile({
          name: `hairpin-${dayOf(startedAt)}-${rideId.slice(0, 8)}.gpx`,
          type: 'application/gpx+xml',
          text: toGpx(lines),
        });
      },
    }),
    remove: useAction({
      worksOffline: true,
      run: () => deleteSavedRide(uid, rideId),
      onDone: useFinish(t('rides.mine.deleted')),
    }),
  };
}
