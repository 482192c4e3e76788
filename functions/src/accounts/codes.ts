import { randomInt } from 'node:crypto';
import { error as logError } from 'firebase-functions/logger';
import { z } from 'zod';
import {
  CODE_LENGTH,
  CODE_LIFE_MS,
  CODE_TRIES,
  type Destination,
} from '../../../domain/accounts/signIn';
import { timeSchema } from '../../../domain/core/documents';
import { Refusal } from '../../../domain/core/errors';
import type { Language } from '../../../domain/core/language';
import { DAY, HOUR, MINUTE } from '../../../domain/core/time';
import { fingerprint, spend } from '../core/limits';
import type { Server } from '../core/server';
import { amend, parseDoc, parseIfPresent, stored } from '../core/store';

export const CODE_LIMITS = {
  caller: { max: 30, perMs: HOUR },
  addressHourly: { max: 5, perMs: HOUR },
  addressDaily: { max: 10, perMs: DAY },
  overall: { max: 20_000, perMs: DAY },
};

const MINUTES = CODE_LIFE_MS / MINUTE;
const WORDING: Record<Language, (code: string) => { subject: string; text: string }> = {
  zh: code => ({
    subject: '发卡弯验证码',
    text: `【发卡弯】验证码 ${code}，${MINUTES} 分钟内有效。请勿告诉任何人。`,
  }),
  en: code => ({
    subject: 'Your Hairpin code',
    text: `Your Hairpin code is ${code}. It lasts ${MINUTES} minutes. Never share it.`,
  }),
};

const codeSchema = z.object({ hash: z.string(), triesLeft: z.int(), expireAt: timeSchema });

const codePath = (server: Server, { address }: Destination): string =>
  `signInCodes/${fingerprint(server, address)}`;

/** Sends a new code, which replaces any earlier one for that address. */
export async function issueCode(
  server: Server,
  to: Destination,
  language: Language,
  ip: string,
): Promise<void> {
  const send = server.senders[to.channel];
  if (!send) throw new Refusal('methodUnavailable');
  // Narrowest first, so that one caller cannot use up everyone's allowance.
  await spend(server, ['code', ip], CODE_LIMITS.caller);
  await spend(server, ['code', to.address], CODE_LIMITS.addressHourly);
  await spend(server, ['code', to.address], CODE_LIMITS.addressDaily);
  await spend(server, ['code'], CODE_LIMITS.overall);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await server.db.doc(codePath(server, to)).set(
    stored({
      hash: fingerprint(server, to.address, code),
      triesLeft: CODE_TRIES,
      expireAt: server.now() + CODE_LIFE_MS,
    }),
  );
  await send({ to: to.address, ...WORDING[language](code) }).catch((cause: unknown) => {
    logError(`A code could not be sent by ${to.channel}`, cause);
    throw new Refusal('codeNotSent');
  });
}

/** Uses the code up, or refuses. A try is recorded before its outcome is told. */
export async function consumeCode(server: Server, to: Destination, code: string): Promise<void> {
  const hash = fingerprint(server, to.address, code);
  const tried = await amend(server.db.doc(codePath(server, to)), snapshot => {
    const issued = parseIfPresent(snapshot, codeSchema);
    if (!issued || issued.triesLeft === 0 || issued.expireAt <= server.now())
      throw new Refusal('codeSpent');
    return { triesLeft: issued.hash === hash ? 0 : issued.triesLeft - 1 };
  });
  const issued = parseDoc(tried, codeSchema);
  if (issued.hash !== hash) throw new Refusal('codeWrong', { left: issued.triesLeft - 1 });
}
