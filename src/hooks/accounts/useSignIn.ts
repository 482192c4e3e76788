import { z } from 'zod';
import { welcomeSchema } from '../../../domain/accounts/profile';
import { newPasswordField, type Channel } from '../../../domain/accounts/signIn';
import { emailField } from '../../../domain/input/contact';
import { usePlatform } from '../../context/platform';
import {
  finishSignUp,
  leave,
  readChannels,
  signInWithPasskey,
  signInWithPassword,
  signUpWithPassword,
} from '../../services/accounts/signIn';
import { useAction, type Action } from '../data/useAction';
import { useLoad, type Loadable } from '../data/useLoad';
import { useSubmitForm, type FormOf } from '../forms/useSubmitForm';
import { useLocale } from '../useLocale';
import { chooseCity, useCity } from './usePreferences';
import { useSession } from './useSession';

const signInSchema = z.object({ email: emailField, password: z.string().min(1) });
const signUpSchema = signInSchema.extend({ password: newPasswordField });

export function useChannels(): Loadable<Channel[]> {
  return useLoad({ key: ['channels'], shared: true, load: readChannels });
}

export function usePasswordForm(creating: boolean, email = ''): FormOf<typeof signInSchema> {
  return useSubmitForm({
    schema: creating ? signUpSchema : signInSchema,
    initial: { email, password: '' },
    send: creating ? signUpWithPassword : signInWithPassword,
  });
}

export function usePasskeySignIn(): Action {
  const { passkeys } = usePlatform();
  return useAction({ run: () => signInWithPasskey(passkeys) });
}

export function useWelcomeForm(): FormOf<typeof welcomeSchema> {
  const { language } = useLocale();
  const { identity } = useSession();
  return useSubmitForm({
    schema: welcomeSchema,
    initial: { displayName: '', city: useCity(), acceptsTerms: false },
    draft: { part: `welcome/${identity?.uid}` },
    send: welcome => finishSignUp({ ...welcome, language }).then(() => chooseCity(welcome.city)),
  });
}

export function useSignOut(): Action {
  return useAction({ run: leave, worksOffline: true });
}
