import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import type { z } from 'zod';
import type { requestFormSchema } from '../../../domain/merchants/dealing';
import { useLocale } from '../../hooks/useLocale';
import { ADDRESS_INPUTS } from '../accounts/addressInputs';
import { TextField } from '../ui';

/** Name, number and note, for any form around it that has them. */
export function ContactFields({
  noteLabel,
  notePrompt,
}: {
  noteLabel?: string;
  notePrompt: string;
}): ReactNode {
  const { t } = useLocale();
  const { control } = useFormContext<z.input<typeof requestFormSchema>>();
  return (
    <>
      <TextField control={control} name="name" label={t('bookings.name')} autoComplete="name" />
      <TextField
        figures
        control={control}
        name="phone"
        label={t('bookings.phone')}
        hint={t('bookings.phoneHint')}
        {...ADDRESS_INPUTS.phone}
      />
      <TextField
        multiline
        control={control}
        name="note"
        label={noteLabel ?? t('bookings.note')}
        placeholder={notePrompt}
      />
    </>
  );
}
