import type { ReactNode } from 'react';
import { MIN_PASSWORD_LENGTH } from '../../../domain/accounts/signIn';
import { showMobile } from '../../../domain/input/phone';
import { useCodeForm, type CodeRequest } from '../../hooks/accounts/useCodeForm';
import { useLocale } from '../../hooks/useLocale';
import { Button, Column, SubmitButton, TextField } from '../ui';
import { ADDRESS_INPUTS } from './addressInputs';

/** Sends a code to an address and takes it back: for signing in, verifying and setting a password. */
export function CodeForm({ action, ...request }: CodeRequest & { action: string }): ReactNode {
  const { t } = useLocale();
  const { form, sending, sentTo, waitS } = useCodeForm(request);
  const sendLabel =
    waitS > 0
      ? t('accounts.code.wait', { seconds: waitS })
      : t(sentTo ? 'accounts.code.resend' : 'accounts.code.send');
  return (
    <Column gap="md">
      <TextField
        control={form.control}
        name="address"
        label={t(`accounts.${request.channel}`)}
        readOnly={!!request.address}
        {...ADDRESS_INPUTS[request.channel]}
        onSubmitEditing={() => waitS === 0 && sending.start()}
      />
      <Button
        look="tinted"
        label={sendLabel}
        busy={sending.pending}
        disabled={waitS > 0}
        onPress={sending.start}
      />
      <TextField
        figures
        control={form.control}
        name="code"
        label={t('accounts.code.label')}
        hint={sentTo && t('accounts.code.sent', { address: showMobile(sentTo) })}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
      />
      {request.purpose === 'setPassword' && (
        <TextField
          secret
          control={form.control}
          name="newPassword"
          label={t('accounts.newPassword')}
          hint={t('accounts.passwordRule', { count: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
        />
      )}
      <SubmitButton form={form} label={action} />
    </Column>
  );
}
