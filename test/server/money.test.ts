import { readdirSync } from 'node:fs';
import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { answerCharge, payInSandbox } from '../../dev/payments/sandboxGateway';
import { seededRandom } from '../../dev/seed/random';
import { DAY, MINUTE } from '../../domain/core/time';
import { checkPayment, startPayment } from '../../domain/payments/payment';
import { sandboxBooks, total } from '../support/sandboxBooks';
import { useTestServer } from '../support/server';

jest.mock('firebase-functions/logger');

/**
 * Each file in payables/ describes one kind of order, and exports:
 * - `kind`, and `jobs`, the names of the jobs that move its orders on;
 * - `mustSee`: the timeline actions that the runs have to reach between them;
 * - optionally `share`, the part of the runs that it gets;
 * - `begin(kit)`, which sets up a run and gives
 *   - `nextMove(random, orders)`: a function that does something, rightly or wrongly, and may be called twice;
 *   - `orders()`: the run's orders, each with `id`, `timeline`, `payer`, `awaitsPayment`, and what its
 *     state says is `held`, `released` and `compensated`;
 *   - `check(orders)`: asserts the kind's own invariants.
 */
const KINDS = readdirSync(`${__dirname}/payables`).map(file =>
  jest.requireActual(`./payables/${file}`),
);
const SEED = Number(process.env.MONEY_SEED ?? 2027);
const RUNS = Number(process.env.MONEY_RUNS ?? 6);

const kit = useTestServer();
const { server, call, advance, runJob } = kit;
const sandbox = server.gateway;
const OUTAGE = 'Gateway outage';
afterEach(() => (server.gateway = sandbox));

/** A gateway that fails every call, either before it acts or after. */
const failing = afterActing =>
  mapValues(sandbox, method => async request => {
    if (afterActing) await method(request);
    throw new Error(OUTAGE);
  });

async function attempt(move) {
  try {
    await move();
  } catch (error) {
    if (
      !(error.errors ?? [error]).every(cause => cause.message === OUTAGE) &&
      error.name !== 'Refusal'
    )
      throw error;
  }
}

async function checkBooks(kind, run, { settled }) {
  const [orders, ledger, books] = await Promise.all([
    run.orders(),
    server.db.collection('ledger').get(),
    sandboxBooks(server),
  ]);
  for (const order of orders) {
    const rows = ledger.docs.map(doc => doc.data()).filter(row => row.orderId === order.id);
    const [received, released, refunded, compensated, sent] = [
      'received',
      'release',
      'refund',
      'compensation',
      'sent',
    ].map(type => total(rows.filter(row => row.type === type)));
    const real = mapValues(books, list =>
      total(list.filter(({ key }) => key.startsWith(`${kind}_${order.id}.`))),
    );

    expect(received).toBe(order.held + released + refunded);
    expect([released, compensated]).toEqual([order.released, order.compensated]);
    const recorded = { taken: received, refunds: refunded, payouts: released + compensated };
    expect(real.taken).toBeGreaterThanOrEqual(recorded.taken);
    expect(real.refunds).toBeLessThanOrEqual(recorded.refunds);
    expect(real.payouts).toBeLessThanOrEqual(recorded.payouts);
    if (settled)
      expect({ ...real, sent }).toEqual({ ...recorded, sent: recorded.refunds + recorded.payouts });
  }
  await run.check(orders);
  return orders;
}

test.each(KINDS)(
  '$kind orders: money in equals held plus released plus refunded, and nothing is paid twice',
  async ({ kind, jobs, mustSee, begin, share = 1 }) => {
    const allJobs = ['checkCharges', ...jobs, 'settleDebts'];
    const seen = new Set();

    const payment = (random, orders) => {
      const waiting = orders.filter(order => order.awaitsPayment);
      const { id: orderId, payer } = random.pick(waiting.length > 0 ? waiting : orders);
      const outcome = random.pick([
        'succeed',
        'succeed',
        'succeed',
        'callBackTwice',
        'noCallback',
        'decline',
        'hang',
      ]);
      return async () => {
        const { ticket } = await call(payer, startPayment, { kind, orderId });
        if (ticket && outcome === 'noCallback') return answerCharge(server, ticket, 'succeed');
        if (ticket) await payInSandbox(server, ticket, outcome);
        await call(payer, checkPayment, { kind, orderId });
      };
    };
    const timePassing = random => async () => {
      advance(random.pick([MINUTE, 14 * MINUTE, 21 * MINUTE, DAY, 5 * DAY, 7 * DAY, 7 * DAY]));
      for (const job of random.some(allJobs, random.between(1, allJobs.length)))
        await attempt(() => runJob(job));
    };

    const play = async dice => {
      const run = await begin(kit);
      let orders = [];
      for (const random of dice.map(seededRandom)) {
        const roll = random.share();
        const paying =
          orders.length > 0 && roll < (orders.some(order => order.awaitsPayment) ? 0.55 : 0.03);
        const move = paying
          ? payment(random, orders)
          : roll > 0.87
            ? timePassing(random)
            : await run.nextMove(random, orders);
        server.gateway = random.share() < 0.2 ? failing(random.share() < 0.5) : sandbox;
        const repeat = random.share();
        await Promise.all([attempt(move), repeat < 0.02 && attempt(move)]);
        if (repeat > 0.75) await attempt(move);
        orders = await checkBooks(kind, run, { settled: false });
      }
      server.gateway = sandbox;
      advance(8 * DAY);
      for (const job of allJobs) await runJob(job);
      for (const order of await checkBooks(kind, run, { settled: true }))
        order.timeline.forEach(({ action }) => seen.add(action));
    };

    await fc.assert(
      fc.asyncProperty(fc.array(fc.noBias(fc.integer()), { minLength: 50, maxLength: 50 }), play),
      { seed: SEED, numRuns: Math.ceil(RUNS * share), endOnFailure: true },
    );
    expect(mustSee.filter(action => !seen.has(action))).toEqual([]);
  },
  RUNS * MINUTE,
);
