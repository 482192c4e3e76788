import type { LucideIcon } from 'lucide-react-native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { yuan } from '../../../domain/core/figures';
import { BOOKING_TABLE, type Booking } from '../../../domain/merchants/booking';
import type { Dealing } from '../../../domain/merchants/dealing';
import { ENQUIRY_TABLE, type Enquiry } from '../../../domain/merchants/enquiry';
import { quoteTotal } from '../../../domain/merchants/quote';
import { colors } from '../../constants/theme';
import { useOwner } from '../../hooks/accounts/useSession';
import { useOpenSteps } from '../../hooks/steps/useSteps';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { showAge } from '../../utils/dates';
import { bookingTime } from '../../utils/merchantsText';
import { RiderName } from '../accounts/RiderName';
import { StatusPill } from '../steps/StatusPill';
import { StepButtons } from '../steps/StepButtons';
import { Card, Column, Inline, Tap, Txt } from '../ui';
import { bookingView, enquiryView, MERCHANT_ICONS } from './views';

interface DealingCardProps {
  dealing: Dealing;
  icon: LucideIcon;
  when: string;
  amount: number | null;
  status: ReactNode;
  /** Shown to the merchant alone. */
  buttons: ReactNode;
  onPress: () => void;
}

function DealingCard({
  dealing,
  icon: Icon,
  when,
  amount,
  status,
  buttons,
  onPress,
}: DealingCardProps): ReactNode {
  const { t, language } = useLocale();
  const received = useOwner() === dealing.merchantUserId;
  return (
    <Card role="article">
      <Tap onPress={onPress}>
        <Column gap="sm">
          <Inline gap="row">
            <Icon size={22} color={colors.accent} />
            <Column fill>
              <Txt kind="name" numberOfLines={2}>
                {dealing.title[language]}
              </Txt>
              {received && dealing.userId ? (
                <RiderName uid={dealing.userId} kind="caption" ink="soft" />
              ) : (
                <Txt kind="caption" ink="soft" numberOfLines={1}>
                  {received ? t('accounts.formerRider') : dealing.merchantName}
                </Txt>
              )}
            </Column>
            {amount !== null && <Txt kind="price">{yuan(amount)}</Txt>}
          </Inline>
          {received && !!dealing.note && (
            <Txt ink="soft" numberOfLines={3}>
              {dealing.note}
            </Txt>
          )}
          <Inline spread wrap>
            <Txt kind="fact" ink="soft">
              {when}
            </Txt>
            {status}
          </Inline>
        </Column>
      </Tap>
      {received && buttons}
    </Card>
  );
}

export function EnquiryButtons({ enquiry }: { enquiry: Enquiry }): ReactNode {
  const go = useGo();
  const write = (): void => go.navigate('WriteQuote', { enquiryId: enquiry.id });
  return (
    <StepButtons
      view={enquiryView}
      doc={enquiry}
      steps={useOpenSteps(ENQUIRY_TABLE, enquiry)}
      own={{ quote: write, requote: write }}
    />
  );
}

export function BookingButtons({ booking }: { booking: Booking }): ReactNode {
  return (
    <StepButtons view={bookingView} doc={booking} steps={useOpenSteps(BOOKING_TABLE, booking)} />
  );
}

export function EnquiryCard({ enquiry }: { enquiry: Enquiry }): ReactNode {
  const go = useGo();
  return (
    <DealingCard
      dealing={enquiry}
      icon={ReceiptText}
      when={showAge(enquiry.createdAt)}
      amount={enquiry.quote && quoteTotal(enquiry.quote)}
      status={<StatusPill view={enquiryView} doc={enquiry} />}
      buttons={<EnquiryButtons key={enquiry.id} enquiry={enquiry} />}
      onPress={() => go.navigate('Enquiry', { enquiryId: enquiry.id })}
    />
  );
}

export function BookingCard({ booking }: { booking: Booking }): ReactNode {
  const go = useGo();
  return (
    <DealingCard
      dealing={booking}
      icon={MERCHANT_ICONS[booking.kind]}
      when={bookingTime(booking)}
      amount={booking.total}
      status={<StatusPill view={bookingView} doc={booking} />}
      buttons={<BookingButtons key={booking.id} booking={booking} />}
      onPress={() => go.navigate('Booking', { bookingId: booking.id })}
    />
  );
}
