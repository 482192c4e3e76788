import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IdleDashboard, LiveDashboard } from '../../components/rides/Dashboard';
import { ObstacleNotice } from '../../components/rides/ObstacleNotice';
import { RecorderButtons } from '../../components/rides/RecorderButtons';
import { Column, IconButton, Screen } from '../../components/ui';
import { space } from '../../constants/theme';
import {
  useCurrentRide,
  useRecorderControls,
  useRecorderStatus,
} from '../../hooks/rides/useRecorder';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

export function RecorderScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const ride = useCurrentRide();
  const status = useRecorderStatus();
  const controls = useRecorderControls();
  return (
    <Screen
      worksOffline
      fixed={!controls.obstacle}
      title={t(`rides.status.${status}`)}
      actions={
        <IconButton
          icon={History}
          label={t('rides.mine.title')}
          onPress={() => go.navigate('MyRides')}
        />
      }
      footer={ride !== undefined && <RecorderButtons status={status} controls={controls} />}
    >
      {controls.obstacle ? (
        <ObstacleNotice
          obstacle={controls.obstacle}
          onAllowAlways={() => controls.record.start('always')}
        />
      ) : (
        <Column fill gap="row" style={styles.dashboard}>
          {ride ? <LiveDashboard ride={ride} /> : ride === null && <IdleDashboard />}
        </Column>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dashboard: { paddingHorizontal: space.gutter, paddingBottom: space.row },
});
