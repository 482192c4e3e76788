import { setRole, setSuspension } from '../../functions/src/accounts/users';
import { AREAS } from '../../functions/src/areas';
import { outcome, useTestServer } from '../support/server';
import { AREA_CHECKS } from './areas';

const EXPECTED_ACCESS = Object.assign({}, ...AREA_CHECKS.map(area => area.access));
const { server, call, newRider } = useTestServer();
const contracts = AREAS.flatMap(area => area.handlers.map(handler => handler.contract));

const VERIFIED = ['rider', 'merchant', 'staff', 'demoted'];
const SIGNED_IN = [...VERIFIED, 'unverified', 'suspended', 'noProfile'];
const ADMITTED = {
  anyone: [...SIGNED_IN, 'signedOut', 'revoked'],
  signedIn: SIGNED_IN,
  rider: [...VERIFIED, 'unverified'],
  verified: VERIFIED,
  merchant: ['merchant'],
  staff: ['staff'],
};

test('every call is listed once', () => {
  expect(contracts.map(contract => contract.name).sort()).toEqual(
    Object.keys(EXPECTED_ACCESS).sort(),
  );
});

test('every call admits exactly the callers that it is meant for', async () => {
  const [rider, merchant, staff, demoted, suspended] = await Promise.all(
    ['rider', 'merchant', 'staff', 'staff', 'staff'].map(role => newRider({ role })),
  );
  await setRole(server, demoted.uid, 'rider');
  await setSuspension(server, suspended.uid, 'Spam');
  const callers = {
    rider,
    merchant,
    staff,
    demoted,
    suspended,
    signedOut: null,
    noProfile: { ...staff, uid: 'gone' },
    unverified: { ...rider, emailVerified: false },
    revoked: { ...staff, signedInAt: staff.signedInAt - 60_000 },
  };

  // No contract takes a string, so whoever gets as far as validation was let in, and nothing runs.
  const admittedTo = async contract => {
    const outcomes = await Promise.all(
      Object.values(callers).map(identity => outcome(call(identity, contract, 'nonsense'))),
    );
    return Object.keys(callers)
      .filter((_, index) => outcomes[index] === 'invalidInput')
      .sort();
  };
  for (const contract of contracts) {
    expect([contract.name, await admittedTo(contract)]).toEqual([
      contract.name,
      [...ADMITTED[EXPECTED_ACCESS[contract.name]]].sort(),
    ]);
  }
});
