import { payInSandbox } from '../../dev/payments/sandboxGateway';
import { startEscrow, stepEscrow } from '../../domain/market/escrow';
import { saveListing, stepListing } from '../../domain/market/selling';
import { startPayment } from '../../domain/payments/payment';
import { savePayoutAccount } from '../../domain/payments/payoutAccount';
import { unique } from './makers';

const YEAR = new Date().getFullYear() - 2;

export const CARD = { method: 'bank', holder: 'Card Holder', number: '6200000000000005' };
export const BIKE = {
  year: YEAR,
  registeredMonth: `${YEAR}-06`,
  km: 8000,
  price: 15_000,
  city: '110100',
  transfers: 0,
  emission: 'china4',
  faults: '',
  description: 'Garaged.',
};

/** Makes listings and orders through the real handlers. `kit` is a test server, or the journeys' back end. */
export function marketMakers({ server, call, newRider, newModel, newPhoto }) {
  const read = async path => (await server.db.doc(path).get()).data();
  const stepper =
    (collection, contract) =>
    async (who, id, action, more = {}) =>
      call(who, contract, {
        id,
        action,
        seen: (await read(`${collection}/${id}`)).version,
        ...more,
      });

  const market = {
    listing: id => read(`listings/${id}`),
    order: id => read(`escrowOrders/${id}`),
    stepListing: stepper('listings', stepListing),
    stepOrder: stepper('escrowOrders', stepEscrow),

    /** A rider who can sell, with the content of a listing and a staff member to approve it. */
    async newSeller(rider?) {
      const [seller, staff] = await Promise.all([rider ?? newRider(), newRider({ role: 'staff' })]);
      const brandId = unique('brand-');
      const [model, photoUrls] = await Promise.all([
        newModel({ brandId }),
        Promise.all([1, 2, 3].map(() => newPhoto(seller.uid))),
        server.db
          .doc(`brands/${brandId}`)
          .set({ name: '远山', nameEn: 'Farhill', country: 'CN', logoUrl: null }),
        call(seller, savePayoutAccount, CARD),
      ]);
      return {
        seller,
        staff,
        brandId,
        title: `Farhill ${model.name}`,
        content: { ...BIKE, modelId: model.id, photoUrls },
      };
    },

    async submit(fields = {}, from?) {
      const made = from ?? (await market.newSeller());
      const [id, content] = [unique('listing-'), { ...made.content, ...fields }];
      await call(made.seller, saveListing, { id, ...content });
      return { ...made, id, content };
    },

    async newListing(fields = {}, from?) {
      const listing = await market.submit(fields, from);
      await market.stepListing(listing.staff, listing.id, 'approve');
      return listing;
    },

    async hold(buyer, listing, id = unique('order-')) {
      return (
        await call(buyer, startEscrow, { id, listingId: listing.id, price: listing.content.price })
      ).orderId;
    },

    async pay(buyer, orderId, outcome = 'succeed') {
      const { ticket } = await call(buyer, startPayment, { kind: 'escrow', orderId });
      await payInSandbox(server, ticket, outcome);
    },

    async newPaidOrder(given = {}) {
      const [listing, buyer] = await Promise.all([
        given.listing ?? market.newListing(),
        given.buyer ?? newRider(),
      ]);
      const id = await market.hold(buyer, listing);
      await market.pay(buyer, id);
      return { id, listing, buyer, seller: listing.seller, staff: listing.staff };
    },

    /** What the provider took for an order, gave back, and paid out. */
    async moneyOf(orderId, kind = 'escrow') {
      const rows = async name => {
        const prefix = `${kind}_${orderId}.`;
        return (
          await server.db
            .collection(name)
            .orderBy('__name__')
            .startAt(prefix)
            .endAt(`${prefix}~`)
            .get()
        ).docs.map(doc => doc.data());
      };
      const total = list => list.reduce((sum, row) => sum + row.amount, 0);
      const charges = await rows('sandboxCharges');
      return {
        taken: total(charges.filter(charge => charge.landsAt)),
        refunded: total(charges.flatMap(charge => charge.refunds)),
        paidOut: total(await rows('sandboxPayouts')),
      };
    },

    async noticesOf({ uid }) {
      const { docs } = await server.db.collection('notices').where('userId', '==', uid).get();
      return docs
        .map(doc => doc.get('key'))
        .filter(key => key !== 'welcome')
        .sort();
    },
  };
  return market;
}
