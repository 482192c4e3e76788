import { useMemo } from 'react';
import { MAX_BLOCKED } from '../../../domain/community/blocks';
import { complaintSchema, type Target } from '../../../domain/community/report';
import { Refusal } from '../../../domain/core/errors';
import { MINUTE } from '../../../domain/core/time';
import { readBlockedIds, sendReport, setBlocked } from '../../services/community/safety';
import { showToast } from '../../stores/overlays';
import { useHasAccess, useOwner } from '../accounts/useSession';
import { atHand, useLoad, type Loadable } from '../data/useLoad';
import { useOptimistic } from '../data/useOptimistic';
import type { Paged } from '../data/usePages';
import { useSubmitForm, type FormOf } from '../forms/useSubmitForm';
import { useLocale } from '../useLocale';

const BLOCKS = { key: ['blocks'] };
const NOBODY: string[] = [];

export function useBlockedIds(): Loadable<string[]> {
  const uid = useOwner();
  const enabled = useHasAccess('rider');
  const ids = useLoad({
    ...BLOCKS,
    enabled,
    staleTime: 10 * MINUTE,
    load: () => readBlockedIds(uid),
  });
  return enabled ? ids : atHand(NOBODY);
}

export function useHasBlocked(uid: string | null | undefined): boolean {
  return useBlockedIds().data?.includes(uid ?? '') ?? false;
}

/** A list without what blocked riders wrote. It waits to know who they are, so nothing of theirs flashes by. */
export function useUnblocked<Item>(source: Paged<Item>, writer: keyof Item): Paged<Item> {
  const { data: known, error } = useBlockedIds();
  const blocked: unknown[] | undefined = known ?? (error ? NOBODY : undefined);
  const data = useMemo(
    () => blocked && source.data?.filter(item => !blocked.includes(item[writer])),
    [blocked, source.data, writer],
  );
  return { ...source, data };
}

export function useBlocking(): (other: string, blocked: boolean) => void {
  const uid = useOwner();
  const change = useOptimistic<string[]>(BLOCKS);
  return (other, blocked) =>
    change(
      ids => [...ids.filter(id => id !== other), ...(blocked ? [other] : [])],
      async () => {
        if (blocked && (await readBlockedIds(uid)).length >= MAX_BLOCKED)
          throw new Refusal('tooManyBlocked', { max: MAX_BLOCKED });
        await setBlocked(uid, other, blocked);
      },
    );
}

export function useReportForm(target: Target, onSent: () => void): FormOf<typeof complaintSchema> {
  const { t } = useLocale();
  const by = { reporterId: useOwner(), verified: useHasAccess('verified') };
  return useSubmitForm({
    schema: complaintSchema,
    initial: { reason: '', note: '' },
    draft: { part: `report/${target.targetType}/${target.targetId}` },
    send: complaint => sendReport(target, complaint, by),
    onDone() {
      showToast(t('safety.reported'));
      onSent();
    },
  });
}
