import { omit } from 'es-toolkit/object/omit';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { randomUUID } from 'expo-crypto';
import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { RouteContext } from '../../context/route';
import { draftsStore, dropDraft, saveDraft } from '../../stores/drafts';
import { useOwner } from '../accounts/useSession';
import { schemaResolver } from './schemaResolver';

export interface FieldsOptions<Typed extends FieldValues, Values> {
  schema: z.ZodType<Values, Typed>;
  initial: NoInfer<Typed>;
  /** Stores the values on the device, under the screen's path, until the form is submitted. */
  draft?: {
    /** Lists the draft on the Drafts screen. */
    title?: string;
    /** Distinguishes forms on one screen. A sheet has no path, so there it must include the document id. */
    part?: string;
    /** Fields that are never stored, such as passwords, codes and card numbers. */
    excludedFields?: NoInfer<keyof Typed>[];
  };
}

export interface Fields<Typed extends FieldValues, Values> {
  fields: UseFormReturn<Typed, unknown, Values>;
  requestId: string;
  /** Stores the current values and `requestId`, even if no field has changed. */
  storeDraft: () => void;
  /** Deletes the draft, and generates a new `requestId`. */
  clearDraft: () => void;
}

export function useFields<Typed extends FieldValues, Values>({
  schema,
  initial,
  draft,
}: FieldsOptions<Typed, Values>): Fields<Typed, Values> {
  const owner = useOwner();
  const key = use(RouteContext).path + (draft?.part ? `#${draft.part}` : '');
  const [storedDraft] = useState(() => draft && draftsStore(owner).getState().drafts[key]);
  const [requestId, setRequestId] = useState(() => storedDraft?.requestId ?? randomUUID());

  const fields = useForm<Typed, unknown, Values>({
    mode: 'onChange',
    resolver: schemaResolver(schema),
    defaultValues: { ...initial, ...storedDraft?.values } as DefaultValues<Typed>,
  });

  // `initial` can come from the cache. Until a field is edited, newer values replace it.
  const isEdited = useRef(!!storedDraft);
  const applyInitialValues = useEffectEvent(() => {
    if (!isEdited.current && !isEqual(fields.getValues(), initial)) fields.reset(initial);
  });
  const initialText = JSON.stringify(initial);
  useEffect(() => applyInitialValues(), [initialText]);

  const storeDraft = (): void => {
    if (!draft) return;
    const values = omit(fields.getValues(), draft.excludedFields ?? []);
    saveDraft(owner, key, { values, requestId, title: draft.title });
  };

  const handleEdit = useEffectEvent((values: Typed) => {
    isEdited.current = true;
    if (draft && isEqual(values, initial)) dropDraft(owner, key);
    else storeDraft();
  });
  useEffect(
    () =>
      fields.subscribe({
        formState: { values: true },
        callback: ({ values, name }) => name && handleEdit(values),
      }),
    [fields],
  );

  return {
    fields,
    requestId,
    storeDraft,
    clearDraft() {
      if (draft) dropDraft(owner, key);
      setRequestId(randomUUID());
    },
  };
}
