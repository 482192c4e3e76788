import { payInSandbox } from '../../dev/payments/sandboxGateway';
import { plainDocument } from '../../domain/core/documents';
import { startPayment } from '../../domain/payments/payment';
import { fileClaim, stepClaim } from '../../domain/shop/claim';
import {
  askReturn,
  placeGearOrder,
  shipGearOrder,
  stepGearOrder,
} from '../../domain/shop/ordering';
import { saveEntry } from '../../domain/staff/editing';
import { unique } from './makers';
import { marketMakers } from './market';

const words = (en: string) => ({ zh: en, en });
export const HOME = {
  recipient: 'Lin',
  phone: '+8613800138000',
  city: '440300',
  street: '18 Example Road',
};

/** Makes products and orders through the real handlers. `kit` is a test server, or the journeys' back end. */
export function shopMakers(kit) {
  const { server, call, newRider, newPhoto } = kit;
  const { moneyOf, noticesOf } = marketMakers(kit);
  const read = async path => plainDocument(await server.db.doc(path).get());
  const onLatest = async (who, contract, path, input) => {
    const { id, version } = await read(path);
    return call(who, contract, { id, seen: version, ...input });
  };

  const shop = {
    noticesOf,
    moneyOf: id => moneyOf(id, 'gear'),
    order: id => read(`gearOrders/${id}`),
    ordersOf: async ({ uid }) =>
      (await server.db.collection('gearOrders').where('userId', '==', uid).get()).docs.map(
        plainDocument,
      ),
    stockOf: async ({ id }) =>
      Object.fromEntries(
        (await read(`products/${id}`)).sizes.map(size => [size.label, size.stock]),
      ),
    step: (who, id, action, more = {}) =>
      onLatest(who, stepGearOrder, `gearOrders/${id}`, { action, ...more }),
    ship: (staff, id, more = {}) =>
      onLatest(staff, shipGearOrder, `gearOrders/${id}`, {
        action: 'ship',
        carrier: 'Farhill Post',
        trackingNumber: 'FP123456',
        ...more,
      }),
    askReturn: (buyer, id, quantities, more = {}) =>
      onLatest(buyer, askReturn, `gearOrders/${id}`, { quantities, ...more }),
    stepClaim: (who, id, action, more = {}) =>
      onLatest(who, stepClaim, `gearClaims/${id}`, { action, ...more }),

    async newProduct({ price = 1000, stock = { M: 5, L: 5 } } = {}) {
      const [id, name] = [unique('product-'), unique('Helmet ')];
      const [staff, photo] = await Promise.all([newRider({ role: 'staff' }), newPhoto('hairpin')]);
      const sizes = Object.entries(stock).map(([label, count]) => ({
        sizeId: label,
        label,
        stock: count,
        sold: 0,
      }));
      const content = {
        photos: [photo],
        brand: words('Farhill'),
        name: words(name),
        category: 'helmets',
        price,
        description: words('A full-face helmet.'),
        certification: words('GB 811-2022'),
        sizes,
      };
      await call(staff, saveEntry, {
        kind: 'product',
        id,
        content,
        editId: 'first',
        basedOn: null,
      });
      return {
        id,
        name,
        staff,
        line: (sizeId = 'M', qty = 1) => ({ productId: id, sizeId, qty, price }),
      };
    },

    /** A rider with an address. */
    async newBuyer(rider?, address = {}) {
      const [buyer, addressId] = [rider ?? (await newRider()), unique('address-')];
      await server.db
        .doc(`addresses/${addressId}`)
        .set({ ...HOME, ...address, userId: buyer.uid, createdAt: new Date() });
      return { ...buyer, addressId };
    },

    async place(buyer, items, id = unique('order-')) {
      return (await call(buyer, placeGearOrder, { id, items, addressId: buyer.addressId })).id;
    },

    async pay(buyer, orderId, outcome = 'succeed') {
      const { ticket } = await call(buyer, startPayment, { kind: 'gear', orderId });
      if (ticket) await payInSandbox(server, ticket, outcome);
    },

    async deliver(buyer, staff, items, orderId?) {
      const id = await shop.place(buyer, items, orderId);
      await shop.pay(buyer, id);
      await shop.ship(staff, id);
      await shop.step(buyer, id, 'confirm');
      return id;
    },

    async newDelivery(qty = 1) {
      const [product, buyer] = await Promise.all([shop.newProduct(), shop.newBuyer()]);
      const { staff } = product;
      return {
        id: await shop.deliver(buyer, staff, [product.line('M', qty)]),
        product,
        buyer,
        staff,
      };
    },

    async claim(buyer, orderId, position = 0, reason = 'The label is wrong') {
      await call(buyer, fileClaim, {
        orderId,
        position,
        reason,
        photoUrls: [await newPhoto(buyer.uid, 'private')],
      });
      return `${orderId}_${position}`;
    },
  };
  return shop;
}
