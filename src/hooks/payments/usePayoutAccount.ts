import {
  maskedNumber,
  typedPayoutAccountSchema,
  type PayoutAccount,
} from '../../../domain/payments/payoutAccount';
import { readPayoutAccount, sendPayoutAccount } from '../../services/payments/payments';
import { useOwner } from '../accounts/useSession';
import { useLoad, type Loadable } from '../data/useLoad';
import { useSubmitForm, type FormOf } from '../forms/useSubmitForm';
import { useFinish } from '../useFinish';
import { useLocale } from '../useLocale';

/** Its number is masked, so the phone's cache never holds the whole of it. */
export function usePayoutAccount(): Loadable<PayoutAccount | null> {
  const uid = useOwner();
  return useLoad({
    key: ['payoutAccount'],
    async load() {
      const account = await readPayoutAccount(uid);
      return account && { ...account, number: maskedNumber(account) };
    },
  });
}

export function usePayoutForm(): FormOf<typeof typedPayoutAccountSchema> {
  const { t } = useLocale();
  return useSubmitForm({
    schema: typedPayoutAccountSchema,
    initial: { method: 'bank', holder: '', number: '' },
    draft: { excludedFields: ['number'] },
    send: sendPayoutAccount,
    refresh: [['payoutAccount']],
    onDone: useFinish(t('common.saved')),
  });
}
