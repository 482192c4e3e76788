import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useUnreadMessages } from '../../hooks/chat/useThreads';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Row } from '../ui';

export function MessagesRow(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <Row
      icon={MessageCircle}
      label={t('chat.title')}
      count={useUnreadMessages()}
      onPress={() => go.navigate('Conversations')}
    />
  );
}
