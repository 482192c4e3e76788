import type { ReactNode } from 'react';
import { yuan } from '../../../domain/core/figures';
import { totalOf, unitsOf, type Line } from '../../../domain/shop/cart';
import { useLocale } from '../../hooks/useLocale';
import { Column, Inline, Txt } from '../ui';

/** What the lines come to, beside the button that goes on with them. */
export function TotalBar({
  lines,
  children,
}: {
  lines: readonly Line[];
  children: ReactNode;
}): ReactNode {
  const { t } = useLocale();
  return (
    <Inline gap="lg">
      <Column role="status">
        <Txt kind="caption" ink="soft">
          {t('shop.units', { count: unitsOf(lines) })}
        </Txt>
        <Txt kind="price">{yuan(totalOf(lines))}</Txt>
      </Column>
      {children}
    </Inline>
  );
}
