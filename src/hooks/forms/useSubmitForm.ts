import { difference } from 'es-toolkit/array/difference';
import type { Control, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { mediaUrlsIn } from '../../../domain/media/media';
import { usePlatform } from '../../context/platform';
import { releaseUploads, settleUploads } from '../../stores/uploads';
import { errorText } from '../../utils/errorText';
import { useOwner } from '../accounts/useSession';
import { useAction, type ActionOptions } from '../data/useAction';
import { useLocale } from '../useLocale';
import { useFields, type FieldsOptions } from './useFields';

export interface Submission {
  submit: () => void;
  pending: boolean;
  /** Why the last try did not go through. */
  problem: string | null;
}

export interface SubmitForm<Typed extends FieldValues, Values> extends Submission {
  control: Control<Typed, unknown, Values>;
  fields: UseFormReturn<Typed, unknown, Values>;
  requestId: string;
}

export type FormOf<Schema extends z.ZodType<unknown, FieldValues>> = SubmitForm<
  z.input<Schema>,
  z.output<Schema>
>;

interface Options<Typed extends FieldValues, Values, Result>
  extends
    FieldsOptions<Typed, Values>,
    Pick<ActionOptions<Values, Result>, 'refresh' | 'onDone' | 'worksOffline'> {
  /** `requestId` stays the same across retries and restarts: use it as the id of what is created. */
  send: (values: Values, requestId: string) => Promise<Result>;
}

/** A form that validates, uploads the photos that its values name, and sends. A failure loses nothing. */
export function useSubmitForm<Typed extends FieldValues, Values, Result>(
  options: Options<Typed, Values, Result>,
): SubmitForm<Typed, Values> {
  const { t } = useLocale();
  const { media } = usePlatform();
  const owner = useOwner();
  const { fields, requestId, storeDraft, clearDraft } = useFields(options);

  const action = useAction({
    ...options,
    quiet: true,
    async run(values: Values) {
      // A prefilled form has no draft yet, and a retry after a restart must reuse `requestId`.
      storeDraft();
      await settleUploads(media, owner, values);
      const result = await options.send(values, requestId);
      clearDraft();
      releaseUploads(media, difference(mediaUrlsIn(options.initial), mediaUrlsIn(values)));
      return result;
    },
  });

  const { errors, isSubmitted } = fields.formState;
  const invalid = isSubmitted && Object.keys(errors).length > 0;
  return {
    fields,
    requestId,
    control: fields.control,
    submit: () => void fields.handleSubmit(values => action.start(values))(),
    pending: action.pending,
    problem: invalid ? t('common.checkFields') : action.error && errorText(action.error),
  };
}
