import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { accountSchema } from '../../../domain/accounts/account';
import { profileSchema } from '../../../domain/accounts/profile';
import { Refusal } from '../../../domain/core/errors';
import { emailField } from '../../../domain/input/contact';
import { parseMobile } from '../../../domain/input/phone';
import { findPeople, getPerson, type Person } from '../../../domain/staff/people';
import { findUser } from '../accounts/users';
import { handle } from '../core/calls';
import type { Backend, Handler } from '../core/server';
import { parseDoc } from '../core/store';

const MAX_FOUND = 20;

async function personOf(server: Backend, profile: DocumentSnapshot): Promise<Person | null> {
  const [account, user] = await Promise.all([
    server.db.doc(`accounts/${profile.id}`).get(),
    findUser(server, { uid: profile.id }),
  ]);
  if (!profile.exists || !account.exists || !user) return null;
  const { status, statusReason } = parseDoc(account, accountSchema);
  return {
    ...parseDoc(profile, profileSchema),
    status,
    statusReason,
    email: user.email ?? null,
    phone: user.phoneNumber ?? null,
    verified: user.emailVerified || !!user.phoneNumber,
  };
}

export async function readPerson(server: Backend, uid: string): Promise<Person> {
  const person = await personOf(server, await server.db.doc(`users/${uid}`).get());
  if (!person) throw new Refusal('notFound');
  return person;
}

async function findProfiles(server: Backend, query: string): Promise<DocumentSnapshot[]> {
  const users = server.db.collection('users');
  const email = emailField.safeParse(query).data;
  const phoneNumber = parseMobile(query);
  const address = email ? { email } : phoneNumber && { phoneNumber };
  if (address) {
    const user = await findUser(server, address);
    return user ? [await users.doc(user.uid).get()] : [];
  }
  const matching = query
    ? users.where('displayName', '>=', query).where('displayName', '<', `${query}\u{10FFFF}`)
    : users.where('role', '==', 'staff');
  return (await matching.limit(query ? MAX_FOUND : 100).get()).docs;
}

export const peopleHandlers: Handler[] = [
  handle(findPeople, async (server, { query }) => {
    const people = await Promise.all(
      (await findProfiles(server, query)).map(profile => personOf(server, profile)),
    );
    return people.filter(person => person !== null);
  }),
  handle(getPerson, (server, { uid }) => readPerson(server, uid)),
];
