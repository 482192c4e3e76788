import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { NoticeCard } from '../../components/inbox/NoticeCard';
import { IconButton, PagedList, Screen } from '../../components/ui';
import { useNotices } from '../../hooks/inbox/useInbox';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

export function InboxScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const notices = useNotices();
  return (
    <Screen
      fixed
      title={t('inbox.title')}
      actions={
        <IconButton
          icon={Settings}
          label={t('accounts.settings.title')}
          onPress={() => go.navigate('Settings')}
        />
      }
    >
      <PagedList
        source={notices}
        skeleton={[100, 100, 100]}
        empty={{
          icon: Bell,
          title: t('inbox.empty'),
          action: { label: t('home.goHome'), onPress: () => go.popToTop() },
        }}
        renderItem={notice => <NoticeCard notice={notice} />}
      />
    </Screen>
  );
}
