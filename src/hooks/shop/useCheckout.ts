import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { Refusal } from '../../../domain/core/errors';
import { MAX_LINES, meets, offerFor, wantedSchema } from '../../../domain/shop/cart';
import type { Basket } from '../../../domain/shop/ordering';
import type { Product } from '../../../domain/shop/product';
import { findGearOrder, sendGearOrder } from '../../services/shop/orders';
import {
  acceptOffers,
  beginPlacing,
  cartStore,
  finishPlacing,
  type CartLine,
} from '../../stores/cart';
import { useOwner } from '../accounts/useSession';
import { useAction, type Action } from '../data/useAction';
import { useLoad } from '../data/useLoad';
import { useGo } from '../useGo';
import { useCartLines, useCartProducts } from './useCartLines';

function useShowPlaced(): (order: Basket) => void {
  const go = useGo();
  const owner = useOwner();
  return order => {
    if (finishPlacing(owner, order)) go.replace('GearOrder', { orderId: order.id });
  };
}

/** Leads to an order whose answer was lost. It may hold the last of the stock, so the cart would read as sold out. */
export function useLostOrder(looking = true): void {
  const id = useStore(cartStore(useOwner()), cart => cart.placingId);
  const enabled = useIsFocused() && looking && id !== null;
  const { data } = useLoad({
    key: ['placing', id],
    enabled,
    staleTime: 0,
    load: () => findGearOrder(id ?? ''),
  });
  const show = useEffectEvent(useShowPlaced());
  useEffect(() => {
    if (enabled && data) show(data);
  }, [enabled, data]);
}

export interface Checkout {
  lines: CartLine[];
  products: Product[] | undefined;
  /** Present while a line's price or stock is not what the rider last agreed to. */
  acceptChanges?: () => void;
  /** Takes the id of an address. */
  placing: Action<string>;
}

export function useCheckout(): Checkout {
  const owner = useOwner();
  const lines = useCartLines().filter(line => line.chosen);
  const products = useCartProducts();
  const placing = useAction({
    run(addressId: string) {
      // Two carts that were joined can hold more than one order does.
      if (lines.length > MAX_LINES) throw new Refusal('cartFull', { limit: MAX_LINES });
      return sendGearOrder({
        id: beginPlacing(owner),
        addressId,
        items: lines.map(line => wantedSchema.parse(line)),
      });
    },
    quiet: true,
    refresh: [['gearOrders'], ['products'], ['addresses']],
    onDone: useShowPlaced(),
  });
  useLostOrder(!placing.pending);
  const changed = products && lines.some(line => !meets(offerFor(line, products), line));
  return {
    lines,
    products,
    placing,
    acceptChanges: changed ? () => acceptOffers(owner, products) : undefined,
  };
}
