import { savePayoutAccount } from '../../../domain/payments/payoutAccount';

export const access = {
  'payments.start': 'rider',
  'payments.check': 'rider',
  'payments.savePayoutAccount': 'verified',
};

export async function useEverything({ server, call }, leaver) {
  await call(leaver, savePayoutAccount, {
    method: 'alipay',
    holder: leaver.displayName,
    number: leaver.phone,
  });
  return async () => expect((await server.db.collection('keptPayoutAccounts').get()).size).toBe(0);
}
