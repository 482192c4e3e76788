import { unique } from '../../../support/makers';
import { community } from '../../support/community';
import { backEnd, expect } from '../../support/journey';
import { countAuditEntries } from '../../support/serverState';
import type { WriteAction } from '../writeAction';

export const staffActions: WriteAction[] = [
  {
    name: 'suspend a rider',
    endpoint: 'staff.changeStanding',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const user = await backEnd.newRider({ role: 'staff' });
      const rider = await backEnd.newRider();
      return {
        user,
        path: `/staff/people/${rider.uid}`,
        async openForm() {
          await phone.tap('Suspend');
          await phone.fill({ 'Type CONFIRM to confirm': 'CONFIRM' });
        },
        fieldValues: { Reason: 'Posted spam' },
        submitButton: phone.getSheetButton('Suspend'),
        expectSuccess: () => expect(phone.button('Reinstate')).toBeVisible(),
        countWrites: () => countAuditEntries(user),
      };
    },
  },
  {
    name: 'add an entry',
    endpoint: 'staff.saveEntry',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const user = await backEnd.newRider({ role: 'staff' });
      return {
        user,
        path: '/staff/entries/brand/edit',
        fieldValues: { Name: unique('Marque ') },
        submitButton: phone.button('Save'),
        expectSuccess: () => phone.sees(/^Saved$/),
        countWrites: () => countAuditEntries(user),
      };
    },
  },
  {
    name: 'edit an entry',
    endpoint: 'staff.saveEntry',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const user = await backEnd.newRider({ role: 'staff' });
      const circle = await community.newCircle();
      return {
        user,
        path: `/staff/entries/circle/edit?id=${circle.id}`,
        fieldValues: { Name: unique('Renamed ') },
        submitButton: phone.button('Save'),
        expectSuccess: () => phone.sees(/^Saved$/),
        countWrites: () => countAuditEntries(user),
      };
    },
  },
  {
    name: 'archive an entry',
    endpoint: 'staff.archiveEntry',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const user = await backEnd.newRider({ role: 'staff' });
      const circle = await community.newCircle();
      return {
        user,
        path: `/staff/entries/circle/edit?id=${circle.id}`,
        openConfirmation: () => phone.tap('Archive'),
        submitButton: phone.getSheetButton('Archive'),
        expectSuccess: () => phone.sees(/^Saved$/),
        expectSyncedState: () => phone.sees('This is archived'),
        countWrites: () => countAuditEntries(user),
      };
    },
  },
];
