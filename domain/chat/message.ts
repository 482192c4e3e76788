import { z } from 'zod';
import { timeSchema } from '../core/documents';
import { textField } from '../input/fields';

export const MESSAGE_PAGE = 30;

export const messageContentSchema = z.object({ text: textField(1, 1000) });

export const messageSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  userId: z.string(),
  /** Made by the sender's phone, which looks for it before sending a message again. */
  clientId: z.string(),
  text: z.string(),
  sentAt: timeSchema,
});
export type Message = z.infer<typeof messageSchema>;

/**
 * Puts the latest page before the messages already held, all newest first. If the two do not
 * meet, what was held is dropped, so that a chat never hides a gap.
 */
export function joinLatest(latest: readonly Message[], held: readonly Message[]): Message[] {
  const seam = held.findIndex(message => message.id === latest[MESSAGE_PAGE - 1]?.id);
  return seam === -1 ? [...latest] : [...latest, ...held.slice(seam + 1)];
}

const CAUTIONS = {
  deposit:
    /[定订訂押]金|意向金|诚意金|保证金|预付|先[付转打汇].{0,3}(钱|款|\d|[百千万])|deposit|down ?payment|up ?front/,
  weChat:
    /[微薇威维徽v]信|加.?[微薇v](?![a-z\d])|绿泡泡|(^|[^a-z])(we-?chat|wei ?xin|[vw] ?x)(?![a-z])/,
};
export type Caution = keyof typeof CAUTIONS;

/** Whether a message speaks of a deposit or of WeChat, under the usual disguises too. */
export function cautionFor(text: string): Caution | undefined {
  const plain = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.*_·~-]+(?=[\u3400-\u9fff])/g, '');
  return (Object.keys(CAUTIONS) as Caution[]).find(caution => CAUTIONS[caution].test(plain));
}
