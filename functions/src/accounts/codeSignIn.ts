import { randomBytes } from 'node:crypto';
import type { UserRecord } from 'firebase-admin/auth';
import {
  addPhone,
  listChannels,
  redeemCode,
  sendCode,
  verifyEmail,
  type Channel,
  type Destination,
} from '../../../domain/accounts/signIn';
import { Refusal } from '../../../domain/core/errors';
import { handle, handleOpen } from '../core/calls';
import type { Handler, Server } from '../core/server';
import { hasCode } from '../core/store';
import { deleteAll } from '../core/walk';
import { notify } from '../inbox/notify';
import { consumeCode, issueCode } from './codes';
import { endSessions, findUser, mintToken } from './users';

async function holderOf(server: Server, { channel, address }: Destination): Promise<UserRecord> {
  const by = channel === 'email' ? { email: address } : { phoneNumber: address };
  return (
    (await findUser(server, by)) ??
    server.auth.createUser({ ...by, emailVerified: channel === 'email' })
  );
}

/**
 * Gives the account to whoever just proved its e-mail address. If nobody had proved it before, a
 * stranger may have registered it, so every way in that they could have left is removed, and the
 * address counts as verified only once that is done.
 */
async function replacePassword(
  server: Server,
  { uid, emailVerified }: UserRecord,
  chosen: string | undefined,
): Promise<void> {
  await server.auth.updateUser(uid, { password: chosen ?? randomBytes(32).toString('base64url') });
  await endSessions(server, uid);
  if (!emailVerified) {
    await deleteAll(server.db.collection('passkeys').where('userId', '==', uid));
    await server.auth.updateUser(uid, { emailVerified: true, phoneNumber: null });
  }
  await notify(server, {
    userId: uid,
    key: chosen ? 'passwordChanged' : 'passwordCleared',
    link: '/me/security',
    about: String(server.now()),
  });
}

export const codeHandlers: Handler[] = [
  handleOpen(listChannels, ({ senders }) =>
    Promise.resolve((Object.keys(senders) as Channel[]).filter(channel => senders[channel])),
  ),

  handleOpen(sendCode, (server, { to, language }, { ip }) => issueCode(server, to, language, ip)),

  handleOpen(redeemCode, async (server, { to, code, newPassword }) => {
    if (newPassword && to.channel !== 'email') throw new Refusal('invalidInput');
    await consumeCode(server, to, code);
    const user = await holderOf(server, to);
    if (to.channel === 'email' && (newPassword || !user.emailVerified))
      await replacePassword(server, user, newPassword);
    return mintToken(server, user.uid);
  }),

  handle(verifyEmail, async (server, { code }, rider) => {
    const { email, emailVerified } = await server.auth.getUser(rider.uid);
    if (!email) throw new Refusal('notFound');
    // A retry after a lost response has a `code` that is already consumed.
    if (emailVerified) return;
    await consumeCode(server, { channel: 'email', address: email }, code);
    // Naming the address again verifies the one that was proved, even if it was changed meanwhile.
    await server.auth.updateUser(rider.uid, { email, emailVerified: true });
  }),

  handle(addPhone, async (server, { phone, code }, rider) => {
    if ((await server.auth.getUser(rider.uid)).phoneNumber === phone) return;
    await consumeCode(server, { channel: 'phone', address: phone }, code);
    await server.auth.updateUser(rider.uid, { phoneNumber: phone }).catch((error: unknown) => {
      throw hasCode(error, 'auth/phone-number-already-exists')
        ? new Refusal('addressTaken')
        : error;
    });
  }),
];
