import { z } from 'zod';
import { accountNotices } from '../accounts/notices';
import { chatNotices } from '../chat/notices';
import { communityNotices } from '../community/notices';
import { contract } from '../core/contract';
import { idSchema, timeSchema } from '../core/documents';
import { bilingualSchema, type Language } from '../core/language';
import { staffNotices } from '../staff/notices';
import { marketNotices } from '../market/notices';
import { paymentNotices } from '../payments/notices';
import type { NoticeTemplate } from './template';
import { shopNotices } from '../shop/notices';
import { merchantNotices } from '../merchants/notices';

const templates = {
  ...accountNotices,
  ...staffNotices,
  ...communityNotices,
  ...marketNotices,
  ...shopNotices,
  ...merchantNotices,
  ...paymentNotices,
  ...chatNotices,
};

export type NoticeKey = keyof typeof templates;
export const NOTICE_TEMPLATES: Record<NoticeKey, NoticeTemplate> = templates;

export const noticeSchema = z.object({
  id: idSchema,
  userId: idSchema,
  key: z.enum(Object.keys(templates) as NoticeKey[]),
  values: z.record(z.string(), z.union([z.string(), z.number(), bilingualSchema])),
  /** The path of the screen that it opens. */
  link: z.string(),
  read: z.boolean(),
  createdAt: timeSchema,
});
export type Notice = z.infer<typeof noticeSchema>;

export function noticeText(
  language: Language,
  { key, values }: Pick<Notice, 'key' | 'values'>,
): { title: string; body: string } {
  const fill = (wording: string): string =>
    wording.replace(/\{\{(\w+)\}\}/g, (_, name: string) => {
      const value = values[name] ?? '';
      return typeof value === 'object' ? value[language] : String(value);
    });
  const [title, body] = NOTICE_TEMPLATES[key][language];
  return { title: fill(title), body: fill(body) };
}

/** Marks as read what arrived up to the newest notice that the rider has seen. */
export const markNoticesRead = contract({
  name: 'inbox.markRead',
  access: 'rider',
  input: z.object({ upTo: z.int().min(0).max(8e12) }),
  result: z.void(),
});
