import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { MIN_RIDE_KM } from '../../../domain/rides/track';
import { RideReportView } from '../../components/rides/RideReportView';
import { Button, EmptyState, Inline, Loaded, Note, Screen } from '../../components/ui';
import { useCurrentRide, useRideEnding } from '../../hooks/rides/useRecorder';
import { useRideReport } from '../../hooks/rides/useRides';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import type { Recording } from '../../services/rides/logbook';
import { askFirst } from '../../stores/overlays';

function Finishing({
  ride,
  save,
  discard,
}: ReturnType<typeof useRideEnding> & { ride: Recording }): ReactNode {
  const { t } = useLocale();
  const report = useRideReport(ride);
  const tooShort = !!report.data && report.data.distanceKm < MIN_RIDE_KM;
  const askToDiscard = (): void =>
    askFirst({
      title: t('rides.finish.discardQuestion'),
      text: t('rides.finish.discardText'),
      action: t('rides.finish.discard'),
      destructive: true,
      onConfirm: () => discard.start(ride.id),
    });

  return (
    <Screen
      worksOffline
      title={t('rides.finish.title')}
      footer={
        <Inline>
          <Button look="refusal" label={t('rides.finish.discard')} onPress={askToDiscard} />
          <Button
            grow
            label={t('rides.finish.save')}
            disabled={tooShort}
            busy={save.pending}
            onPress={save.start}
          />
        </Inline>
      }
    >
      {tooShort && <Note tone="caution" text={t('rides.finish.tooShort')} />}
      <Loaded source={report} skeleton={[240, 56, 150]}>
        {loaded => <RideReportView ride={loaded} />}
      </Loaded>
    </Screen>
  );
}

export function FinishRideScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const ride = useCurrentRide();
  // Held here, since it has to outlive the ride that it ends.
  const ending = useRideEnding();
  if (ride) return <Finishing ride={ride} {...ending} />;
  return (
    <Screen title={t('rides.finish.title')}>
      <EmptyState
        icon={Navigation}
        title={t('rides.finish.none')}
        action={{ label: t('rides.mine.title'), onPress: () => go.replace('MyRides') }}
      />
    </Screen>
  );
}
