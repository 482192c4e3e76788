import { claimIdOf, evidenceSchema, type Claim } from '../../../domain/shop/claim';
import { returnable, type GearOrder } from '../../../domain/shop/order';
import { returnSchema, shipmentSchema } from '../../../domain/shop/ordering';
import {
  claimFeed,
  gearOrderFeed,
  readGearOrders,
  sendClaim,
  sendReturn,
  sendShipment,
} from '../../services/shop/orders';
import { useOwner } from '../accounts/useSession';
import { useLive } from '../data/useLive';
import type { Loadable } from '../data/useLoad';
import { usePages, type Paged } from '../data/usePages';
import { useSubmitForm, type FormOf } from '../forms/useSubmitForm';
import { toastIfMovedOn } from '../steps/useSteps';
import { useGo } from '../useGo';
import { useLocale } from '../useLocale';

export function useGearOrders(): Paged<GearOrder> {
  const uid = useOwner();
  return usePages({ key: ['gearOrders'], load: after => readGearOrders(uid, after) });
}

export function useGearOrder(id: string): Loadable<GearOrder> {
  return useLive({ key: ['gearOrder', id], feed: gearOrderFeed(id) });
}

export function useClaim(id: string): Loadable<Claim> {
  return useLive({ key: ['claim', id], feed: claimFeed(id) });
}

export function useShipmentForm(
  order: GearOrder,
  onDone: () => void,
): FormOf<typeof shipmentSchema> {
  return useSubmitForm({
    schema: shipmentSchema,
    initial: order.shipment ?? { carrier: '', trackingNumber: '' },
    draft: { part: `${order.id}/ship` },
    send: shipment => sendShipment(order, shipment).catch(toastIfMovedOn),
    refresh: [['queue']],
    onDone,
  });
}

export function useReturnForm(order: GearOrder, onDone: () => void): FormOf<typeof returnSchema> {
  return useSubmitForm({
    schema: returnSchema,
    initial: { quantities: order.items.map(returnable) },
    draft: { part: `${order.id}/askReturn/${order.version}` },
    send: ({ quantities }) => sendReturn(order, quantities),
    refresh: [['gearOrders']],
    onDone,
  });
}

export function useClaimForm(orderId: string, position: number): FormOf<typeof evidenceSchema> {
  const { t } = useLocale();
  const go = useGo();
  return useSubmitForm({
    schema: evidenceSchema,
    initial: { reason: '', photoUrls: [] },
    draft: { title: t('orders.claim.title') },
    send: evidence => sendClaim({ orderId, position, ...evidence }),
    onDone: () => go.replace('Claim', { claimId: claimIdOf(orderId, position) }),
  });
}
