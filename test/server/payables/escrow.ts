import { plainDocument } from '../../../domain/core/documents';
import { openSteps } from '../../../domain/core/stateTable';
import { ESCROW_TABLE, stepEscrow } from '../../../domain/market/escrow';
import { unique } from '../../support/makers';
import { marketMakers } from '../../support/market';

export const kind = 'escrow';
export const jobs = ['escrowDeadlines', 'remindBuyers'];
export const mustSee = ESCROW_TABLE.steps.map(step => step.action);

const HOLDING = ['paid', 'handed_over', 'disputed'];

export async function begin(kit) {
  const { server, call, newRider } = kit;
  const market = marketMakers(kit);
  const [made, ...buyers] = await Promise.all([
    market.newSeller(),
    newRider(),
    newRider(),
    newRider(),
  ]);
  const { seller, staff } = made;
  const everyone = [seller, staff, ...buyers];
  const ofSeller = async name =>
    (await server.db.collection(name).where('sellerId', '==', seller.uid).get()).docs.map(
      plainDocument,
    );
  // Prices tell listings apart, and a count tells orders apart, so that random ids never decide a pick.
  let count = 0;

  async function ordering(random) {
    const live = (await ofSeller('listings'))
      .filter(listing => listing.status === 'live')
      .sort((a, b) => a.price - b.price);
    const listing =
      live.length < 2
        ? await market.newListing({ price: 10_000 + count }, made)
        : random.pick(live.map(({ id, price }) => ({ id, content: { price } })));
    const [buyer, id] = [
      random.pick([seller, ...buyers, ...buyers]),
      unique(`order${1000 + count++}`),
    ];
    return () => market.hold(buyer, listing, id);
  }

  return {
    orders: async () =>
      (await ofSeller('escrowOrders')).map(order => ({
        ...order,
        payer: buyers.find(({ uid }) => uid === order.buyerId),
        awaitsPayment: order.status === 'awaiting_payment' && order.dueAt > server.now(),
        held: HOLDING.includes(order.status) ? order.amount : 0,
        released: order.status === 'completed' ? order.amount : 0,
        compensated: 0,
      })),

    nextMove(random, orders) {
      const allowed = orders.flatMap(order =>
        Object.entries({ buyer: order.payer, seller, staff }).flatMap(([side, who]) =>
          openSteps(ESCROW_TABLE, order, side, server.now()).map(step => ({ order, step, who })),
        ),
      );
      const roll = random.share();
      if (allowed.length === 0 || roll < 0.25) return ordering(random);
      const { order, step, who } =
        roll < 0.85
          ? random.pick(allowed)
          : {
              order: random.pick(orders),
              step: random.pick(ESCROW_TABLE.steps),
              who: random.pick(everyone),
            };
      return () =>
        call(who, stepEscrow, {
          id: order.id,
          action: step.action,
          seen: order.version,
          reason: step.needs && 'Because',
        });
    },

    async check(orders) {
      for (const listing of await ofSeller('listings')) {
        const claims = orders.filter(
          order => order.listingId === listing.id && order.held + order.released > 0,
        );
        expect(claims.map(order => (order.held ? 'reserved' : 'sold'))).toEqual(
          ['reserved', 'sold'].filter(status => status === listing.status),
        );
      }
    },
  };
}
