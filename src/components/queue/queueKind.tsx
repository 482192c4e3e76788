import type { ParseKeys } from 'i18next';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ComponentType, ReactNode } from 'react';
import { useWaiting } from '../../hooks/queue/useQueue';
import { useLocale } from '../../hooks/useLocale';
import type { Waiting } from '../../services/queue/queue';
import { PagedList } from '../ui';

export interface QueueKind extends Waiting<unknown> {
  label: ParseKeys;
  List: ComponentType;
}

/** Makes a tab of the staff queue from a query and the card on which one item is decided. */
export function queueKind<Item extends { id: string }>({
  Card,
  ...queue
}: Waiting<Item> & { label: ParseKeys; Card: ComponentType<{ item: Item }> }): QueueKind {
  function List(): ReactNode {
    const { t } = useLocale();
    const items = useWaiting(queue);
    return (
      <PagedList
        source={items}
        skeleton={[320, 320]}
        empty={{
          icon: ClipboardCheck,
          title: t('queue.empty'),
          text: t('queue.emptyHint'),
          action: {
            label: t('common.refresh'),
            look: 'outline',
            onPress: () => void items.reload(),
          },
        }}
        // Rows are recycled, and an open sheet must not pass to the next item.
        renderItem={item => <Card key={item.id} item={item} />}
      />
    );
  }
  return { ...queue, List };
}
