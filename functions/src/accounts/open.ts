import { openAccount, TERMS_VERSION } from '../../../domain/accounts/profile';
import { Refusal } from '../../../domain/core/errors';
import { handle } from '../core/calls';
import { stored } from '../core/store';
import { notifyWithin } from '../inbox/notify';
import { findUser, validAfterOf } from './users';

export const openAccountHandler = handle(
  openAccount,
  async (server, { displayName, city, language }, { uid, signedInAt }) => {
    const { db } = server;
    const account = db.doc(`accounts/${uid}`);
    await db.runTransaction(async transaction => {
      if ((await transaction.get(account)).exists) return;
      // With no account document yet, only Auth knows whether this token was revoked or its user deleted.
      const user = await findUser(server, { uid });
      if (!user || user.disabled || signedInAt < validAfterOf(user))
        throw new Refusal('sessionExpired');

      const createdAt = server.now();
      transaction.create(
        account,
        stored({
          role: 'rider',
          status: 'active',
          statusReason: null,
          validAfter: validAfterOf(user),
          termsVersion: TERMS_VERSION,
          createdAt,
        }),
      );
      transaction.set(
        db.doc(`users/${uid}`),
        stored({ displayName, city, avatarUrl: null, role: 'rider', totalKm: 0, createdAt }),
      );
      transaction.set(db.doc(`preferences/${uid}`), { language, mutedKinds: [] });
      notifyWithin(transaction, server, {
        userId: uid,
        key: 'welcome',
        link: '/me/bikes',
        about: uid,
      });
    });
  },
);
