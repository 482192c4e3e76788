import type { z } from 'zod';
import { profileSchema, type Profile } from '../../../domain/accounts/profile';
import { auditEntrySchema, type AuditEntry } from '../../../domain/staff/audit';
import { changeStanding, findPeople, getPerson, type Person } from '../../../domain/staff/people';
import { call } from '../firebase/call';
import { readByIds, readPage, type Cursor, type Page } from '../firebase/read';

export function searchPeople(query: string): Promise<Person[]> {
  return call(findPeople, { query });
}

export function readPerson(uid: string): Promise<Person> {
  return call(getPerson, { uid });
}

export function sendStanding(request: z.input<typeof changeStanding.input>): Promise<void> {
  return call(changeStanding, request);
}

export interface LoggedAction extends AuditEntry {
  actor: Profile | null;
  rider: Profile | null;
}

/** The whole log, or what concerns one rider. */
export async function readAuditLog(
  riderId: string | undefined,
  after: Cursor | null,
): Promise<Page<LoggedAction>> {
  const page = await readPage(
    {
      from: 'auditLog',
      schema: auditEntrySchema,
      where: riderId ? [['riderId', '==', riderId]] : [],
      orderBy: [['createdAt', 'desc']],
    },
    after,
  );
  const people = await readByIds(
    { from: 'users', schema: profileSchema },
    page.items.flatMap(entry => [entry.actorId ?? [], entry.riderId ?? []].flat()),
  );
  return {
    ...page,
    items: page.items.map(entry => ({
      ...entry,
      actor: people.get(entry.actorId ?? '') ?? null,
      rider: people.get(entry.riderId ?? '') ?? null,
    })),
  };
}
