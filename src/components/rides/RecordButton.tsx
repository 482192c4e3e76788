import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useCurrentRide } from '../../hooks/rides/useRecorder';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Button } from '../ui';

export function RecordButton({ look }: { look?: 'tinted' }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <Button
      look={look}
      icon={Navigation}
      label={t(useCurrentRide() ? 'rides.backToRide' : 'rides.record')}
      onPress={() => go.navigate('Recorder')}
    />
  );
}
