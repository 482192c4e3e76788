import { useMemo } from 'react';
import {
  plausiblePriceSchema,
  priceWindow,
  type PricePaid,
  type pricePaidSchema,
} from '../../../domain/catalogue/ownerPrices';
import { modelTitle } from '../../../domain/catalogue/published';
import { reviewContentSchema, type Review } from '../../../domain/catalogue/review';
import { usePlatform } from '../../context/platform';
import type { Authored } from '../../services/accounts/profiles';
import {
  readOwnPrice,
  readOwnReview,
  readReviews,
  removeReview,
  saveReview,
  sendPrice,
} from '../../services/catalogue/owners';
import { showToast } from '../../stores/overlays';
import { releaseUploads } from '../../stores/uploads';
import { useCity } from '../accounts/usePreferences';
import { useHasAccess, useOwner } from '../accounts/useSession';
import { useUnblocked } from '../community/useSafety';
import { useAction, type Action } from '../data/useAction';
import { useLoad, type Loadable } from '../data/useLoad';
import { usePages, type Paged } from '../data/usePages';
import { useSubmitForm, type FormOf } from '../forms/useSubmitForm';
import { useFinish } from '../useFinish';
import { useLocale } from '../useLocale';
import type { ModelOutline } from './useModel';

export function useReviews(modelId: string, pageSize?: number): Paged<Authored<Review>> {
  const reviews = usePages({
    key: ['reviews', modelId, pageSize],
    load: after => readReviews(modelId, after, pageSize),
  });
  return useUnblocked(reviews, 'userId');
}

export function useOwnReview(modelId: string): Loadable<Review | null> {
  const uid = useOwner();
  return useLoad({
    key: ['reviews', modelId, 'own'],
    enabled: useHasAccess('rider'),
    load: () => readOwnReview(modelId, uid),
  });
}

export function useReviewForm(
  model: ModelOutline,
  existing: Review | null,
): FormOf<typeof reviewContentSchema> {
  const { t, language } = useLocale();
  const uid = useOwner();
  return useSubmitForm({
    schema: reviewContentSchema,
    initial: {
      rating: existing?.rating ?? 0,
      text: existing?.text ?? '',
      photoUrls: existing?.photoUrls ?? [],
    },
    draft: { title: t('catalogue.reviews.draft', { model: modelTitle(language, model) }) },
    send: content => saveReview(model.id, uid, content),
    refresh: [['reviews', model.id]],
    onDone: useFinish(t('catalogue.reviews.published')),
  });
}

export function useRemoveReview({ modelId, userId, photoUrls }: Review): Action {
  const { t } = useLocale();
  const { media } = usePlatform();
  return useAction({
    async run() {
      await removeReview(modelId, userId);
      releaseUploads(media, photoUrls);
      showToast(t('catalogue.reviews.deleted'));
    },
    refresh: [['reviews', modelId]],
  });
}

export function useOwnPrice(modelId: string): Loadable<PricePaid | null> {
  const uid = useOwner();
  return useLoad({ key: ['ownPrice', modelId], load: () => readOwnPrice(modelId, uid) });
}

export function usePriceForm(model: ModelOutline, now: number): FormOf<typeof pricePaidSchema> {
  const { t, language } = useLocale();
  return useSubmitForm({
    schema: useMemo(
      () => plausiblePriceSchema(model.suggestedPrice, now),
      [model.suggestedPrice, now],
    ),
    initial: { barePrice: '', onRoadPrice: '', city: useCity(), date: priceWindow(now).last },
    draft: { title: t('catalogue.prices.draft', { model: modelTitle(language, model) }) },
    send: paid => sendPrice(model.id, paid),
    refresh: [['ownPrice', model.id]],
    onDone: useFinish(t('catalogue.prices.thanks')),
  });
}
