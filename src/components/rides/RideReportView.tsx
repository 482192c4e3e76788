import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Timer from 'lucide-react-native/icons/timer';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useMemo, type ReactNode } from 'react';
import { decodeLine } from '../../../domain/places/lines';
import type { RideReport } from '../../../domain/rides/track';
import { useLocale } from '../../hooks/useLocale';
import { showTime } from '../../utils/dates';
import { showDuration, showOdometer } from '../../utils/rideText';
import { PlaceMap } from '../places/PlaceMap';
import { Column, FactCards, Txt } from '../ui';
import { SpeedChart } from './SpeedChart';

export function RideReportView({ ride }: { ride: RideReport }): ReactNode {
  const { t } = useLocale();
  const lines = useMemo(() => ride.polylines.map(decodeLine), [ride.polylines]);
  const [start, finish] = [lines[0]?.[0], lines.at(-1)?.at(-1)];
  return (
    <Column gap="md">
      {start && finish && (
        <PlaceMap
          label={t('rides.report.map')}
          height={240}
          lines={lines}
          pins={[
            {
              ...start,
              id: 'start',
              label: t('rides.report.start'),
              mark: t('rides.report.startMark'),
              tone: 'good',
            },
            {
              ...finish,
              id: 'finish',
              label: t('rides.report.finish'),
              mark: t('rides.report.finishMark'),
              tone: 'caution',
            },
          ]}
        />
      )}
      <Column>
        {start && (
          <Txt kind="eyebrow" ink="accent">
            {showTime(ride.startedAt, 'moment')}
          </Txt>
        )}
        <Txt kind="total">{`${showOdometer(ride.distanceKm)} km`}</Txt>
      </Column>
      <Column gap="sm">
        <FactCards
          facts={[
            { icon: Timer, label: t('rides.report.moving'), value: showDuration(ride.movingS) },
            { icon: Clock, label: t('rides.report.duration'), value: showDuration(ride.durationS) },
            { icon: Gauge, label: t('rides.report.average'), value: `${ride.averageKmh} km/h` },
            { icon: TrendingUp, label: t('rides.report.top'), value: `${ride.topKmh} km/h` },
          ]}
        />
        {start && <SpeedChart ride={ride} />}
      </Column>
    </Column>
  );
}
