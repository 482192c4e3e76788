import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { groupDigits, kilometres } from '../../../domain/core/figures';
import { nameIn } from '../../../domain/core/language';
import { cityName } from '../../../domain/places/cities';
import { showDistance } from '../../../domain/places/geo';
import type { RidingRoute } from '../../../domain/rides/route';
import { useOpenRoute, useStamps } from '../../hooks/rides/useRidingRoutes';
import { useLocale } from '../../hooks/useLocale';
import { HeartButton } from '../accounts/HeartButton';
import { PictureRow } from '../media/PictureRow';
import { Pill } from '../ui';
import { LineSketch } from './LineSketch';

export function RouteRow({ route }: { route: RidingRoute & { awayKm?: number } }): ReactNode {
  const { t, language } = useLocale();
  const open = useOpenRoute();
  const stamps = useStamps();
  const visited = route.checkpointIds.filter(id => stamps[id]).length;
  return (
    <PictureRow
      drawing={<LineSketch polyline={route.polyline} />}
      title={nameIn(language, route)}
      facts={[
        route.awayKm === undefined
          ? cityName(language, route.city)
          : t('places.away', { distance: showDistance(route.awayKm) }),
        t('rides.checkIn.count', {
          count: route.checkInCount,
          shown: groupDigits(route.checkInCount),
        }),
      ]}
      price={kilometres(route.lengthKm)}
      aside={
        visited > 0 && (
          <Pill tone="good" icon={Flag} label={t('rides.routes.visited', { count: visited })} />
        )
      }
      corner={<HeartButton bare kind="route" id={route.id} />}
      onPress={() => open(route)}
    />
  );
}
