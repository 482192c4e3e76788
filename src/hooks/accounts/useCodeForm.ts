import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { codeField, newPasswordField, type Channel } from '../../../domain/accounts/signIn';
import { SECOND } from '../../../domain/core/time';
import { emailField, mobileField } from '../../../domain/input/contact';
import { proveAddress } from '../../services/accounts/security';
import { requestCode, signInWithCode } from '../../services/accounts/signIn';
import { useAction, type Action } from '../data/useAction';
import { useSubmitForm, type SubmitForm } from '../forms/useSubmitForm';
import { useLocale } from '../useLocale';
import { useNow } from '../useNow';

const RESEND_AFTER_S = 60;

export interface CodeRequest {
  channel: Channel;
  /** `prove` adds the address to the account that is signed in. */
  purpose: 'signIn' | 'setPassword' | 'prove';
  /** Set when the code can go to only one address. */
  address?: string;
  onDone?: () => void;
}

type Typed = { address: string; code: string; newPassword?: string };

interface CodeForm {
  form: SubmitForm<Typed, Typed>;
  sending: Action;
  sentTo: string | undefined;
  /** Seconds until another code may be asked for. */
  waitS: number;
}

export function useCodeForm({ channel, purpose, address = '', onDone }: CodeRequest): CodeForm {
  const { language } = useLocale();
  const now = useNow(SECOND);
  const [sent, setSent] = useState<{ to: string; at: number }>();
  const addressField = channel === 'email' ? emailField : mobileField;

  const form = useSubmitForm({
    schema: useMemo(
      () =>
        z.object({
          address: addressField,
          code: codeField,
          newPassword: newPasswordField.optional(),
        }),
      [addressField],
    ),
    initial: { address, code: '', newPassword: purpose === 'setPassword' ? '' : undefined },
    // While signed out, a stored address would be shown to the next user of the device.
    draft: purpose === 'prove' ? { part: channel, excludedFields: ['code'] } : undefined,
    send: ({ address: proven, ...proof }) =>
      (purpose === 'prove' ? proveAddress : signInWithCode)({
        to: { channel, address: proven },
        ...proof,
      }),
    onDone,
  });

  const sending = useAction({
    async run() {
      // A field shows its error once it is left, and pressing the button need not have left it.
      Keyboard.dismiss();
      if (!(await form.fields.trigger('address'))) return;
      const to = addressField.parse(form.fields.getValues('address'));
      await requestCode({ channel, address: to }, language);
      setSent({ to, at: Date.now() });
      form.fields.setFocus('code');
    },
  });

  const waitedS = sent ? Math.max(0, Math.floor((now - sent.at) / SECOND)) : Infinity;
  return { form, sending, sentTo: sent?.to, waitS: Math.max(0, RESEND_AFTER_S - waitedS) };
}
