import type { ReactNode } from 'react';
import type { Submission } from '../../../hooks/forms/useSubmitForm';
import { Button, type ButtonProps } from '../Button';
import { Note } from '../Note';
import { Column } from '../Stack';

export function SubmitButton({
  form,
  ...button
}: Omit<ButtonProps, 'onPress'> & { form: Submission }): ReactNode {
  return (
    <Column gap="sm">
      {form.problem !== null && <Note tone="bad" text={form.problem} />}
      <Button busy={form.pending} onPress={form.submit} {...button} />
    </Column>
  );
}
