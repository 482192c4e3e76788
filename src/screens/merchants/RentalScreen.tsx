import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useState, type ReactNode } from 'react';
import { daysOf, rentalPeriod } from '../../../domain/merchants/schedule';
import { PeriodChips } from '../../components/merchants/Chips';
import { OfferRow } from '../../components/merchants/OfferRow';
import { MERCHANT_ICONS } from '../../components/merchants/views';
import { CityChip, IconButton, Inline, PagedList, Screen } from '../../components/ui';
import { chooseCity, useCity } from '../../hooks/accounts/usePreferences';
import { useFreeVehicles, useOpenOffer } from '../../hooks/merchants/useDirectory';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

export function RentalScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const open = useOpenOffer();
  const city = useCity();
  const [period, setPeriod] = useState(() => rentalPeriod({}, Date.now()));
  const firms = {
    label: t('merchants.directories.rental'),
    onPress: () => go.navigate('RentalFirms'),
  };
  return (
    <Screen
      fixed
      title={t('merchants.tiles.rental')}
      subtitle={t('merchants.freeFor', { count: daysOf(period).length })}
      actions={<IconButton icon={MapPinned} {...firms} />}
      toolbar={
        <Inline wrap>
          <CityChip value={city} onChange={chooseCity} />
          <PeriodChips period={period} onChange={setPeriod} />
        </Inline>
      }
    >
      <PagedList
        source={useFreeVehicles(city, period)}
        empty={{
          icon: MERCHANT_ICONS.rental,
          title: t('merchants.noVehicles'),
          text: t('merchants.noVehiclesHint'),
          action: firms,
        }}
        renderItem={offer => (
          <OfferRow offer={offer} period={period} onPress={() => open(offer, period)} />
        )}
      />
    </Screen>
  );
}
