import { useState, type ReactNode } from 'react';
import { MIN_PASSWORD_LENGTH } from '../../../domain/accounts/signIn';
import { usePasswordForm } from '../../hooks/accounts/useSignIn';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Button, Column, Inline, SubmitButton, TextField } from '../ui';
import { ADDRESS_INPUTS } from './addressInputs';

export interface PasswordFormProps {
  /** Set when only this account may sign in. */
  email?: string;
  canReset: boolean;
}

export function PasswordForm({ email, canReset }: PasswordFormProps): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const [creating, setCreating] = useState(false);
  const form = usePasswordForm(creating, email);
  return (
    <Column gap="md">
      <TextField
        control={form.control}
        name="email"
        label={t('accounts.email')}
        readOnly={!!email}
        {...ADDRESS_INPUTS.email}
      />
      <TextField
        secret
        control={form.control}
        name="password"
        label={t('accounts.password')}
        hint={creating ? t('accounts.passwordRule', { count: MIN_PASSWORD_LENGTH }) : undefined}
        autoComplete={creating ? 'new-password' : 'current-password'}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t(creating ? 'accounts.signUp' : 'accounts.signIn')} />
      <Inline spread wrap>
        {!email && (
          <Button
            look="plain"
            label={t(creating ? 'accounts.haveAccount' : 'accounts.newHere')}
            onPress={() => setCreating(!creating)}
          />
        )}
        {canReset && (
          <Button
            look="plain"
            label={t('accounts.forgot')}
            onPress={() => go.navigate('SetPassword')}
          />
        )}
      </Inline>
    </Column>
  );
}
