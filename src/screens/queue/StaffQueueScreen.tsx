import { useState, type ReactNode } from 'react';
import { QUEUE_KINDS } from '../../components/queue/kinds';
import { Screen, Tabs } from '../../components/ui';
import { useQueueCounts } from '../../hooks/queue/useQueue';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';

export function StaffQueueScreen({ route }: ScreenProps<'StaffQueue'>): ReactNode {
  const { t } = useLocale();
  const [tab, setTab] = useState(route.params?.tab);
  const counts = useQueueCounts(QUEUE_KINDS);
  const shown = QUEUE_KINDS.find(kind => kind.name === tab) ?? QUEUE_KINDS[0];
  const tabs = QUEUE_KINDS.map(({ name, label }) => ({
    value: name,
    label: t(label),
    count: counts[name],
  }));
  return (
    <Screen
      fixed
      title={t('queue.title')}
      subtitle={t('queue.order')}
      toolbar={<Tabs tabs={tabs} value={shown.name} onChange={setTab} />}
    >
      <shown.List />
    </Screen>
  );
}
