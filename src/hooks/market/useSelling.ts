import { pick } from 'es-toolkit/object/pick';
import { useMemo } from 'react';
import { yuan } from '../../../domain/core/figures';
import { HOUR } from '../../../domain/core/time';
import { because } from '../../../domain/input/fields';
import type { Listing } from '../../../domain/market/listing';
import {
  datedContentSchema,
  listingContentSchema,
  priceCutSchema,
} from '../../../domain/market/selling';
import { readOwnListings, sendListing, sendPriceCut } from '../../services/market/selling';
import { useCity } from '../accounts/usePreferences';
import { useOwner } from '../accounts/useSession';
import { atHand, type Loadable } from '../data/useLoad';
import { usePages, type Paged } from '../data/usePages';
import { useSubmitForm, type FormOf } from '../forms/useSubmitForm';
import { useFinish } from '../useFinish';
import { useGo } from '../useGo';
import { useLocale } from '../useLocale';
import { useNow } from '../useNow';
import { useListing } from './useBrowsing';

const BLANK = {
  photoUrls: [],
  modelId: '',
  year: '',
  registeredMonth: '',
  km: '',
  price: '',
  transfers: '',
  emission: '',
  faults: '',
  description: '',
};

export function useOwnListings(): Paged<Listing> {
  const uid = useOwner();
  return usePages({ key: ['listings', 'own'], load: after => readOwnListings(uid, after) });
}

/** Gives null for a listing that is yet to be written. */
export function useListingToEdit(id: string | undefined): Loadable<Listing | null> {
  const listing = useListing(id ?? '', !!id);
  return id ? listing : atHand(null);
}

export type SellForm = FormOf<typeof listingContentSchema>;

export function useSellForm(listing: Listing | null): SellForm {
  const { t, language } = useLocale();
  const go = useGo();
  const city = useCity();
  const now = useNow(HOUR);
  const finishEdit = useFinish(t('common.saved'));
  return useSubmitForm({
    schema: useMemo(() => datedContentSchema(now), [now]),
    initial: listing ? pick(listing, listingContentSchema.keyof().options) : { ...BLANK, city },
    draft: {
      title: listing
        ? t('market.sell.editDraft', { title: listing.title[language] })
        : t('market.sell.title'),
    },
    async send(content, requestId) {
      await sendListing(listing?.id ?? requestId, content);
      return requestId;
    },
    refresh: [['listings']],
    onDone: listingId => (listing ? finishEdit() : go.replace('Listing', { listingId })),
  });
}

export function usePriceCutForm(
  { id, price: asked }: Listing,
  onDone: () => void,
): FormOf<typeof priceCutSchema> {
  return useSubmitForm({
    schema: priceCutSchema.refine(
      ({ price }) => price <= asked,
      because('priceNotLower', { price: yuan(asked) }, 'price'),
    ),
    initial: { price: '' },
    draft: { part: `${id}/cutPrice` },
    send: ({ price }) => sendPriceCut(id, price),
    refresh: [['listings']],
    onDone,
  });
}
