import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { SignInFlow } from '../../components/accounts/SignInFlow';
import { useOwner } from '../../hooks/accounts/useSession';
import { useGo } from '../../hooks/useGo';
import { GUEST, signInPrompt } from '../../stores/session';

export function SignInScreen(): ReactNode {
  const go = useGo();
  const owner = useOwner();
  const done = useIsFocused() && owner !== GUEST;

  useEffect(() => {
    if (!done) return;
    go.goBack();
    signInPrompt.getState().resume?.(owner);
  }, [done, go, owner]);
  useEffect(() => () => signInPrompt.setState({ expired: false, resume: null }), []);

  return <SignInFlow />;
}
