import type { ReactNode } from 'react';
import type { Merchant } from '../../../domain/merchants/merchant';
import { useBrandOptions, useOffersOf, useOpenOffer } from '../../hooks/merchants/useDirectory';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Chip, Column, Inline, Loaded, Note, Section, ShowMore } from '../ui';
import { OfferRow } from './OfferRow';

function CarriedBrands({ dealer }: { dealer: Merchant }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const brands = useBrandOptions().filter(({ value }) => dealer.brandIds.includes(value));
  if (dealer.brandIds.length === 0) return <Note text={t('merchants.nothingOffered')} />;
  return (
    <Inline wrap>
      {brands.map(({ value, label }) => (
        <Chip key={value} label={label} onPress={() => go.push('Brand', { brandId: value })} />
      ))}
    </Inline>
  );
}

function Bookable({ merchant }: { merchant: Merchant }): ReactNode {
  const { t } = useLocale();
  const open = useOpenOffer();
  return (
    <Loaded source={useOffersOf(merchant.id)} skeleton={[96, 96]}>
      {offers =>
        offers.length === 0 ? (
          <Note text={t('merchants.nothingOffered')} />
        ) : (
          <ShowMore items={offers} step={6}>
            {shown => (
              <Column gap="row">
                {shown.map(offer => (
                  <OfferRow key={offer.id} offer={offer} onPress={() => open(offer)} />
                ))}
              </Column>
            )}
          </ShowMore>
        )
      }
    </Loaded>
  );
}

/** A dealer's brands, or what can be booked with any other kind. */
export function Offerings({ merchant }: { merchant: Merchant }): ReactNode {
  const { t } = useLocale();
  const dealing = merchant.kind === 'dealer';
  return (
    <Section
      eyebrow={dealing ? undefined : t('merchants.chooseToBook')}
      title={t(`merchants.offers.${merchant.kind}`)}
    >
      {dealing ? <CarriedBrands dealer={merchant} /> : <Bookable merchant={merchant} />}
    </Section>
  );
}
