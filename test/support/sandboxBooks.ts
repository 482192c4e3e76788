import { sumBy } from 'es-toolkit';

/** What the sandbox provider has really taken, refunded and paid out, as lists of `{ key, amount }`. */
export async function sandboxBooks({ db, now }) {
  const all = async name =>
    (await db.collection(name).get()).docs.map(doc => ({ key: doc.id, ...doc.data() }));
  const [charges, payouts] = await Promise.all([all('sandboxCharges'), all('sandboxPayouts')]);
  return {
    taken: charges.filter(charge => charge.landsAt && charge.landsAt.toMillis() <= now()),
    refunds: charges.flatMap(charge => charge.refunds),
    payouts,
  };
}

export const total = rows => sumBy(rows, row => row.amount);
