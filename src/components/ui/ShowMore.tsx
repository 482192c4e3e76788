import { useState, type ReactNode } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { Button } from './Button';
import { Column } from './Stack';

export interface ShowMoreProps<Item> {
  items: readonly Item[];
  step: number;
  children: (shown: readonly Item[]) => ReactNode;
}

/** Reveals a list that is already at hand a few items at a time, where `PagedList` cannot go. */
export function ShowMore<Item>({ items, step, children }: ShowMoreProps<Item>): ReactNode {
  const { t } = useLocale();
  const [count, setCount] = useState(step);
  return (
    <Column gap="xs">
      {children(items.slice(0, count))}
      {count < items.length && (
        <Button look="plain" label={t('common.showMore')} onPress={() => setCount(count + step)} />
      )}
    </Column>
  );
}
