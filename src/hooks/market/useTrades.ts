import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { EscrowOrder } from '../../../domain/market/escrow';
import type { Listing } from '../../../domain/market/listing';
import {
  isPartyTo,
  placeOrder,
  readTrades,
  threadAbout,
  tradeFeed,
} from '../../services/market/escrow';
import { useHasAccess, useOwner } from '../accounts/useSession';
import { useAction, type Action } from '../data/useAction';
import { useLive } from '../data/useLive';
import { useLoad, type Loadable } from '../data/useLoad';
import { usePages, type Paged } from '../data/usePages';
import { useGo } from '../useGo';

export function useTrades(): Paged<EscrowOrder> {
  const uid = useOwner();
  return usePages({ key: ['trades'], load: after => readTrades(uid, after) });
}

export function useTrade(id: string): Loadable<EscrowOrder> {
  return useLive({ key: ['trade', id], feed: tradeFeed(id) });
}

/** The order that holds or bought a listing, if the rider is its buyer or seller. */
export function useOwnOrderId({ orderId }: Listing): string | null {
  const uid = useOwner();
  const { data } = useLoad({
    key: ['partyTo', orderId],
    enabled: useHasAccess('rider') && orderId !== null,
    load: () => isPartyTo(orderId ?? '', uid),
  });
  return data ? orderId : null;
}

export function usePlaceOrder(listing: Listing): Action {
  const go = useGo();
  const [requestId] = useState(randomUUID);
  return useAction({
    run: () => placeOrder(requestId, listing),
    refresh: [['trades'], ['listings']],
    onDone: orderId => go.replace('Trade', { orderId }),
  });
}

export function useThreadAbout(listingId: string): Loadable<string> {
  return useLoad({
    key: ['threadAbout', listingId],
    staleTime: Infinity,
    load: () => threadAbout(listingId),
  });
}
