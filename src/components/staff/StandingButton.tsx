import { useState, type ReactNode } from 'react';
import type { Person, StandingChange } from '../../../domain/staff/people';
import { useStandingForm } from '../../hooks/staff/usePeople';
import { useLocale } from '../../hooks/useLocale';
import { Button, Sheet, SubmitButton, TextField, Txt } from '../ui';

export interface StandingButtonProps {
  person: Person;
  change: StandingChange;
}

const takesAway = (change: StandingChange): boolean => change === 'revoke' || change === 'suspend';

function Confirmation({
  person,
  change,
  onDone,
}: StandingButtonProps & { onDone: () => void }): ReactNode {
  const { t } = useLocale();
  const word = t('staff.people.word');
  const form = useStandingForm(person.id, change, word, onDone);
  return (
    <>
      <Txt ink="soft">{t(`staff.effects.${change}`, { name: person.displayName })}</Txt>
      <TextField control={form.control} name="reason" label={t('staff.people.reason')} />
      <TextField
        control={form.control}
        name="word"
        label={t('common.typeToConfirm', { word })}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SubmitButton
        form={form}
        look={takesAway(change) ? 'danger' : 'primary'}
        label={t(`staff.changes.${change}`)}
      />
    </>
  );
}

export function StandingButton({ person, change }: StandingButtonProps): ReactNode {
  const { t } = useLocale();
  const [open, setOpen] = useState(false);
  const label = t(`staff.changes.${change}`);
  return (
    <>
      <Button
        grow
        look={takesAway(change) ? 'refusal' : 'primary'}
        label={label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet tall title={label} onClose={() => setOpen(false)}>
          <Confirmation person={person} change={change} onDone={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
