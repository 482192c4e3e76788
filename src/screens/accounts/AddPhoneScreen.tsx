import type { ReactNode } from 'react';
import { CodeForm } from '../../components/accounts/CodeForm';
import { Screen, Txt } from '../../components/ui';
import { useFinish } from '../../hooks/useFinish';
import { useLocale } from '../../hooks/useLocale';

export function AddPhoneScreen(): ReactNode {
  const { t } = useLocale();
  const finish = useFinish(t('common.saved'));
  return (
    <Screen title={t('accounts.setPhone')}>
      <Txt ink="soft">{t('accounts.setPhoneText')}</Txt>
      <CodeForm channel="phone" purpose="prove" action={t('common.save')} onDone={finish} />
    </Screen>
  );
}
