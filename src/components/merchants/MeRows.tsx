import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Inbox from 'lucide-react-native/icons/inbox';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import type { Merchant } from '../../../domain/merchants/merchant';
import { useSession } from '../../hooks/accounts/useSession';
import { useOwnMerchant } from '../../hooks/merchants/useBusiness';
import { useReceivedCount } from '../../hooks/merchants/useDealings';
import { useOpenMerchant } from '../../hooks/merchants/useDirectory';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Loaded, Row, RowGroup } from '../ui';
import { MERCHANT_ICONS } from './views';

function OwnRows({ merchant }: { merchant: Merchant }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const open = useOpenMerchant();
  const { kind } = merchant;
  return (
    <RowGroup title={t('business.group')}>
      <Row
        icon={Inbox}
        label={t('business.inbox.title')}
        count={useReceivedCount(merchant, 'waiting')}
        onPress={() => go.navigate('MerchantInbox')}
      />
      {kind !== 'dealer' && (
        <Row
          icon={MERCHANT_ICONS[kind]}
          label={t(`merchants.offers.${kind}`)}
          onPress={() => go.navigate('OwnOffers')}
        />
      )}
      <Row
        icon={Pencil}
        label={t('business.page.title')}
        onPress={() => go.navigate('EditMerchant')}
      />
      <Row
        icon={Store}
        label={t('business.page.view')}
        detail={merchant.name}
        onPress={() => open(merchant)}
      />
    </RowGroup>
  );
}

/** The group on Me for the merchant role. */
export function BusinessRows(): ReactNode {
  return (
    <Loaded source={useOwnMerchant()} skeleton={[190]}>
      {merchant => <OwnRows merchant={merchant} />}
    </Loaded>
  );
}

export function DealingRows(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const role = useSession().account?.role ?? 'rider';
  return (
    <RowGroup title={t('merchants.group')}>
      <Row
        icon={ReceiptText}
        label={t('enquiries.mine')}
        onPress={() => go.navigate('Enquiries')}
      />
      <Row
        icon={CalendarCheck}
        label={t('bookings.mine')}
        onPress={() => go.navigate('Bookings')}
      />
      {role === 'rider' && (
        <Row
          icon={Store}
          label={t('business.apply.title')}
          onPress={() => go.navigate('MerchantApplication')}
        />
      )}
    </RowGroup>
  );
}
