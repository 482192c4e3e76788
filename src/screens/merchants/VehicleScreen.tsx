import IdCard from 'lucide-react-native/icons/id-card';
import { useState, type ReactNode } from 'react';
import { yuan } from '../../../domain/core/figures';
import { MINUTE } from '../../../domain/core/time';
import { chargesFor, rentalPeriod, rentalProblem } from '../../../domain/merchants/schedule';
import { Gallery } from '../../components/media/Gallery';
import { PeriodChips } from '../../components/merchants/Chips';
import { MerchantLink } from '../../components/merchants/Reach';
import { OfferCharges } from '../../components/merchants/Receipts';
import { Button, Column, Inline, LoadedScreen, Note, Pill, Screen, Txt } from '../../components/ui';
import { useMerchant, useOffer } from '../../hooks/merchants/useDirectory';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../types/routes';
import { errorText } from '../../utils/errorText';

export function VehicleScreen({ route: { params } }: ScreenProps<'Vehicle'>): ReactNode {
  const { t, language } = useLocale();
  const go = useGo();
  const now = useNow(MINUTE);
  const [period, setPeriod] = useState(() => rentalPeriod(params, now));
  const source = useOffer(params.offerId);
  const firm = useMerchant(source.data?.merchantId).data;
  const problem = firm && source.data && rentalProblem(firm, source.data, period, now);
  return (
    <LoadedScreen source={source}>
      {offer => (
        <Screen
          title={t('merchants.tiles.rental')}
          footer={
            <Column gap="sm">
              {problem && <Note tone="caution" text={errorText(problem)} />}
              <Button
                disabled={!!problem}
                label={t('bookings.bookFor', { total: yuan(chargesFor(offer, period).total) })}
                onPress={() => go.navigate('BookOffer', { offerId: offer.id, ...period })}
              />
            </Column>
          }
        >
          {offer.coverUrl !== null && (
            <Gallery urls={[offer.coverUrl, ...offer.photoUrls.slice(1)]} />
          )}
          <Column gap="sm">
            <Txt kind="title" role="heading">
              {offer.title[language]}
            </Txt>
            {offer.vehicle && (
              <Inline>
                <Pill
                  tone="accent"
                  icon={IdCard}
                  label={t(`catalogue.licences.${offer.vehicle.licence}`)}
                />
              </Inline>
            )}
            {!!offer.details && (
              <Txt selectable ink="soft">
                {offer.details}
              </Txt>
            )}
          </Column>
          <Column gap="sm">
            <Inline wrap>
              <PeriodChips period={period} onChange={setPeriod} />
            </Inline>
            <OfferCharges offer={offer} period={period} />
          </Column>
          <MerchantLink of={offer} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
