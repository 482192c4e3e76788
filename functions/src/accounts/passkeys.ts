import { createHash } from 'node:crypto';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import {
  beginAddingPasskey,
  beginPasskeySignIn,
  finishAddingPasskey,
  finishPasskeySignIn,
  MAX_PASSKEYS,
  passkeySchema,
  removePasskey,
  type PasskeyOptions,
} from '../../../domain/accounts/passkeys';
import { timeSchema } from '../../../domain/core/documents';
import { Refusal } from '../../../domain/core/errors';
import { MINUTE } from '../../../domain/core/time';
import { handle, handleOpen } from '../core/calls';
import type { Handler, Server } from '../core/server';
import { createOnce, parseIfPresent, stored } from '../core/store';
import { notify } from '../inbox/notify';
import { mintToken } from './users';

const CEREMONY_LIFE_MS = 5 * MINUTE;

const ceremonySchema = z.object({
  challenge: z.string(),
  userId: z.string().nullable(),
  expireAt: timeSchema,
});
const storedPasskeySchema = passkeySchema.extend({
  credentialId: z.string(),
  publicKey: z.string(),
  counter: z.int(),
});

const relyingParty = ({ settings }: Server): string => new URL(settings.linkOrigin).hostname;

const passkeyRef = ({ db }: Server, credentialId: string): DocumentReference =>
  db.doc(`passkeys/${createHash('sha256').update(credentialId).digest('hex')}`);

function refuse(cause?: unknown): never {
  throw new Refusal('passkeyRefused', {}, { cause });
}

async function beginCeremony(
  server: Server,
  userId: string | null,
  options: PasskeyOptions,
): Promise<{ ceremonyId: string; options: PasskeyOptions }> {
  const { id } = await server.db
    .collection('passkeyCeremonies')
    .add(
      stored({ challenge: options.challenge, userId, expireAt: server.now() + CEREMONY_LIFE_MS }),
    );
  return { ceremonyId: id, options };
}

/** Uses a ceremony up, and gives what the authenticator's answer has to match. */
async function endCeremony(
  server: Server,
  id: string,
  userId: string | null,
): Promise<{ expectedChallenge: string; expectedOrigin: string[]; expectedRPID: string }> {
  const snapshot = await server.db.doc(`passkeyCeremonies/${id}`).get();
  const ceremony = parseIfPresent(snapshot, ceremonySchema);
  if (ceremony?.userId !== userId || ceremony.expireAt <= server.now()) refuse();
  await snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime }).catch(refuse);

  // An Android app signs with the hash of its certificate in place of a web origin.
  const androidOrigins = server.settings.androidFingerprints.map(
    hex =>
      `android:apk-key-hash:${Buffer.from(hex.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  return {
    expectedChallenge: ceremony.challenge,
    expectedOrigin: [server.settings.linkOrigin, ...androidOrigins],
    expectedRPID: relyingParty(server),
  };
}

export const passkeyHandlers: Handler[] = [
  handle(beginAddingPasskey, async (server, _, rider) => {
    const existing = await server.db.collection('passkeys').where('userId', '==', rider.uid).get();
    if (existing.size >= MAX_PASSKEYS) throw new Refusal('passkeysFull', { max: MAX_PASSKEYS });
    const options = await generateRegistrationOptions({
      rpName: 'Hairpin',
      rpID: relyingParty(server),
      userID: new TextEncoder().encode(rider.uid),
      userName: rider.email ?? rider.phone ?? rider.uid,
      excludeCredentials: existing.docs.map(passkey => ({
        id: String(passkey.get('credentialId')),
      })),
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    });
    return beginCeremony(server, rider.uid, options);
  }),

  handle(finishAddingPasskey, async (server, { ceremonyId, credential, label }, { uid }) => {
    const expected = await endCeremony(server, ceremonyId, uid);
    const { registrationInfo } = await verifyRegistrationResponse({
      ...expected,
      response: credential as RegistrationResponseJSON,
    }).catch(refuse);
    if (!registrationInfo) refuse();

    const { id: credentialId, publicKey, counter } = registrationInfo.credential;
    const ref = passkeyRef(server, credentialId);
    const fields = {
      userId: uid,
      label,
      credentialId,
      counter,
      publicKey: Buffer.from(publicKey).toString('base64url'),
    };
    if (!(await createOnce(ref, { ...fields, createdAt: server.now(), lastUsedAt: null })))
      refuse();
    await notify(server, {
      userId: uid,
      key: 'passkeyAdded',
      values: { label },
      link: '/me/security',
      about: ref.id,
    });
  }),

  handle(removePasskey, async (server, { id }, rider) => {
    const passkey = await server.db.doc(`passkeys/${id}`).get();
    if (passkey.exists && passkey.get('userId') !== rider.uid) throw new Refusal('notAllowed');
    await passkey.ref.delete();
  }),

  handleOpen(beginPasskeySignIn, async server =>
    beginCeremony(
      server,
      null,
      await generateAuthenticationOptions({
        rpID: relyingParty(server),
        userVerification: 'required',
      }),
    ),
  ),

  handleOpen(finishPasskeySignIn, async (server, { ceremonyId, credential }) => {
    const expected = await endCeremony(server, ceremonyId, null);
    const ref = passkeyRef(server, credential.id);
    const passkey = parseIfPresent(await ref.get(), storedPasskeySchema) ?? refuse();
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      ...expected,
      response: credential as AuthenticationResponseJSON,
      credential: {
        id: passkey.credentialId,
        counter: passkey.counter,
        publicKey: new Uint8Array(Buffer.from(passkey.publicKey, 'base64url')),
      },
    }).catch(refuse);
    if (!verified) refuse();
    await ref.update(stored({ counter: authenticationInfo.newCounter, lastUsedAt: server.now() }));
    return mintToken(server, passkey.userId);
  }),
];
