import { useMemo, useState } from 'react';
import { nameIn } from '../../../domain/core/language';
import type { Merchant } from '../../../domain/merchants/merchant';
import type { Offer } from '../../../domain/merchants/offer';
import { daysOf, hasRoom, type Period } from '../../../domain/merchants/schedule';
import {
  readMerchant,
  readMerchantsIn,
  readMerchantsNear,
  readOffer,
  readOffersOf,
  readVehiclesIn,
  type DirectoryFilters,
} from '../../services/merchants/directory';
import { queryClient } from '../../stores/queries';
import { dotted } from '../../utils/text';
import { useCity } from '../accounts/usePreferences';
import { useCatalogue } from '../catalogue/useCatalogue';
import { useLoad, type Loadable } from '../data/useLoad';
import { usePages, type Paged } from '../data/usePages';
import { useWhereAmI, type Whereabouts } from '../places/useWhereAmI';
import { useGo } from '../useGo';
import { useLocale } from '../useLocale';

/** Where a directory looks: around the rider, or in a city if they chose one or cannot be located. */
export interface Vicinity {
  where: Whereabouts;
  /** Null while it looks around the rider. */
  city: string | null;
  choose: (city: string | null) => void;
}

export function useVicinity(): Vicinity {
  const where = useWhereAmI();
  const browsing = useCity();
  const [chosen, choose] = useState<string | null>(null);
  return { where, city: chosen ?? (where.problem ? browsing : null), choose };
}

export function useDirectory(
  { where: { position }, city }: Vicinity,
  filters: DirectoryFilters,
): Paged<Merchant> {
  const centre = city === null ? position : null;
  return usePages({
    key: ['merchants', 'directory', filters, city, centre?.lat.toFixed(3), centre?.lng.toFixed(3)],
    enabled: city !== null || centre !== null,
    load: after =>
      centre
        ? readMerchantsNear(centre, filters, after)
        : readMerchantsIn(city ?? '', filters, after),
  });
}

const merchantKey = (id: string | undefined): unknown[] => ['merchants', 'one', id];
const offerKey = (id: string): unknown[] => ['merchants', 'offer', id];

export function useMerchant(id: string | undefined): Loadable<Merchant> {
  return useLoad({
    key: merchantKey(id),
    shared: true,
    staleTime: 0,
    enabled: !!id,
    load: () => readMerchant(id ?? ''),
  });
}

export function useOpenMerchant(): (merchant: Merchant) => void {
  const go = useGo();
  return merchant => {
    queryClient.setQueryData(merchantKey(merchant.id), merchant);
    go.push('Merchant', { merchantId: merchant.id });
  };
}

export function useOffer(id: string): Loadable<Offer> {
  return useLoad({ key: offerKey(id), shared: true, staleTime: 0, load: () => readOffer(id) });
}

/** A vehicle has a page of its own. A service or a course goes straight to its form. */
export function useOpenOffer(): (offer: Offer, period?: Period) => void {
  const go = useGo();
  return (offer, period) => {
    queryClient.setQueryData(offerKey(offer.id), offer);
    go.push(offer.vehicle ? 'Vehicle' : 'BookOffer', { offerId: offer.id, ...period });
  };
}

export function useOffersOf(merchantId: string): Loadable<Offer[]> {
  return useLoad({
    key: ['merchants', 'offers', merchantId],
    shared: true,
    load: () => readOffersOf(merchantId),
  });
}

/** Each vehicle carries its booked days, so changing the dates reads nothing. */
export function useFreeVehicles(city: string, period: Period): Paged<Offer> {
  const vehicles = usePages({
    key: ['merchants', 'vehicles', city],
    shared: true,
    load: after => readVehiclesIn(city, after),
  });
  const days = daysOf(period);
  return { ...vehicles, data: vehicles.data?.filter(({ taken }) => hasRoom(taken, days)) };
}

/** Every brand as an option, in alphabetical or pinyin order. */
export function useBrandOptions(): { value: string; label: string }[] {
  const { language } = useLocale();
  const brands = useCatalogue().data?.brands;
  return useMemo(() => {
    const collator = new Intl.Collator(language);
    return (brands ?? [])
      .map(brand => ({ value: brand.id, label: nameIn(language, brand) }))
      .sort((a, b) => collator.compare(a.label, b.label));
  }, [brands, language]);
}

export function useBrandNames(ids: readonly string[]): string {
  const { language } = useLocale();
  const brands = useCatalogue().data?.brands ?? [];
  return dotted(
    ...brands.filter(({ id }) => ids.includes(id)).map(brand => nameIn(language, brand)),
  );
}
