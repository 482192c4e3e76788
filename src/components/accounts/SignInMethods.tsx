import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import type { Identity } from '../../../domain/accounts/account';
import { usePlatform } from '../../context/platform';
import { useChannels, usePasskeySignIn } from '../../hooks/accounts/useSignIn';
import { useLocale } from '../../hooks/useLocale';
import { Button, Column, Loaded, Tabs } from '../ui';
import { CodeForm } from './CodeForm';
import { PasswordForm } from './PasswordForm';

const METHODS = ['phone', 'email', 'password'] as const;
type Method = (typeof METHODS)[number];

/** Every way in that the server offers. With `only`, just the ways into that account. */
export function SignInMethods({ only }: { only?: Identity }): ReactNode {
  const { t } = useLocale();
  const { passkeys } = usePlatform();
  const channels = useChannels();
  const passkey = usePasskeySignIn();
  const [chosen, setChosen] = useState<Method>();
  const addressFor = (method: Method): string | undefined =>
    (method === 'phone' ? only?.phone : only?.email) ?? undefined;

  return (
    <Loaded source={channels} skeleton={[44, 72, 72, 48]}>
      {offered => {
        const methods = METHODS.filter(
          method =>
            (method === 'password' || offered.includes(method)) && (!only || addressFor(method)),
        );
        const method = chosen ?? methods[0] ?? 'password';
        return (
          <Column gap="md">
            {methods.length > 1 && (
              <Tabs
                tabs={methods.map(value => ({ value, label: t(`accounts.methods.${value}`) }))}
                value={method}
                onChange={setChosen}
              />
            )}
            {method === 'password' ? (
              <PasswordForm email={addressFor(method)} canReset={offered.includes('email')} />
            ) : (
              <CodeForm
                key={method}
                channel={method}
                purpose="signIn"
                address={addressFor(method)}
                action={t('accounts.signIn')}
              />
            )}
            {!only && passkeys.supported() && (
              <Button
                look="outline"
                icon={KeyRound}
                label={t('accounts.passkeys.signIn')}
                busy={passkey.pending}
                onPress={passkey.start}
              />
            )}
          </Column>
        );
      }}
    </Loaded>
  );
}
