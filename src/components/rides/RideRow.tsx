import type { ReactNode } from 'react';
import { kilometres } from '../../../domain/core/figures';
import type { ListedRide } from '../../hooks/rides/useRides';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { showTime } from '../../utils/dates';
import { showDuration } from '../../utils/rideText';
import { dotted } from '../../utils/text';
import { PictureRow } from '../media/PictureRow';
import { Pill } from '../ui';
import { LineSketch } from './LineSketch';

const TONES = { uploaded: 'good', waiting: 'caution', refused: 'bad' } as const;

export function RideRow({ ride }: { ride: ListedRide }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const unsent = ride.refusal ? 'refused' : 'waiting';
  const state = ride.refusal === undefined ? 'uploaded' : unsent;
  return (
    <PictureRow
      drawing={<LineSketch polyline={ride.outline} />}
      title={showTime(ride.startedAt, 'date')}
      facts={[
        `${showTime(ride.startedAt, 'time')}–${showTime(ride.endedAt, 'time')}`,
        dotted(showDuration(ride.movingS), `${ride.averageKmh} km/h`),
      ]}
      price={kilometres(ride.distanceKm, 1)}
      aside={<Pill tone={TONES[state]} label={t(`rides.mine.states.${state}`)} />}
      onPress={() => go.navigate('Ride', { rideId: ride.id })}
    />
  );
}
