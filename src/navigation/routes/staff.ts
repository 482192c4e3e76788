import { AuditLogScreen } from '../../screens/staff/AuditLogScreen';
import { ContentScreen } from '../../screens/staff/ContentScreen';
import { EditEntryScreen } from '../../screens/staff/EditEntryScreen';
import { EntriesScreen } from '../../screens/staff/EntriesScreen';
import { PeopleScreen } from '../../screens/staff/PeopleScreen';
import { PersonScreen } from '../../screens/staff/PersonScreen';
import type { StaffRoutes } from '../../types/routes/staff';
import type { RouteTable } from '../routeTable';

export const staffRoutes: RouteTable<StaffRoutes> = {
  People: { screen: PeopleScreen, path: 'staff/people', access: 'staff' },
  Person: { screen: PersonScreen, path: 'staff/people/:uid', access: 'staff' },
  AuditLog: { screen: AuditLogScreen, path: 'staff/log', access: 'staff' },
  Content: { screen: ContentScreen, path: 'staff/entries', access: 'staff' },
  Entries: { screen: EntriesScreen, path: 'staff/entries/:kind', access: 'staff' },
  EditEntry: { screen: EditEntryScreen, path: 'staff/entries/:kind/edit', access: 'staff' },
};
