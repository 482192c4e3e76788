import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { usePlatform } from '../../context/platform';
import type { Obstacle } from '../../hooks/rides/useRecorder';
import { useLocale } from '../../hooks/useLocale';
import { Button, Column, EmptyState } from '../ui';

/** Why nothing can be recorded. It is also the explanation that comes before the question about the background. */
export function ObstacleNotice({
  obstacle,
  onAllowAlways,
}: {
  obstacle: Obstacle;
  onAllowAlways: () => void;
}): ReactNode {
  const { t } = useLocale();
  const { openSettings } = usePlatform();
  return (
    <Column role="alert" gap="sm">
      <EmptyState
        icon={MapPinOff}
        title={t(`rides.obstacles.${obstacle}.title`)}
        text={t(`rides.obstacles.${obstacle}.text`)}
      />
      {obstacle === 'foreground' && (
        <Button look="tinted" label={t('rides.obstacles.allowAlways')} onPress={onAllowAlways} />
      )}
      <Button
        look="outline"
        label={t('rides.obstacles.openSettings')}
        onPress={() => void openSettings()}
      />
    </Column>
  );
}
