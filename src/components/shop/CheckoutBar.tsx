import type { ReactNode } from 'react';
import { isRefusal } from '../../../domain/core/errors';
import { usePaymentsOpen } from '../../hooks/payments/usePayment';
import type { Checkout } from '../../hooks/shop/useCheckout';
import { useLocale } from '../../hooks/useLocale';
import { errorText } from '../../utils/errorText';
import { Button, Note } from '../ui';
import { TotalBar } from './TotalBar';

export function CheckoutBar({
  lines,
  acceptChanges,
  placing,
  addressId,
}: Checkout & { addressId: string | undefined }): ReactNode {
  const { t } = useLocale();
  const { error } = placing;
  if (!usePaymentsOpen()) return <Note tone="caution" text={t('errors.paymentsClosed')} />;
  return (
    <>
      {acceptChanges ? (
        <Note tone="caution" text={t('errors.cartChanged')} />
      ) : (
        error && !isRefusal(error, 'cartChanged') && <Note tone="bad" text={errorText(error)} />
      )}
      <TotalBar lines={lines}>
        {acceptChanges ? (
          <Button
            key="accept"
            grow
            look="tinted"
            label={t('shop.checkout.accept')}
            onPress={acceptChanges}
          />
        ) : (
          <Button
            grow
            label={t('shop.checkout.place')}
            disabled={!addressId}
            busy={placing.pending}
            onPress={() => addressId && placing.start(addressId)}
          />
        )}
      </TotalBar>
    </>
  );
}
