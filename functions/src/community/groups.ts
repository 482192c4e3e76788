import {
  circleSchema,
  closeGroup,
  MAX_JOINED,
  membershipPath,
  saveGroup,
  type Circle,
} from '../../../domain/community/circle';
import { Refusal } from '../../../domain/core/errors';
import { handle } from '../core/calls';
import type { Server } from '../core/server';
import { amend, parseDoc, parseIfPresent, stored } from '../core/store';
import { circleFields, EMPTY_CIRCLE } from './circles';

function checkFounder(group: Circle, uid: string): void {
  if (group.kind !== 'group' || group.founderId !== uid) throw new Refusal('notAllowed');
}

export async function checkMember({ db }: Server, circleId: string, uid: string): Promise<void> {
  const [circle, membership] = await Promise.all([
    db.doc(`circles/${circleId}`).get(),
    db.doc(membershipPath(circleId, uid)).get(),
  ]);
  if (parseDoc(circle, circleSchema).archived) throw new Refusal('circleClosed');
  if (!membership.exists) throw new Refusal('membersOnly');
}

export const groupHandlers = [
  handle(saveGroup, async (server, { id, name, city, about }, { uid }) => {
    const { db } = server;
    const content = {
      kind: 'group',
      name,
      nameEn: '',
      city,
      about: { zh: about, en: '' },
    } as const;
    await amend(db.doc(`circles/${id}`), async (current, batch) => {
      const group = parseIfPresent(current, circleSchema);
      if (group) {
        checkFounder(group, uid);
        if (group.archived) throw new Refusal('circleClosed');
        return circleFields({ ...group, ...content });
      }
      const joined = await db.collection('memberships').where('userId', '==', uid).count().get();
      if (joined.data().count >= MAX_JOINED)
        throw new Refusal('tooManyCircles', { max: MAX_JOINED });
      batch.set(
        db.doc(membershipPath(id, uid)),
        stored({ circleId: id, userId: uid, createdAt: server.now() }),
      );
      return { ...EMPTY_CIRCLE, ...circleFields(content), founderId: uid, memberCount: 1 };
    });
  }),

  handle(closeGroup, async ({ db }, { id }, { uid }) => {
    await amend(db.doc(`circles/${id}`), current => {
      checkFounder(parseDoc(current, circleSchema), uid);
      return { archived: true };
    });
  }),
];
