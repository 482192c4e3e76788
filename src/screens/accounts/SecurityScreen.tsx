import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { showMobile } from '../../../domain/input/phone';
import { PasskeyList } from '../../components/accounts/PasskeyList';
import { Pill, Row, RowGroup, Screen } from '../../components/ui';
import { useSession } from '../../hooks/accounts/useSession';
import { useChannels } from '../../hooks/accounts/useSignIn';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

export function SecurityScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const { email, emailVerified, phone } = useSession().identity ?? {};
  const channels = useChannels().data ?? [];
  return (
    <Screen title={t('accounts.security')}>
      <RowGroup>
        {!!email && (
          <Row
            icon={Mail}
            label={t('accounts.email')}
            detail={email}
            trailing={
              <Pill
                tone={emailVerified ? 'good' : 'caution'}
                label={t(emailVerified ? 'accounts.verify.done' : 'accounts.verify.action')}
              />
            }
            onPress={emailVerified ? undefined : () => go.navigate('VerifyEmail')}
          />
        )}
        {channels.includes('phone') && (
          <Row
            icon={Smartphone}
            label={t('accounts.phone')}
            detail={phone ? showMobile(phone) : t('accounts.noPhone')}
            onPress={() => go.navigate('AddPhone')}
          />
        )}
        {!!email && channels.includes('email') && (
          <Row
            icon={Lock}
            label={t('accounts.setPassword')}
            onPress={() => go.navigate('SetPassword')}
          />
        )}
      </RowGroup>
      <PasskeyList />
    </Screen>
  );
}
