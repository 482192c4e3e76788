import type { ReactNode } from 'react';
import { useSession } from '../../hooks/accounts/useSession';
import { useLocale } from '../../hooks/useLocale';
import { Screen, Txt } from '../ui';
import { CodeForm } from './CodeForm';

export function VerifyEmail({ onDone }: { onDone?: () => void }): ReactNode {
  const { t } = useLocale();
  const email = useSession().identity?.email ?? undefined;
  return (
    <Screen title={t('accounts.verify.title')}>
      <Txt ink="soft">{t('accounts.verify.why')}</Txt>
      <CodeForm
        channel="email"
        purpose="prove"
        address={email}
        action={t('accounts.verify.action')}
        onDone={onDone}
      />
    </Screen>
  );
}
