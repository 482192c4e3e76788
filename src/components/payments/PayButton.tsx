import type { QueryKey } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { yuan } from '../../../domain/core/figures';
import type { OrderName } from '../../../domain/payments/payment';
import { usePlatform } from '../../context/platform';
import { usePayment } from '../../hooks/payments/usePayment';
import { useLocale } from '../../hooks/useLocale';
import { Button, Column, Note } from '../ui';

export interface PayButtonProps extends OrderName {
  amount: number;
  /** The keys whose data a payment changes. */
  refresh: readonly QueryKey[];
}

export function PayButton({ kind, orderId, amount, refresh }: PayButtonProps): ReactNode {
  const { t } = useLocale();
  const { PaymentSheet } = usePlatform();
  const { ticket, state, pending, open, close } = usePayment({ kind, orderId }, refresh);
  if (!PaymentSheet) return <Note tone="caution" text={t('errors.paymentsClosed')} />;
  return (
    <Column gap="sm">
      {state !== null && state !== 'paid' && (
        <Note tone={state === 'pending' ? 'caution' : 'bad'} text={t(`payments.states.${state}`)} />
      )}
      <Button
        icon={Lock}
        label={t('payments.pay', { amount: yuan(amount) })}
        busy={pending}
        onPress={open}
      />
      {ticket !== null && <PaymentSheet ticket={ticket} amount={amount} onClose={close} />}
    </Column>
  );
}
