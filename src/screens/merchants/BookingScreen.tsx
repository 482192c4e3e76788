import type { ReactNode } from 'react';
import type { Booking } from '../../../domain/merchants/booking';
import { isOver } from '../../../domain/merchants/dealing';
import { BookingButtons } from '../../components/merchants/DealingCards';
import { Counterpart, Whereto } from '../../components/merchants/Reach';
import { ChargesCard, RiderNote } from '../../components/merchants/Receipts';
import { bookingView } from '../../components/merchants/views';
import { NextStep } from '../../components/steps/NextStep';
import { Timeline } from '../../components/steps/Timeline';
import { Card, LoadedScreen, Screen, Section } from '../../components/ui';
import { useOwner } from '../../hooks/accounts/useSession';
import { useBooking } from '../../hooks/merchants/useDealings';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';
import { showTime } from '../../utils/dates';
import { bookingTime } from '../../utils/merchantsText';

function BookingPage({ booking }: { booking: Booking }): ReactNode {
  const { t, language } = useLocale();
  const { kind, start, end, pickup } = booking;
  const shown = { view: bookingView, doc: booking };
  const deciding = useOwner() === booking.merchantUserId && !isOver(booking);
  const times =
    kind === 'rental' && end !== null
      ? [
          { label: t('bookings.firstDay'), value: showTime(start, 'moment') },
          { label: t('bookings.lastDay'), value: showTime(end, 'moment') },
        ]
      : [{ label: t('bookings.time'), value: bookingTime(booking) }];
  return (
    <Screen title={t('bookings.one')} footer={deciding && <BookingButtons booking={booking} />}>
      <NextStep {...shown} />
      <Section title={booking.title[language]}>
        <ChargesCard kind={kind} charges={booking} lead={times} />
        <RiderNote note={booking.note} />
        <Counterpart collection="bookings" dealing={booking} />
      </Section>
      {pickup && (
        <Section title={t('bookings.tow.pickup')}>
          <Whereto place={pickup} name={t('bookings.tow.pickup')} />
        </Section>
      )}
      <Section title={t('steps.timeline')}>
        <Card>
          <Timeline {...shown} />
        </Card>
      </Section>
      {!deciding && <BookingButtons booking={booking} />}
    </Screen>
  );
}

export function BookingScreen({ route }: ScreenProps<'Booking'>): ReactNode {
  return (
    <LoadedScreen source={useBooking(route.params.bookingId)} skeleton={[130, 160, 120]}>
      {booking => <BookingPage booking={booking} />}
    </LoadedScreen>
  );
}
