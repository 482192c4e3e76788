import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../hooks/accounts/useSession';
import { useSignOut, useWelcomeForm } from '../../hooks/accounts/useSignIn';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { signInPrompt } from '../../stores/session';
import {
  Button,
  CheckField,
  CityField,
  Column,
  Inline,
  Note,
  Screen,
  SubmitButton,
  TextField,
} from '../ui';
import { SignInMethods } from './SignInMethods';
import { Wordmark } from './Wordmark';

function Welcome(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const form = useWelcomeForm();
  const signOut = useSignOut();
  return (
    <Screen
      actions={<Button look="plain" label={t('accounts.signOut')} onPress={signOut.start} />}
      footer={<SubmitButton form={form} label={t('accounts.welcome.start')} />}
    >
      <Wordmark title={t('accounts.welcome.title')} text={t('accounts.welcome.text')} />
      <TextField
        control={form.control}
        name="displayName"
        label={t('accounts.displayName')}
        autoComplete="nickname"
      />
      <CityField control={form.control} name="city" label={t('common.city')} />
      <Column>
        <CheckField
          control={form.control}
          name="acceptsTerms"
          label={t('accounts.welcome.accept')}
        />
        <Inline wrap gap="md">
          <Button
            look="plain"
            label={t('legal.terms.title')}
            onPress={() => go.navigate('Terms')}
          />
          <Button
            look="plain"
            label={t('legal.privacy.title')}
            onPress={() => go.navigate('Privacy')}
          />
        </Inline>
      </Column>
    </Screen>
  );
}

/** Sign-in, and after a first one the making of a profile. */
export function SignInFlow(): ReactNode {
  const { t } = useLocale();
  const { identity, account } = useSession();
  const expired = useStore(signInPrompt, state => state.expired);
  if (identity && !account) return <Welcome />;
  return (
    <Screen>
      <Wordmark title={t('accounts.signInTitle')} text={t('accounts.signInText')} />
      {expired && <Note tone="caution" text={t('errors.sessionExpired')} />}
      <SignInMethods />
    </Screen>
  );
}
