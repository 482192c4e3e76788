import type { ReactNode } from 'react';
import { VerifyEmail } from '../../components/accounts/VerifyEmail';
import { useFinish } from '../../hooks/useFinish';
import { useLocale } from '../../hooks/useLocale';

export function VerifyEmailScreen(): ReactNode {
  const { t } = useLocale();
  return <VerifyEmail onDone={useFinish(t('accounts.verify.done'))} />;
}
