import type { ReactNode } from 'react';
import type { GroupRide } from '../../../domain/community/groupRide';
import { useChosenRoute } from '../../hooks/community/useChosenRoute';
import { useLocale } from '../../hooks/useLocale';
import { PlaceMap } from '../places/PlaceMap';
import { RouteRow } from '../rides/RouteRow';
import { Column } from '../ui';

export function MeetingPlace({ ride }: { ride: GroupRide }): ReactNode {
  const { t } = useLocale();
  const { route, lines } = useChosenRoute(ride.routeId);
  return (
    <Column gap="row">
      <PlaceMap
        label={t('groupRides.form.meet')}
        height={220}
        pins={[
          {
            id: ride.id,
            lat: ride.meetLat,
            lng: ride.meetLng,
            label: ride.meetName,
            tone: 'caution',
          },
        ]}
        selectedId={ride.id}
        lines={lines}
      />
      {route && <RouteRow route={route} />}
    </Column>
  );
}
