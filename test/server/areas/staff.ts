import { changeStanding } from '../../../domain/staff/people';

export const access = Object.fromEntries(
  [
    'findPeople',
    'getPerson',
    'changeStanding',
    'listEntries',
    'openEntry',
    'saveEntry',
    'archiveEntry',
  ].map(name => [`staff.${name}`, 'staff']),
);

export async function useEverything({ server, call, newRider }, leaver) {
  const [staff, target] = [await newRider({ role: 'staff' }), await newRider()];
  await call(staff, changeStanding, {
    uid: leaver.uid,
    change: 'grant',
    reason: `${leaver.displayName} joins`,
  });
  await call({ ...leaver, role: 'staff' }, changeStanding, {
    uid: target.uid,
    change: 'suspend',
    reason: 'Spam',
  });
  await call(staff, changeStanding, { uid: leaver.uid, change: 'revoke', reason: 'Left' });

  return async () => {
    const { docs } = await server.db
      .collection('auditLog')
      .where('riderId', '==', target.uid)
      .get();
    expect(docs.map(entry => entry.data())).toMatchObject([
      { actorId: null, action: 'staff.audit.suspend', reason: 'Spam' },
    ]);
  };
}
