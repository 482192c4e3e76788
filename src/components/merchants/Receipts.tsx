import type { ReactNode } from 'react';
import { yuan } from '../../../domain/core/figures';
import { MINUTE, startOfDay } from '../../../domain/core/time';
import type { Booking } from '../../../domain/merchants/booking';
import type { Offer } from '../../../domain/merchants/offer';
import { hasRunOut, QUOTE_ITEMS, quoteTotal, type Quote } from '../../../domain/merchants/quote';
import { chargesFor, daysOf, type Charges, type Period } from '../../../domain/merchants/schedule';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { showTime } from '../../utils/dates';
import { Card, Column, FactLines, Inline, Pill, Txt, type Fact } from '../ui';

/** What a booking costs, and how it is paid. */
export function ChargesCard({
  kind,
  charges: { total, discount, deposit },
  lead = [],
}: {
  kind: Booking['kind'];
  charges: Charges;
  lead?: readonly Fact[];
}): ReactNode {
  const { t } = useLocale();
  const facts = [...lead];
  if (total !== null && discount > 0)
    facts.push(
      { label: t('bookings.listPrice'), value: yuan(total + discount) },
      { label: t('bookings.discount'), value: `−${yuan(discount)}`, ink: 'good' },
    );
  if (total !== null) facts.push({ label: t('bookings.total'), value: yuan(total), ink: 'accent' });
  if (deposit !== null) facts.push({ label: t('bookings.deposit'), value: yuan(deposit) });
  return (
    <Card>
      <FactLines facts={facts} />
      <Txt kind="caption" ink="dim">
        {t(`bookings.payment.${kind}`)}
      </Txt>
    </Card>
  );
}

export function OfferCharges({ offer, period }: { offer: Offer; period: Period }): ReactNode {
  const { t } = useLocale();
  const rate = [
    { label: t('bookings.dayRate'), value: yuan(offer.price) },
    { label: t('bookings.length'), value: t('bookings.days', { count: daysOf(period).length }) },
  ];
  return (
    <ChargesCard
      kind={offer.kind}
      charges={chargesFor(offer, period)}
      lead={offer.vehicle ? rate : []}
    />
  );
}

export function QuoteCard({ quote }: { quote: Quote }): ReactNode {
  const { t } = useLocale();
  const runOut = hasRunOut(quote, useNow(MINUTE));
  return (
    <Card>
      <Column>
        <Txt kind="eyebrow" ink="accent">
          {t('enquiries.total')}
        </Txt>
        <Inline spread wrap>
          <Txt kind="total">{yuan(quoteTotal(quote))}</Txt>
          {runOut && <Pill tone="bad" label={t('enquiries.runOut')} />}
        </Inline>
      </Column>
      <FactLines
        facts={[
          ...QUOTE_ITEMS.map(item => ({
            label: t(`enquiries.items.${item}`),
            value: yuan(quote[item]),
          })),
          {
            label: t('enquiries.validUntil'),
            value: showTime(startOfDay(quote.validUntil), 'date'),
          },
        ]}
      />
      {!!quote.remarks && (
        <Txt selectable ink="soft">
          {quote.remarks}
        </Txt>
      )}
    </Card>
  );
}

export function RiderNote({ note }: { note: string }): ReactNode {
  const { t } = useLocale();
  return (
    note !== '' && (
      <Card gap="xs">
        <Txt kind="tag" ink="soft">
          {t('bookings.riderNote')}
        </Txt>
        <Txt selectable>{note}</Txt>
      </Card>
    )
  );
}
