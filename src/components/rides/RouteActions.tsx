import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { nameIn } from '../../../domain/core/language';
import type { Point } from '../../../domain/places/geo';
import { isWithinReach, type Checkpoint, type RidingRoute } from '../../../domain/rides/route';
import { useCheckIn, useLandmarks } from '../../hooks/rides/useRidingRoutes';
import { useLocale } from '../../hooks/useLocale';
import { Button, Column, Inline, Txt } from '../ui';
import { RecordButton } from './RecordButton';

function CheckInBar({ landmark, position }: { landmark: Checkpoint; position: Point }): ReactNode {
  const { t, language } = useLocale();
  const checkIn = useCheckIn(landmark.id);
  return (
    <Inline>
      <Column fill>
        <Txt kind="eyebrow" ink="good">
          {t('rides.checkIn.here')}
        </Txt>
        <Txt kind="name" numberOfLines={1}>
          {nameIn(language, landmark)}
        </Txt>
      </Column>
      <Button
        icon={Flag}
        label={t('rides.checkIn.action')}
        busy={checkIn.pending}
        onPress={() => checkIn.start(position)}
      />
    </Inline>
  );
}

/** Pinned under a route, so that a rider who stops at a landmark need not scroll to check in. */
export function RouteActions({
  route,
  position,
}: {
  route: RidingRoute;
  position: Point | null;
}): ReactNode {
  const landmarks = useLandmarks(route).data ?? [];
  return (
    <>
      {position &&
        landmarks
          .filter(landmark => isWithinReach(position, landmark))
          .map(landmark => (
            <CheckInBar key={landmark.id} landmark={landmark} position={position} />
          ))}
      <RecordButton look="tinted" />
    </>
  );
}
