import type { EntryKind } from '../../../domain/staff/editing';

export type StaffRoutes = {
  People: undefined;
  Person: { uid: string };
  AuditLog: undefined;
  Content: undefined;
  Entries: { kind: EntryKind };
  EditEntry: { kind: EntryKind; id?: string };
};
