import { emailField } from '../domain/input/contact';
import { Refusal } from '../domain/core/errors';
import { standingChangesFor } from '../domain/staff/people';
import { findUser, setRole } from '../functions/src/accounts/users';
import { auditWithin } from '../functions/src/staff/audit';
import { readPerson } from '../functions/src/staff/people';
import { command, withProject } from './operator';

command(async () => {
  const email = emailField.safeParse(process.argv[2]).data;
  if (!email) throw new Error('Usage: npm run grant-staff -- EMAIL');

  await withProject(async backend => {
    const user = await findUser(backend, { email });
    const opened =
      user?.emailVerified && (await backend.db.doc(`accounts/${user.uid}`).get()).exists;
    if (!opened)
      throw new Error(
        `${email} has no verified account. Sign up in the app and verify the address first.`,
      );

    const person = await readPerson(backend, user.uid);
    await setRole(backend, user.uid, 'staff', transaction => {
      if (!standingChangesFor(person).includes('grant')) throw new Refusal('notEligibleForStaff');
      auditWithin(transaction, backend, {
        actorId: null,
        action: 'staff.audit.grant',
        subject: '',
        riderId: user.uid,
      });
    });
    console.log(`${person.displayName} (${email}) is on the staff.`);
  });
});
