import { unionBy } from 'es-toolkit/array/unionBy';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { Refusal } from '../../domain/core/errors';
import {
  lineKey,
  lineOf,
  lineSchema,
  MAX_LINES,
  MAX_QTY,
  offerFor,
  type Wanted,
} from '../../domain/shop/cart';
import type { Basket } from '../../domain/shop/ordering';
import type { Product, Size } from '../../domain/shop/product';
import { riderStore } from './kept';
import { GUEST } from './session';

/** Only the lines that are `chosen` go to checkout. */
const cartLineSchema = lineSchema.extend({ chosen: z.boolean() });
export type CartLine = z.infer<typeof cartLineSchema>;

export const cartStore = riderStore(
  'cart',
  z.object({
    lines: z.array(cartLineSchema).catch([]),
    addressId: z.string().nullable().catch(null),
    /** The id of an order that was sent and is not known to exist. Every further try uses it. */
    placingId: z.string().nullable().catch(null),
  }),
);

function twinOf<Other extends Wanted>(line: Wanted, others: readonly Other[]): Other | undefined {
  return others.find(other => lineKey(other) === lineKey(line));
}

/** A line whose quantity falls to nothing leaves the cart. */
function changeLines(owner: string, change: (line: CartLine) => Partial<CartLine>): void {
  cartStore(owner).setState(({ lines }) => ({
    lines: lines.map(line => ({ ...line, ...change(line) })).filter(line => line.qty > 0),
  }));
}

export function changeLine(owner: string, target: Wanted, fields: Partial<CartLine>): void {
  changeLines(owner, line => (twinOf(line, [target]) ? fields : {}));
}

/** With `alone`, checkout will hold exactly this, and the rest of the cart waits. */
export function addToCart(
  owner: string,
  product: Product,
  size: Size,
  { qty, alone }: { qty: number; alone: boolean },
): void {
  const { lines } = cartStore(owner).getState();
  const added = { ...lineOf(product, size, qty), chosen: true };
  const twin = twinOf(added, lines);
  const others = lines
    .filter(line => line !== twin)
    .map(line => ({ ...line, chosen: line.chosen && !alone }));
  if (twin && !alone) added.qty += twin.qty;
  const limit = Math.min(MAX_QTY, size.stock);
  if (added.qty > limit) throw new Refusal('lineFull', { limit });
  if (!twin && others.length >= MAX_LINES) throw new Refusal('cartFull', { limit: MAX_LINES });
  cartStore(owner).setState({ lines: [added, ...others] });
}

/** Takes today's prices and stock for the chosen lines. What cannot be had stays in the cart, unchosen. */
export function acceptOffers(owner: string, products: readonly Product[]): void {
  changeLines(owner, line => (line.chosen && offerFor(line, products)) || { chosen: false });
}

export function chooseAddress(owner: string, addressId: string): void {
  cartStore(owner).setState({ addressId });
}

export function beginPlacing(owner: string): string {
  const placingId = cartStore(owner).getState().placingId ?? randomUUID();
  cartStore(owner).setState({ placingId });
  return placingId;
}

/** Takes what was ordered out of the cart, and says false if that was done before. */
export function finishPlacing(owner: string, { id, items }: Basket): boolean {
  if (cartStore(owner).getState().placingId !== id) return false;
  cartStore(owner).setState({ placingId: null });
  changeLines(owner, line => ({ qty: line.qty - (twinOf(line, items)?.qty ?? 0) }));
  return true;
}

/** Joins the signed-out cart to the account's. Nothing is dropped, and checkout holds the lines that it held. */
export function adoptGuestCart(uid: string): void {
  const brought = cartStore(GUEST).getState().lines;
  if (brought.length === 0) return;
  cartStore(uid).setState(({ lines }) => ({
    lines: unionBy(
      brought.map(line => ({ ...line, qty: Math.max(line.qty, twinOf(line, lines)?.qty ?? 0) })),
      lines.map(line => ({ ...line, chosen: false })),
      lineKey,
    ),
  }));
  cartStore(GUEST).setState({ lines: [] });
}
