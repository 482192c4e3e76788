import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { RideReportView } from '../../components/rides/RideReportView';
import { Button, Inline, Loaded, Note, Screen } from '../../components/ui';
import { useRideActions, useRideReport, useUnsentRides } from '../../hooks/rides/useRides';
import { useLocale } from '../../hooks/useLocale';
import { askFirst } from '../../stores/overlays';
import type { ScreenProps } from '../../types/routes';

export function RideScreen({ route }: ScreenProps<'Ride'>): ReactNode {
  const { rideId } = route.params;
  const { t } = useLocale();
  const report = useRideReport({ id: rideId });
  const refusal = useUnsentRides().find(ride => ride.id === rideId)?.refusal;
  const { upload, exportGpx, remove } = useRideActions(rideId);
  const askToDelete = (): void =>
    askFirst({
      title: t('rides.mine.deleteQuestion'),
      text: t('rides.mine.deleteText'),
      action: t('common.delete'),
      destructive: true,
      onConfirm: remove.start,
    });

  return (
    <Screen
      title={t('rides.report.title')}
      footer={
        report.data && (
          <Inline>
            <Button
              look="refusal"
              label={t('common.delete')}
              busy={remove.pending}
              onPress={askToDelete}
            />
            <Button
              grow
              look="tinted"
              icon={FileDown}
              label={t('rides.mine.export')}
              busy={exportGpx.pending}
              onPress={exportGpx.start}
            />
          </Inline>
        )
      }
    >
      {refusal === null && <Note text={t('rides.mine.waiting')} />}
      {refusal && (
        <Note
          tone="bad"
          text={t('rides.mine.kept', { reason: t(`errors.${refusal}`) })}
          action={{ label: t('common.retry'), busy: upload.pending, onPress: upload.start }}
        />
      )}
      <Loaded source={report} skeleton={[240, 56, 150]}>
        {ride => <RideReportView ride={ride} />}
      </Loaded>
    </Screen>
  );
}
