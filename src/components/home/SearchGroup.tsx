import { Fragment, type ReactNode } from 'react';
import { Column, ShowMore, Txt } from '../ui';

export interface SearchGroupProps<Item> {
  title: string;
  items: readonly Item[] | undefined;
  step?: number;
  renderItem: (item: Item) => ReactNode;
}

export function SearchGroup<Item extends { id: string }>({
  title,
  items,
  step = 3,
  renderItem,
}: SearchGroupProps<Item>): ReactNode {
  if (!items?.length) return null;
  return (
    <Column gap="sm" role="group" aria-label={title}>
      <Txt kind="eyebrow" ink="accent" role="heading">
        {title}
      </Txt>
      <ShowMore items={items} step={step}>
        {shown => (
          <Column gap="row">
            {shown.map(item => (
              <Fragment key={item.id}>{renderItem(item)}</Fragment>
            ))}
          </Column>
        )}
      </ShowMore>
    </Column>
  );
}
