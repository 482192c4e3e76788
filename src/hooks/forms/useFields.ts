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
  /**
   * Keeps what is typed, under the screen's path, until it is sent. With a `title` it is listed in
   * Drafts. A `part` tells apart the forms of one screen. Never set it for passwords or codes.
   */
  draft?: { title?: string; part?: string };
}

export interface Fields<Typed extends FieldValues, Values> {
  fields: UseFormReturn<Typed, unknown, Values>;
  requestId: string;
  /** Drops the draft, and makes a new request id for whatever is typed next. */
  finish: () => void;
}

export function useFields<Typed extends FieldValues, Values>({
  schema,
  initial,
  draft,
}: FieldsOptions<Typed, Values>): Fields<Typed, Values> {
  const owner = useOwner();
  const key = use(RouteContext).path + (draft?.part ? `#${draft.part}` : '');
  const [kept] = useState(() => draft && draftsStore(owner).getState().drafts[key]);
  const [requestId, setRequestId] = useState(() => kept?.requestId ?? randomUUID());

  const fields = useForm<Typed, unknown, Values>({
    mode: 'onChange',
    resolver: schemaResolver(schema),
    defaultValues: { ...initial, ...kept?.values } as DefaultValues<Typed>,
  });

  // A form can open on cached values. Until something is typed, it follows the fresher ones.
  const touched = useRef(!!kept);
  const follow = useEffectEvent(
    () => !touched.current && !isEqual(fields.getValues(), initial) && fields.reset(initial),
  );
  const initialText = JSON.stringify(initial);
  useEffect(() => void follow(), [initialText]);

  const keep = useEffectEvent((values: Typed) => {
    touched.current = true;
    if (!draft) return;
    if (isEqual(values, initial)) dropDraft(owner, key);
    else saveDraft(owner, key, { values, requestId, title: draft.title });
  });
  useEffect(
    () =>
      fields.subscribe({
        formState: { values: true },
        callback: ({ values, name }) => name && keep(values),
      }),
    [fields],
  );

  return {
    fields,
    requestId,
    finish() {
      if (draft) dropDraft(owner, key);
      setRequestId(randomUUID());
    },
  };
}
