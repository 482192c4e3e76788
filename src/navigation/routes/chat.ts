import { ConversationsScreen } from '../../screens/chat/ConversationsScreen';
import { ThreadScreen } from '../../screens/chat/ThreadScreen';
import type { ChatRoutes } from '../../types/routes/chat';
import type { RouteTable } from '../routeTable';

export const chatRoutes: RouteTable<ChatRoutes> = {
  Conversations: { screen: ConversationsScreen, path: 'messages', access: 'rider' },
  Thread: { screen: ThreadScreen, path: 'messages/:threadId', access: 'rider' },
};
