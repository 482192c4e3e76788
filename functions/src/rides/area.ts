import type { Area } from '../core/server';
import { deleteAll } from '../core/walk';
import { checkInHandler } from './checkIns';
import { setListedHandler, standingsHandler } from './totals';
import { deleteRideHandler, uploadRideHandler } from './tracks';

export const ridesArea: Area = {
  handlers: [
    uploadRideHandler,
    deleteRideHandler,
    standingsHandler,
    setListedHandler,
    checkInHandler,
  ],
  async erase({ db }, uid) {
    await Promise.all([
      ...['tracks', 'trackChunks', 'rideTotals', 'checkIns'].map(name =>
        deleteAll(db.collection(name).where('userId', '==', uid).select()),
      ),
      db.doc(`stamps/${uid}`).delete(),
    ]);
  },
};
