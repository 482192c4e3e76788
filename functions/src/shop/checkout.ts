import type { WriteBatch } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/core/errors';
import { isOverdue, opened } from '../../../domain/core/stateTable';
import { addressContentSchema, type Destination } from '../../../domain/shop/address';
import { meets, offerFor, totalOf, type Line, type Wanted } from '../../../domain/shop/cart';
import { GEAR_ORDER_TABLE, gearOrderSchema } from '../../../domain/shop/order';
import { MAX_UNPAID_ORDERS, placeGearOrder } from '../../../domain/shop/ordering';
import { productSchema } from '../../../domain/shop/product';
import { accept, handle } from '../core/calls';
import type { Server } from '../core/server';
import { storedTracked } from '../core/steps';
import { amend, parseDoc, parseIfPresent } from '../core/store';
import { gatewayOf } from '../payments/payable';
import { orderRef, ordersOf } from './orders';
import { afterSelling, productRefs } from './stock';

async function destinationOf({ db }: Server, uid: string, addressId: string): Promise<Destination> {
  const address = await db.doc(`addresses/${addressId}`).get();
  if (address.get('userId') !== uid) throw new Refusal('addressGone');
  return accept(addressContentSchema, address.data());
}

async function checkFewUnpaid(server: Server, uid: string): Promise<void> {
  const { docs } = await ordersOf(server, uid).where('status', '==', 'pending').get();
  const unpaid = docs.filter(doc => !isOverdue(parseDoc(doc, gearOrderSchema), server.now()));
  if (unpaid.length >= MAX_UNPAID_ORDERS)
    throw new Refusal('unpaidOrders', { limit: MAX_UNPAID_ORDERS });
}

/** Prices the lines. The batch commits only if none of their products has changed since. */
async function takeStock(
  server: Server,
  batch: WriteBatch,
  wanted: readonly Wanted[],
): Promise<Line[]> {
  const products = (await server.db.getAll(...productRefs(server, wanted))).flatMap(snapshot => {
    const product = parseIfPresent(snapshot, productSchema);
    if (product)
      batch.update(snapshot.ref, afterSelling(product, wanted), {
        lastUpdateTime: snapshot.updateTime,
      });
    return product ?? [];
  });
  return wanted.map(line => {
    const offer = offerFor(line, products);
    if (!offer || !meets(offer, line)) throw new Refusal('cartChanged');
    return offer;
  });
}

export const placeOrderHandler = handle(
  placeGearOrder,
  async (server, { id, items, addressId }, { uid }) => {
    gatewayOf(server);
    const ref = orderRef(server, id);
    const earlier = await amend(ref, async (current, batch) => {
      if (current.exists) return null;
      const [lines, address] = await Promise.all([
        takeStock(server, batch, items),
        destinationOf(server, uid, addressId),
        checkFewUnpaid(server, uid),
      ]);
      const at = server.now();
      const order = opened(
        GEAR_ORDER_TABLE,
        { action: 'order', by: 'buyer', at },
        {
          id,
          status: 'pending',
          userId: uid,
          address,
          shipment: null,
          items: lines.map(line => ({ ...line, returning: 0, returned: 0, claim: null })),
          total: totalOf(lines),
          chargeId: null,
          deliveredAt: null,
          createdAt: at,
        },
      );
      return { ...storedTracked(order), photoUrls: lines.flatMap(line => line.photoUrl ?? []) };
    }).catch(async (error: unknown) => {
      // A repeat of this very call may be what took the last of the stock.
      const current = await ref.get();
      if (!current.exists) throw error;
      return current;
    });
    if (!earlier.exists) return { id, items };
    if (earlier.get('userId') !== uid) throw new Refusal('notAllowed');
    return parseDoc(earlier, placeGearOrder.result);
  },
);
