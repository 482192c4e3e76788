import { beginAddingPasskey } from '../../../domain/accounts/passkeys';
import { addPhone, sendCode } from '../../../domain/accounts/signIn';
import { showUploadsTo } from '../../../functions/src/media/uploads';

export const access = {
  'accounts.channels': 'anyone',
  'accounts.sendCode': 'anyone',
  'accounts.redeemCode': 'anyone',
  'accounts.beginPasskeySignIn': 'anyone',
  'accounts.finishPasskeySignIn': 'anyone',
  'accounts.open': 'signedIn',
  'accounts.delete': 'signedIn',
  'accounts.verifyEmail': 'rider',
  'accounts.removePasskey': 'rider',
  'accounts.addPhone': 'verified',
  'accounts.beginAddingPasskey': 'verified',
  'accounts.finishAddingPasskey': 'verified',
  'inbox.markRead': 'rider',
  'media.keep': 'rider',
  'media.remove': 'rider',
};

export async function useEverything({ server, call, outbox, newPhoto, read }, leaver, other) {
  const { db } = server;
  const { uid, email, phone } = leaver;
  await call(leaver, sendCode, { to: { channel: 'email', address: email }, language: 'en' });
  await call(leaver, sendCode, { to: { channel: 'phone', address: phone }, language: 'en' });
  await call(leaver, addPhone, { phone, code: outbox.at(-1).text.match(/\d{6}/)[0] });
  await call(leaver, beginAddingPasskey, {});
  await db.doc('passkeys/one').set({ userId: uid });
  await db.doc(`users/${uid}`).update({ avatarUrl: await newPhoto(uid) });
  await db.doc(`favourites/${uid}`).set({ model: ['m1'] });
  await db.doc('bikes/one').set({ userId: uid, modelId: 'm1' });
  await showUploadsTo(server, [await newPhoto(other.uid, 'private')], uid);

  return async () => {
    expect(await read(`users/${other.uid}`)).toMatchObject({ displayName: other.displayName });
  };
}
