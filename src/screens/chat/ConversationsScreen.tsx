import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { ConversationRow } from '../../components/chat/ConversationRow';
import { PagedList, Screen } from '../../components/ui';
import { useConversations } from '../../hooks/chat/useThreads';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

export function ConversationsScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <Screen fixed title={t('chat.title')}>
      <PagedList
        source={useConversations()}
        skeleton={[84, 84, 84, 84]}
        empty={{
          icon: MessagesSquare,
          title: t('chat.empty'),
          text: t('chat.emptyHint'),
          action: { label: t('home.goHome'), onPress: () => go.popToTop() },
        }}
        renderItem={conversation => <ConversationRow conversation={conversation} />}
      />
    </Screen>
  );
}
