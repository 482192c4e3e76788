import type { z } from 'zod';
import { claimSchema, fileClaim, type Claim } from '../../../domain/shop/claim';
import { gearOrderSchema, type GearOrder } from '../../../domain/shop/order';
import {
  askReturn,
  placeGearOrder,
  shipGearOrder,
  type Basket,
  type shipmentSchema,
} from '../../../domain/shop/ordering';
import { call } from '../firebase/call';
import { requiredDocFeed, type Feed } from '../firebase/listen';
import { readIfAllowed, readPage, type Cursor, type Page, type Selection } from '../firebase/read';

const ORDERS = { from: 'gearOrders', schema: gearOrderSchema };

/** Those to ship have taken fewer steps, so they come before those on their way. */
export const ORDERS_TO_DELIVER: Selection<GearOrder> = {
  ...ORDERS,
  where: [['status', 'in', ['paid', 'shipped']]],
  orderBy: [
    ['version', 'asc'],
    ['enteredAt', 'asc'],
  ],
};

export const OPEN_RETURNS: Selection<GearOrder> = {
  ...ORDERS,
  where: [['status', '==', 'return_requested']],
  orderBy: [['enteredAt', 'asc']],
};

export const OPEN_CLAIMS: Selection<Claim> = {
  from: 'gearClaims',
  schema: claimSchema,
  where: [['status', '==', 'open']],
  orderBy: [['enteredAt', 'asc']],
};

export function readGearOrders(uid: string, after: Cursor | null): Promise<Page<GearOrder>> {
  return readPage(
    { ...ORDERS, where: [['userId', '==', uid]], orderBy: [['createdAt', 'desc']] },
    after,
  );
}

export function findGearOrder(id: string): Promise<GearOrder | null> {
  return readIfAllowed(`gearOrders/${id}`, gearOrderSchema);
}

export function gearOrderFeed(id: string): Feed<GearOrder> {
  return requiredDocFeed(`gearOrders/${id}`, gearOrderSchema);
}

export function claimFeed(id: string): Feed<Claim> {
  return requiredDocFeed(`gearClaims/${id}`, claimSchema);
}

export function sendGearOrder(order: z.input<typeof placeGearOrder.input>): Promise<Basket> {
  return call(placeGearOrder, order);
}

export function sendShipment(
  { id, version, status }: GearOrder,
  shipment: z.input<typeof shipmentSchema>,
): Promise<void> {
  return call(shipGearOrder, {
    id,
    seen: version,
    action: status === 'paid' ? 'ship' : 'retrack',
    ...shipment,
  });
}

export function sendReturn({ id, version }: GearOrder, quantities: number[]): Promise<void> {
  return call(askReturn, { id, seen: version, quantities });
}

export function sendClaim(claim: z.input<typeof fileClaim.input>): Promise<void> {
  return call(fileClaim, claim);
}
