import { changeStanding } from '../../../domain/staff/people';
import { handle } from '../core/calls';
import type { Area } from '../core/server';
import { forEachDoc } from '../core/walk';
import { editingHandlers } from './editing';
import { peopleHandlers } from './people';
import { applyStanding, checkNotLastStaff } from './standing';

export const staffArea: Area = {
  handlers: [
    ...peopleHandlers,
    ...editingHandlers,
    handle(changeStanding, (server, request, staff) => applyStanding(server, staff.uid, request)),
  ],
  checkErasable: (server, uid) => checkNotLastStaff(server, uid),
  async erase({ db }, uid) {
    const log = db.collection('auditLog');
    await forEachDoc(log.where('actorId', '==', uid), entry => entry.ref.update({ actorId: null }));
    // A reason is free text about the rider, and a link may hold their id.
    await forEachDoc(log.where('riderId', '==', uid), entry =>
      entry.ref.update({ riderId: null, reason: null, link: null }),
    );
  },
};
