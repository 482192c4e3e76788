import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { Fragment, type ReactNode } from 'react';
import type { Access } from '../../../domain/core/contract';
import { useAccessProblem, useSession } from '../../hooks/accounts/useSession';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { EmptyState, Screen } from '../ui';
import { SignInFlow } from './SignInFlow';
import { VerifyEmail } from './VerifyEmail';

/** Shows its screen to whoever has `access`. Others get the step that they lack, and then the screen. */
export function Gate({ access, children }: { access: Access; children: ReactNode }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const { identity, account } = useSession();
  const problem = useAccessProblem(access);

  if (problem === null) return <Fragment key={identity?.uid}>{children}</Fragment>;
  if (problem === 'verificationNeeded') return <VerifyEmail />;
  if (problem !== 'suspended' && problem !== 'notAllowed') return <SignInFlow />;
  return (
    <Screen>
      <EmptyState
        icon={ShieldAlert}
        title={t(`errors.${problem}`)}
        text={account?.statusReason ?? undefined}
        action={{ label: t('common.goBack'), look: 'outline', onPress: go.goBack }}
      />
    </Screen>
  );
}
