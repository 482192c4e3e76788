import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { BookingCard, EnquiryCard } from '../../components/merchants/DealingCards';
import { PagedList, Screen } from '../../components/ui';
import { useOwnBookings, useOwnEnquiries } from '../../hooks/merchants/useDealings';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

const CARDS = [104, 104, 104, 104];

export function EnquiriesScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <Screen fixed title={t('enquiries.mine')}>
      <PagedList
        source={useOwnEnquiries()}
        skeleton={CARDS}
        empty={{
          icon: ReceiptText,
          title: t('enquiries.empty'),
          text: t('enquiries.emptyHint'),
          action: { label: t('enquiries.ask'), onPress: () => go.navigate('AskPrice') },
        }}
        renderItem={enquiry => <EnquiryCard enquiry={enquiry} />}
      />
    </Screen>
  );
}

export function BookingsScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <Screen fixed title={t('bookings.mine')}>
      <PagedList
        source={useOwnBookings()}
        skeleton={CARDS}
        empty={{
          icon: CalendarCheck,
          title: t('bookings.empty'),
          text: t('bookings.emptyHint'),
          action: { label: t('bookings.book.repair'), onPress: () => go.navigate('RepairShops') },
        }}
        renderItem={booking => <BookingCard booking={booking} />}
      />
    </Screen>
  );
}
