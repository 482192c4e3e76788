import {
  groupContentSchema,
  MAX_JOINED,
  type Circle,
  type Membership,
} from '../../../domain/community/circle';
import { MINUTE } from '../../../domain/core/time';
import {
  circleFeed,
  readCircle,
  readCircles,
  readCirclesById,
  readJoinedIds,
  readMembers,
  readModelCircle,
  searchCircles,
  sendGroup,
  sendGroupClosure,
  setMembership,
  startModelCircle,
  type CircleFilter,
} from '../../services/community/circles';
import { showToast } from '../../stores/overlays';
import { queryClient, reloadQueries } from '../../stores/queries';
import { useCity } from '../accounts/usePreferences';
import { useAsRider, useHasAccess, useOwner } from '../accounts/useSession';
import { useAction, type Action } from '../data/useAction';
import { useLive } from '../data/useLive';
import { atHand, useLoad, type Loadable } from '../data/useLoad';
import { useOptimistic } from '../data/useOptimistic';
import { usePages, type Paged } from '../data/usePages';
import { useSearch } from '../data/useSearch';
import { useSubmitForm, type FormOf } from '../forms/useSubmitForm';
import { useFinish } from '../useFinish';
import { useGo } from '../useGo';
import { useLocale } from '../useLocale';

const JOINED = { key: ['joinedCircles'] };
const SELDOM = 10 * MINUTE;

export function useCircles(filter: CircleFilter): Paged<Circle> {
  return usePages({
    key: ['circles', 'all', filter],
    shared: true,
    load: after => readCircles(filter, after),
  });
}

export function useCircleHits(query: string): Loadable<Circle[]> {
  return useSearch('circles', query, searchCircles);
}

export function useGroupHits(query: string): Loadable<Circle[]> {
  return useSearch('groups', query, keys => searchCircles(keys, ['group']));
}

export function useCircle(id: string): Loadable<Circle> {
  return useLive({ key: ['circle', id], shared: true, feed: circleFeed(id) });
}

/** For naming a circle, which any number of posts do for one read. Gives null without an id. */
export function useKnownCircle(id: string | null | undefined): Loadable<Circle | null> {
  const circle = useLoad({
    key: ['circle', id],
    shared: true,
    enabled: !!id,
    staleTime: SELDOM,
    load: () => readCircle(id ?? ''),
  });
  return id ? circle : atHand(null);
}

/** Opens a circle's page, which paints at once from the row. */
export function useOpenCircle(): (circle: Circle) => void {
  const go = useGo();
  return circle => {
    queryClient.setQueryData<Circle>(['circle', circle.id], known => known ?? circle);
    go.push('Circle', { circleId: circle.id });
  };
}

export function useModelCircle(modelId: string): Loadable<Circle | null> {
  return useLoad({
    key: ['circles', 'ofModel', modelId],
    shared: true,
    load: () => readModelCircle(modelId),
  });
}

export function useStartModelCircle(): Action<string> {
  const go = useGo();
  return useAction({
    run: startModelCircle,
    refresh: [['circles']],
    onDone: circleId => go.push('Circle', { circleId }),
  });
}

/** Latest first. */
export function useJoinedIds(): Loadable<string[]> {
  const uid = useOwner();
  const enabled = useHasAccess('rider');
  const ids = useLoad({ ...JOINED, enabled, staleTime: SELDOM, load: () => readJoinedIds(uid) });
  return enabled ? ids : atHand([]);
}

export function useJoinedCircles(): Circle[] {
  const ids = useJoinedIds().data ?? [];
  return useLoad({ key: ['circles', 'joined', ids], load: () => readCirclesById(ids) }).data ?? [];
}

export function useMembership(circleId: string): { joined: boolean; toggle: () => void } {
  const { t } = useLocale();
  const asRider = useAsRider();
  const change = useOptimistic<string[]>(JOINED);
  const ids = useJoinedIds().data ?? [];
  const joined = ids.includes(circleId);

  const show = (current: string[]): string[] => [
    ...(joined ? [] : [circleId]),
    ...current.filter(id => id !== circleId),
  ];
  const save = async (uid: string): Promise<void> => {
    await setMembership(circleId, uid, !joined);
    void reloadQueries(['members', circleId]);
  };
  return {
    joined,
    toggle() {
      if (joined || ids.length < MAX_JOINED) asRider(uid => change(show, () => save(uid)));
      else showToast(t('errors.tooManyCircles', { max: MAX_JOINED }), 'bad');
    },
  };
}

export function useMembers(circleId: string): Paged<Membership> {
  return usePages({
    key: ['members', circleId],
    shared: true,
    load: after => readMembers(circleId, after),
  });
}

export function useGroupForm(group: Circle | null): FormOf<typeof groupContentSchema> {
  const { t } = useLocale();
  const go = useGo();
  const city = useCity();
  const finish = useFinish(t('common.saved'));
  return useSubmitForm({
    schema: groupContentSchema,
    initial: { name: group?.name ?? '', city: group?.city ?? city, about: group?.about.zh ?? '' },
    draft: { title: t(group ? 'community.groups.edit' : 'community.groups.start') },
    send: (content, requestId) => sendGroup(group?.id ?? requestId, content),
    refresh: [['circles'], ['groups'], JOINED.key],
    onDone: circleId => (group ? finish() : go.replace('Circle', { circleId })),
  });
}

export function useCloseGroup(): Action<string> {
  const { t } = useLocale();
  return useAction({
    run: sendGroupClosure,
    refresh: [['circles'], ['groups']],
    onDone: useFinish(t('community.groups.closed')),
  });
}
