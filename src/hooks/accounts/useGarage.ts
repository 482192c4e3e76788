import { bikeContentSchema, type Bike } from '../../../domain/accounts/belongings';
import { readBike, readBikes, removeBike, saveBike } from '../../services/accounts/belongings';
import { useAction, type Action } from '../data/useAction';
import { atHand, useLoad, type Loadable } from '../data/useLoad';
import { usePages, type Paged } from '../data/usePages';
import { useSubmitForm, type FormOf } from '../forms/useSubmitForm';
import { useFinish } from '../useFinish';
import { useLocale } from '../useLocale';
import { useOwner } from './useSession';

export function useBikes(uid: string): Paged<Bike> {
  return usePages({ key: ['bikes', 'of', uid], load: after => readBikes(uid, after) });
}

/** Gives null for a bike that is yet to be added. */
export function useBike(bikeId: string | undefined): Loadable<Bike | null> {
  const bike = useLoad({
    key: ['bikes', bikeId],
    enabled: !!bikeId,
    load: () => readBike(bikeId ?? ''),
  });
  return bikeId ? bike : atHand(null);
}

export function useBikeForm(bike: Bike | null): FormOf<typeof bikeContentSchema> {
  const { t } = useLocale();
  const uid = useOwner();
  return useSubmitForm({
    schema: bikeContentSchema,
    initial: {
      modelId: bike?.modelId ?? '',
      nickname: bike?.nickname ?? '',
      year: bike?.year ?? '',
      km: bike?.km ?? '',
    },
    draft: { title: t(bike ? 'accounts.garage.edit' : 'accounts.garage.add') },
    send: (content, requestId) => saveBike(bike?.id ?? requestId, uid, content),
    refresh: [['bikes']],
    onDone: useFinish(t('common.saved')),
  });
}

export function useRemoveBike(): Action<string> {
  const { t } = useLocale();
  return useAction({
    run: removeBike,
    refresh: [['bikes', 'of']],
    onDone: useFinish(t('accounts.garage.removed')),
  });
}
