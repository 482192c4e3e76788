import { createHmac } from 'node:crypto';
import type { RateLimit } from '../../../domain/core/contract';
import { Refusal } from '../../../domain/core/errors';
import { MINUTE } from '../../../domain/core/time';
import type { Server } from './server';
import { amend } from './store';

/** A keyed hash: it can index by an address or a rider without storing either. */
export function fingerprint(server: Server, ...parts: (string | number)[]): string {
  return createHmac('sha256', server.settings.secret)
    .update(JSON.stringify(parts))
    .digest('hex')
    .slice(0, 40);
}

/** Uses up one of the calls that `subject` has in the current window, or refuses. */
export async function spend(
  server: Server,
  subject: string[],
  { max, perMs }: RateLimit,
): Promise<void> {
  const now = server.now();
  const expireAt = (Math.floor(now / perMs) + 1) * perMs;
  await amend(
    server.db.doc(`rateLimits/${fingerprint(server, ...subject, perMs, expireAt)}`),
    current => {
      const used = Number(current.get('used') ?? 0);
      if (used >= max)
        throw new Refusal('tooManyRequests', { minutes: Math.ceil((expireAt - now) / MINUTE) });
      return { used: used + 1, expireAt };
    },
  );
}
