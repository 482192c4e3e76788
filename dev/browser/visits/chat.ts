import type { ChatRoutes } from '../../../src/types/routes/chat';
import type { Visits } from './visit';

export const chatVisits: Visits<ChatRoutes> = {
  Conversations: { path: '/messages', as: 'seller' },
  Thread: { path: '/messages/demo-thread', as: 'seller' },
};
