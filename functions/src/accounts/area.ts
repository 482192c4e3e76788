import type { Area } from '../core/server';
import { deleteAll } from '../core/walk';
import { codeHandlers } from './codeSignIn';
import { deleteAccountHandler, resumeErasures } from './erasure';
import { openAccountHandler } from './open';
import { passkeyHandlers } from './passkeys';

export const accountsArea: Area = {
  handlers: [openAccountHandler, deleteAccountHandler, ...codeHandlers, ...passkeyHandlers],
  jobs: [{ name: 'resumeErasures', every: 'minute', run: resumeErasures }],
  mediaFields: [{ collection: 'users', field: 'avatarUrl', holds: 'one' }],
  async erase({ db }, uid) {
    await Promise.all([
      ...['bikes', 'passkeys', 'passkeyCeremonies'].map(name =>
        deleteAll(db.collection(name).where('userId', '==', uid)),
      ),
      ...['users', 'preferences', 'favourites'].map(name => db.doc(`${name}/${uid}`).delete()),
    ]);
  },
};
