import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { usePayoutAccount } from '../../hooks/payments/usePayoutAccount';
import { useLocale } from '../../hooks/useLocale';
import { dotted } from '../../utils/text';
import { Loaded, Row, RowGroup } from '../ui';

export function PayoutRow({ onPress }: { onPress?: () => void }): ReactNode {
  const { t } = useLocale();
  return (
    <Loaded source={usePayoutAccount()} skeleton={[56]}>
      {account => (
        <RowGroup>
          <Row
            icon={Wallet}
            label={t(account ? 'payments.payout.current' : 'payments.payout.none')}
            detail={
              account
                ? dotted(
                    account.holder,
                    [t(`payments.payout.methods.${account.method}`), account.number].join(' '),
                  )
                : t('payments.payout.needed')
            }
            onPress={onPress}
          />
        </RowGroup>
      )}
    </Loaded>
  );
}
