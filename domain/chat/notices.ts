import type { NoticeTemplate } from '../inbox/template';

export const chatNotices = {
  messagesWaiting: {
    kind: 'messages',
    zh: ['你有新消息', '“{{title}}”的对话里有未读消息。'],
    en: ['New message', 'A message about {{title}} is waiting for you.'],
  },
} satisfies Record<string, NoticeTemplate>;
