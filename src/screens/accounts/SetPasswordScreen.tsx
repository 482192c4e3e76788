import type { ReactNode } from 'react';
import { CodeForm } from '../../components/accounts/CodeForm';
import { Screen, Txt } from '../../components/ui';
import { useSession } from '../../hooks/accounts/useSession';
import { useFinish } from '../../hooks/useFinish';
import { useLocale } from '../../hooks/useLocale';

/** Resets a forgotten password, and changes a known one. */
export function SetPasswordScreen(): ReactNode {
  const { t } = useLocale();
  const email = useSession().identity?.email ?? undefined;
  const finish = useFinish(t('accounts.passwordSet'));
  return (
    <Screen title={t('accounts.setPassword')}>
      <Txt ink="soft">{t('accounts.setPasswordText')}</Txt>
      <CodeForm
        channel="email"
        purpose="setPassword"
        address={email}
        action={t('common.save')}
        onDone={finish}
      />
    </Screen>
  );
}
