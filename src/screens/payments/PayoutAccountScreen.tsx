import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { PAYOUT_METHODS } from '../../../domain/payments/payoutAccount';
import { PayoutRow } from '../../components/payments/PayoutRow';
import { ChoiceField, Note, Screen, SubmitButton, TextField } from '../../components/ui';
import { usePayoutForm } from '../../hooks/payments/usePayoutAccount';
import { useLocale } from '../../hooks/useLocale';

export function PayoutAccountScreen(): ReactNode {
  const { t } = useLocale();
  const form = usePayoutForm();
  const method = useWatch({ control: form.control, name: 'method' });
  return (
    <Screen
      title={t('payments.payout.title')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <PayoutRow />
      <ChoiceField
        control={form.control}
        name="method"
        label={t('payments.payout.method')}
        options={PAYOUT_METHODS.map(value => ({
          value,
          label: t(`payments.payout.methods.${value}`),
        }))}
      />
      <TextField
        control={form.control}
        name="holder"
        label={t('payments.payout.holder')}
        hint={t('payments.payout.holderHint')}
        autoComplete="name"
      />
      <TextField
        figures
        control={form.control}
        name="number"
        label={t(`payments.payout.numbers.${method}`)}
        inputMode={method === 'bank' ? 'numeric' : 'email'}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Note icon={Lock} text={t('payments.payout.private')} />
    </Screen>
  );
}
