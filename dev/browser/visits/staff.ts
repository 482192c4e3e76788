import { ENTRY_KINDS } from '../../../domain/staff/editing';
import type { StaffRoutes } from '../../../src/types/routes/staff';
import type { Visits } from './visit';

const as = 'staff';

export const staffVisits: Visits<StaffRoutes> = {
  People: { as, path: '/staff/people' },
  Person: { as, path: '/staff/people/kai' },
  'Person.suspend': {
    as,
    path: '/staff/people/kai',
    steps: (page, words) => page.getByRole('button', { name: words.staff.changes.suspend }).click(),
  },
  AuditLog: { as, path: '/staff/log' },
  Content: { as, path: '/staff/entries' },
  Entries: { as, path: '/staff/entries/model' },
  EditEntry: { as, path: '/staff/entries/model/edit?id=cfmoto-450sr' },
  ...Object.fromEntries(
    ENTRY_KINDS.map(kind => [`EditEntry.${kind}`, { as, path: `/staff/entries/${kind}/edit` }]),
  ),
};
