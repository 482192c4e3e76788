import type { ReactNode } from 'react';
import type { Merchant } from '../../../domain/merchants/merchant';
import { haversineKm } from '../../../domain/places/geo';
import { useOpenMerchant, type Vicinity } from '../../hooks/merchants/useDirectory';
import { useLocale } from '../../hooks/useLocale';
import { PlaceMap } from '../places/PlaceMap';

/** The list may run on to other cities, which would shrink this one to a dot. */
const IN_VIEW_KM = 60;

export function DirectoryMap({
  merchants,
  vicinity: { where, city },
}: {
  merchants: readonly Merchant[];
  vicinity: Vicinity;
}): ReactNode {
  const { t } = useLocale();
  const open = useOpenMerchant();
  const [first] = merchants;
  if (!first) return null;
  const close = merchants.filter(merchant => haversineKm(first, merchant) <= IN_VIEW_KM);
  return (
    <PlaceMap
      label={t('merchants.map')}
      height={220}
      me={where.position}
      fit={city === null && where.position ? [...close, where.position] : merchants}
      pins={merchants.map(({ id, lat, lng, name }, index) => ({
        id,
        lat,
        lng,
        label: name,
        mark: String(index + 1),
      }))}
      onSelect={id => open(merchants.find(merchant => merchant.id === id) ?? first)}
    />
  );
}
