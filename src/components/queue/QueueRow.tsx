import { sum } from 'es-toolkit/math/sum';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useQueueCounts } from '../../hooks/queue/useQueue';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Row } from '../ui';
import { QUEUE_KINDS } from './kinds';

export function QueueRow(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const count = sum(Object.values(useQueueCounts(QUEUE_KINDS)));
  return (
    <Row
      icon={ListChecks}
      label={t('queue.title')}
      count={count}
      onPress={() => go.navigate('StaffQueue')}
    />
  );
}
