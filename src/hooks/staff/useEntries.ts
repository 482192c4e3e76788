import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import type { EntryKind, EntrySummary, OpenedEntry } from '../../../domain/staff/editing';
import {
  readEntries,
  readEntry,
  sendEntry,
  setArchived,
  type EntryFilter,
} from '../../services/staff/entries';
import { useAction, type Action } from '../data/useAction';
import { atHand, useLoad, type Loadable } from '../data/useLoad';
import { usePages, type Paged } from '../data/usePages';
import { useSubmitForm, type SubmitForm } from '../forms/useSubmitForm';
import { useFinish } from '../useFinish';
import { useLocale } from '../useLocale';

/** An entry can show on any screen. */
const EVERYTHING = [[]];

export function useEntries(filter: EntryFilter): Paged<EntrySummary> {
  return usePages({ key: ['entries', filter], load: after => readEntries(filter, after) });
}

/** An entry to edit or, without an id, a blank one. */
export function useEntry(
  kind: EntryKind,
  id: string | undefined,
  blank: FieldValues,
): Loadable<OpenedEntry> {
  const entry = useLoad({
    key: ['entry', kind, id],
    enabled: !!id,
    staleTime: 0,
    load: () => readEntry(kind, id ?? ''),
  });
  return id ? entry : atHand({ content: blank, archived: false, editId: null });
}

export type EntryForm = SubmitForm<FieldValues, unknown>;

export function useEntryForm(
  kind: EntryKind,
  id: string | undefined,
  schema: z.ZodType<unknown, FieldValues>,
  { content, editId }: OpenedEntry,
): EntryForm {
  const { t } = useLocale();
  const form: EntryForm = useSubmitForm({
    schema,
    // The draft remembers which edit it began from, so an old one cannot undo a colleague's work unseen.
    initial: { ...content, basedOn: editId },
    draft: { title: t(`staff.kinds.${kind}`) },
    send: (typed, requestId) =>
      sendEntry({
        kind,
        id: id ?? requestId,
        content: typed,
        editId: requestId,
        basedOn: form.fields.getValues('basedOn') as string | null,
      }),
    refresh: EVERYTHING,
    onDone: useFinish(t('common.saved')),
  });
  return form;
}

export function useArchiving(kind: EntryKind, id: string): Action<boolean> {
  const { t } = useLocale();
  return useAction({
    run: (archived: boolean) => setArchived(kind, id, archived),
    refresh: EVERYTHING,
    onDone: useFinish(t('common.saved')),
  });
}
