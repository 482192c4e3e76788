import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { MINUTE } from '../../../domain/core/time';
import type { Merchant } from '../../../domain/merchants/merchant';
import type { Offer } from '../../../domain/merchants/offer';
import type { Period } from '../../../domain/merchants/schedule';
import { ContactFields } from '../../components/merchants/ContactFields';
import { OfferCharges } from '../../components/merchants/Receipts';
import { MERCHANT_ICONS } from '../../components/merchants/views';
import { WhenFields } from '../../components/merchants/WhenFields';
import { LoadedScreen, Row, RowGroup, Screen, SubmitButton } from '../../components/ui';
import { both } from '../../hooks/data/useLoad';
import { useMerchant, useOffer } from '../../hooks/merchants/useDirectory';
import { useBookingForm } from '../../hooks/merchants/useRequests';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../types/routes';

function BookingForm({
  merchant,
  offer,
  wished,
}: {
  merchant: Merchant;
  offer: Offer;
  wished: Partial<Period>;
}): ReactNode {
  const { t, language } = useLocale();
  const now = useNow(MINUTE);
  const form = useBookingForm(merchant, offer, wished, now);
  const [firstDay, lastDay] = useWatch({ control: form.control, name: ['firstDay', 'lastDay'] });
  const period = { firstDay, lastDay };
  return (
    <Screen
      title={t(`bookings.book.${offer.kind}`)}
      subtitle={merchant.name}
      footer={<SubmitButton form={form} label={t('bookings.send')} />}
    >
      <RowGroup>
        <Row
          icon={MERCHANT_ICONS[offer.kind]}
          label={offer.title[language]}
          detail={offer.details}
        />
      </RowGroup>
      <WhenFields form={form} merchant={merchant} period={period} now={now} />
      <OfferCharges offer={offer} period={period} />
      <FormProvider {...form.fields}>
        <ContactFields notePrompt={t(`bookings.prompts.${offer.kind}`)} />
      </FormProvider>
    </Screen>
  );
}

export function BookOfferScreen({ route: { params } }: ScreenProps<'BookOffer'>): ReactNode {
  const source = useOffer(params.offerId);
  return (
    <LoadedScreen
      source={both(source, useMerchant(source.data?.merchantId))}
      skeleton={[64, 160, 120]}
    >
      {([offer, merchant]) => <BookingForm merchant={merchant} offer={offer} wished={params} />}
    </LoadedScreen>
  );
}
