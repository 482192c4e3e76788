import { useState, type ReactNode } from 'react';
import type { Intent, Purchase } from '../../hooks/shop/usePurchase';
import { useLocale } from '../../hooks/useLocale';
import { Button, Inline, Note, Sheet } from '../ui';
import { SizePicker } from './SizePicker';

/** Either button first asks for a size, if none is picked. */
export function PurchaseButtons(purchase: Purchase): ReactNode {
  const { t } = useLocale();
  const [asking, setAsking] = useState<Intent | null>(null);
  const { product, size, make } = purchase;
  if (product.archived || product.stock === 0)
    return (
      <Note tone="caution" text={t(product.archived ? 'shop.withdrawn' : 'shop.allSoldOut')} />
    );

  const press = (intent: Intent): void => {
    setAsking(size ? null : intent);
    make(intent);
  };
  return (
    <Inline>
      <Button grow look="outline" label={t('shop.addToCart')} onPress={() => press('addToCart')} />
      <Button grow label={t('shop.buyNow')} onPress={() => press('buyNow')} />
      {asking && (
        <Sheet title={t('shop.chooseSize')} onClose={() => setAsking(null)}>
          <SizePicker {...purchase} />
          <Button label={t(`shop.${asking}`)} disabled={!size} onPress={() => press(asking)} />
        </Sheet>
      )}
    </Inline>
  );
}
