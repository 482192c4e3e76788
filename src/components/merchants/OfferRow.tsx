import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { yuan } from '../../../domain/core/figures';
import { discountOf, type Offer } from '../../../domain/merchants/offer';
import { chargesFor, type Period } from '../../../domain/merchants/schedule';
import { colors } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { PictureRow } from '../media/PictureRow';
import { Card, Column, Inline, Pill, Tap, Txt } from '../ui';

export interface OfferRowProps {
  offer: Offer;
  /** With it, a vehicle also shows its total. */
  period?: Period;
  onPress: () => void;
}

export function OfferRow({ offer, period, onPress }: OfferRowProps): ReactNode {
  const { t, language } = useLocale();
  const discount = discountOf(offer);
  if (offer.vehicle)
    return (
      <PictureRow
        photoUrl={offer.coverUrl}
        title={offer.title[language]}
        facts={[
          period ? offer.merchantName : offer.details,
          t(`catalogue.licences.${offer.vehicle.licence}`),
        ]}
        price={t('merchants.perDay', { price: yuan(offer.price) })}
        aside={
          period && (
            <Txt kind="caption" ink="soft">
              {t('merchants.inAll', { total: yuan(chargesFor(offer, period).total) })}
            </Txt>
          )
        }
        onPress={onPress}
      />
    );
  return (
    <Tap onPress={onPress}>
      <Card>
        <Inline>
          <Column fill gap="xs">
            <Txt kind="name">{offer.title[language]}</Txt>
            {!!offer.details && (
              <Txt kind="caption" ink="soft">
                {offer.details}
              </Txt>
            )}
            <Inline wrap>
              <Txt kind="price">{yuan(offer.price)}</Txt>
              {discount > 0 && (
                <Pill tone="good" label={t('merchants.saving', { amount: yuan(discount) })} />
              )}
            </Inline>
            {discount > 0 && (
              <Txt
                kind="caption"
                ink="soft"
              >{`${t('bookings.listPrice')} ${yuan(offer.price + discount)}`}</Txt>
            )}
          </Column>
          <ChevronRight size={18} color={colors.dim} />
        </Inline>
      </Card>
    </Tap>
  );
}
