import { unique } from './makers';

/**
 * What Hairpin relies on from a payment provider. An adapter's test runs it against the provider's
 * test environment. `pay` and `decline` act as the payer on a ticket, `balance` gives the yuan in
 * Hairpin's account there, and `account` is one that can be paid out to.
 */
export function describeGateway(name, { gateway, pay, decline, balance, account }) {
  const request = () => ({
    key: `escrow_${crypto.randomUUID()}.1`,
    amount: 100,
    description: '测试',
    expiresAt: Date.now() + 600_000,
  });
  const paidCharge = async () => {
    const charge = request();
    await pay((await gateway.charge(charge)).ticket);
    return charge.key;
  };
  const change = async work => {
    const before = await balance();
    await work();
    return (await balance()) - before;
  };
  const twice = work => () => Promise.all([work(), work()]).then(work);

  describe(`${name} keeps the gateway contract`, () => {
    test('a charge is pending until it is paid, and then tells its amount', async () => {
      const charge = request();
      expect(await gateway.verify(charge.key)).toEqual({ state: 'pending' });
      const { ticket } = await gateway.charge(charge);
      expect(await gateway.verify(charge.key)).toEqual({ state: 'pending' });
      await pay(ticket);
      expect(await gateway.verify(charge.key)).toEqual({ state: 'paid', amount: 100 });
    });

    test('one key takes money once', async () => {
      const charge = request();
      const opened = [await gateway.charge(charge), await gateway.charge(charge)];
      expect(await change(() => Promise.allSettled(opened.map(({ ticket }) => pay(ticket))))).toBe(
        100,
      );
    });

    test('a failed charge can be neither paid nor refunded', async () => {
      const charge = request();
      const { ticket } = await gateway.charge(charge);
      await decline(ticket);
      expect(await change(() => Promise.allSettled([pay(ticket)]))).toBe(0);
      expect(await gateway.verify(charge.key)).toEqual({ state: 'failed' });
      await expect(
        gateway.refund({ key: unique(), chargeKey: charge.key, amount: 1 }),
      ).rejects.toThrow();
    });

    test('refunds may be partial, count once per key, and never exceed the charge', async () => {
      const chargeKey = await paidCharge();
      const first = { key: unique(), chargeKey, amount: 60 };
      expect(await change(twice(() => gateway.refund(first)))).toBe(-60);
      await expect(gateway.refund({ key: unique(), chargeKey, amount: 41 })).rejects.toThrow();
      expect(await change(() => gateway.refund({ key: unique(), chargeKey, amount: 40 }))).toBe(
        -40,
      );
    });

    test('a payout counts once per key, to an account or to a payer', async () => {
      for (const to of [account, { payerOf: await paidCharge() }]) {
        const payout = { key: unique(), amount: 30, to };
        expect(await change(twice(() => gateway.payOut(payout)))).toBe(-30);
      }
    });
  });
}
