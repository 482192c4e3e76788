import { community } from '../../support/community';
import { backEnd, expect } from '../../support/journey';
import { queueCard } from '../../support/market';
import {
  countAuditEntries,
  countDocuments,
  moveToQueueFront,
  readField,
} from '../../support/serverState';
import type { WriteAction } from '../writeAction';
import { expectRemovedFromQueue } from './staffQueue';

async function countBlockedRiders({ uid }) {
  return (await readField(`blocks/${uid}`, 'userIds'))?.length ?? 0;
}

export const safetyActions: WriteAction[] = [
  {
    name: 'report a post',
    endpoint: 'reports',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const [user, author] = await community.riders(2);
      const post = await community.newPost(author);
      return {
        user,
        path: `/posts/${post.id}`,
        async openForm() {
          await phone.tap('Report or block');
          await phone.tap('Report this post');
        },
        selectOptions: () => phone.find('radio', 'Spam').click(),
        fieldValues: { Details: 'Typed once.' },
        submitButton: phone.getSheetButton('Send report'),
        expectSuccess: () => phone.sees('Staff will look at it'),
        countWrites: () => countDocuments('reports', { reporterId: user.uid }),
      };
    },
  },
  {
    name: 'block a rider',
    endpoint: 'blocks',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const [user, otherRider] = await community.riders(2);
      return {
        user,
        path: `/riders/${otherRider.uid}`,
        async openConfirmation() {
          await phone.tap('Report or block');
          await phone.tap('Block this rider');
        },
        submitButton: phone.getSheetButton('Block'),
        expectSuccess: () => phone.sees('You have blocked this rider'),
        countWrites: () => countBlockedRiders(user),
      };
    },
  },
  {
    name: 'unblock a rider',
    endpoint: 'blocks',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const [user, otherRider] = await community.riders(2);
      await backEnd.server.db.doc(`blocks/${user.uid}`).set({ userIds: [otherRider.uid] });
      return {
        user,
        path: '/settings/blocked',
        submitButton: phone.button('Unblock'),
        expectSuccess: () => phone.sees('You have blocked nobody'),
        countWrites: async () => 1 - (await countBlockedRiders(user)),
      };
    },
  },
  {
    name: 'remove reported content',
    endpoint: 'community.decideCase',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const user = await backEnd.newRider({ role: 'staff' });
      const [author, reporter] = await community.riders(2);
      const post = await community.newPost(author);
      await community.report('post', post.id, [reporter.uid]);
      await expect.poll(() => community.caseOf(post.id)).toBeDefined();
      await moveToQueueFront(`reportCases/${(await community.caseOf(post.id)).id}`);
      return {
        user,
        path: '/staff?tab=reports',
        openForm: async () =>
          phone.find('button', 'Remove', await queueCard(phone, post.text)).click(),
        fieldValues: { Reason: 'An advertisement' },
        submitButton: phone.getSheetButton('Remove'),
        expectSuccess: () => expectRemovedFromQueue(phone, post.text),
        countWrites: () => countAuditEntries(user),
      };
    },
  },
];
