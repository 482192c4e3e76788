import type { ReactNode } from 'react';
import type { Purchase } from '../../hooks/shop/usePurchase';
import { useLocale } from '../../hooks/useLocale';
import { dotted } from '../../utils/text';
import { Card, Chip, Column, FieldFrame, Inline, Txt } from '../ui';
import { Stepper } from './Stepper';

const FEW = 5;

export function SizePicker({ product, size, qty, maxQty, setSizeId, setQty }: Purchase): ReactNode {
  const { t } = useLocale();
  const { stock } = size ?? product;
  return (
    <Card gap="sm">
      {product.sizes.some(({ label }) => label !== '') && (
        <FieldFrame label={t('shop.size')}>
          <Inline wrap role="radiogroup" aria-label={t('shop.size')}>
            {product.sizes.map(one => (
              <Chip
                key={one.sizeId}
                role="radio"
                label={dotted(one.label, one.stock === 0 && t('shop.soldOut'))}
                active={one === size}
                disabled={one.stock === 0}
                onPress={() => setSizeId(one.sizeId)}
              />
            ))}
          </Inline>
        </FieldFrame>
      )}
      <Inline>
        <Column fill>
          <Txt kind="tag" ink="soft">
            {t('shop.quantity')}
          </Txt>
          <Txt kind="caption" ink={stock <= FEW ? 'caution' : 'dim'}>
            {t(stock <= FEW ? 'shop.onlyLeft' : 'shop.inStock', { stock })}
          </Txt>
        </Column>
        <Stepper value={qty} max={maxQty} onChange={setQty} />
      </Inline>
    </Card>
  );
}
