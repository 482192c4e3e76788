import { sumBy } from 'es-toolkit';
import { openSteps } from '../../../domain/core/stateTable';
import { fileClaim } from '../../../domain/shop/claim';
import { GEAR_ORDER_TABLE } from '../../../domain/shop/order';
import { unique } from '../../support/makers';
import { shopMakers } from '../../support/shop';

export const kind = 'gear';
export const jobs = ['expireGearOrders'];
export const mustSee = ['expire', 'giveUp', 'cancel', 'refund', 'refuse', 'uphold'];
/** Half of its orders start out delivered, so it needs fewer runs to reach every refund. */
export const share = 0.5;

const SUPPLY = 12;

/** What the buyer should have had back for an item, in all. */
const dueFor = ({ claim, price, qty, returned }) =>
  (claim === 'confirmed' ? 3 * qty : returned) * price;

export async function begin(kit) {
  const { server, call } = kit;
  const shop = shopMakers(kit);
  const [product, buyer, stranger] = await Promise.all([
    shop.newProduct({ price: 333, stock: { M: SUPPLY, L: SUPPLY } }),
    shop.newBuyer(),
    kit.newRider(),
  ]);
  const { staff } = product;
  const photoUrls = [await kit.newPhoto(buyer.uid, 'private')];
  // A count tells orders apart, so that random ids never decide a pick.
  let count = 0;
  const restocked = new Map();

  function ordering(random) {
    const items = random
      .some(['M', 'L'], random.between(1, 2))
      .map(size => product.line(size, random.between(1, 3)));
    const id = unique(`order${1000 + count++}`);
    return random.share() < 0.5
      ? () => shop.place(buyer, items, id)
      : () => shop.deliver(buyer, staff, items, id);
  }

  function claiming(random, { id, items }) {
    const position = random.between(0, items.length - 1);
    if (items[position].claim === null)
      return () => call(buyer, fileClaim, { orderId: id, position, reason: 'Fake', photoUrls });
    const [who, action, reason] =
      items[position].claim === 'rejected'
        ? [buyer, 'appeal', 'Look again']
        : random.pick([
            [staff, 'uphold'],
            [staff, 'uphold'],
            [staff, 'reject', 'Genuine'],
            [buyer, 'uphold'],
          ]);
    return () => shop.stepClaim(who, `${id}_${position}`, action, { reason });
  }

  function stepping(random, { order: { id, items, version: seen }, step: { action, needs }, who }) {
    const quantities = items.map(item =>
      random.between(Math.min(1, item.qty - item.returned), item.qty - item.returned),
    );
    if (action === 'askReturn') return () => shop.askReturn(who, id, quantities, { seen });
    if (action === 'ship' || action === 'retrack')
      return () => shop.ship(who, id, { seen, action });
    return () => shop.step(who, id, action, { seen, reason: needs && 'Because' });
  }

  return {
    orders: async () =>
      (await shop.ordersOf(buyer)).map(order => {
        const refunded = sumBy(order.items, item => Math.min(dueFor(item), item.qty * item.price));
        const compensated = sumBy(order.items, dueFor) - refunded;
        return {
          ...order,
          timeline: compensated > 0 ? [...order.timeline, { action: 'uphold' }] : order.timeline,
          payer: buyer,
          awaitsPayment: order.status === 'pending' && order.dueAt > server.now(),
          held: ['pending', 'cancelled'].includes(order.status) ? 0 : order.total - refunded,
          released: 0,
          compensated,
        };
      }),

    nextMove(random, orders) {
      const allowed = orders.flatMap(order =>
        Object.entries({ buyer, staff }).flatMap(([side, who]) =>
          openSteps(GEAR_ORDER_TABLE, order, side, server.now()).map(step => ({
            order,
            step,
            who,
          })),
        ),
      );
      const delivered = orders.filter(order => order.deliveredAt);
      const roll = random.share();
      if (delivered.length > 0 && roll < 0.25)
        return claiming(random, random.pick(delivered.slice(-2)));
      if (allowed.length === 0 || roll < 0.4) return ordering(random);
      return stepping(
        random,
        roll < 0.9
          ? random.pick(allowed)
          : {
              order: random.pick(orders),
              step: random.pick(GEAR_ORDER_TABLE.steps),
              who: random.pick([buyer, staff, stranger]),
            },
      );
    },

    /** Every unit is on the shelf, in an order, lost on its way, or was sent back as a known counterfeit. */
    async check(orders) {
      const { sizes, stock } = await kit.read(`products/${product.id}`);
      const items = orders
        .filter(order => order.status !== 'cancelled' || order.shipment)
        .flatMap(order =>
          order.items.map((item, position) => ({ ...item, key: `${order.id}_${position}` })),
        );
      for (const { key, claim, returned } of items)
        if (claim !== 'confirmed') restocked.set(key, returned);
      for (const size of sizes) {
        const out = sumBy(
          items.filter(item => item.sizeId === size.sizeId),
          item => item.qty - restocked.get(item.key),
        );
        expect([size.stock, size.sold]).toEqual([SUPPLY - out, out]);
        expect(size.stock).toBeGreaterThanOrEqual(0);
      }
      expect(stock).toBe(sumBy(sizes, size => size.stock));
    },
  };
}
