import { CLAIM_TABLE, stepClaim, type Claim } from '../../../domain/shop/claim';
import { GEAR_ORDER_TABLE, mayReturn, type GearOrder } from '../../../domain/shop/order';
import { stepGearOrder } from '../../../domain/shop/ordering';
import type { ProgressView } from '../steps/stepsView';

export const orderView: ProgressView<GearOrder> = {
  table: GEAR_ORDER_TABLE,
  contract: stepGearOrder,
  refresh: [['gearOrders'], ['products']],
  status: status => `orders.status.${status}`,
  tones: {
    pending: 'caution',
    paid: 'accent',
    shipped: 'accent',
    delivered: 'good',
    return_requested: 'caution',
    returned: 'soft',
    cancelled: 'soft',
  },
  buttons: {
    giveUp: { label: 'orders.do.giveUp', look: 'refusal', warning: 'orders.warn.giveUp' },
    cancel: { label: 'orders.do.cancel', look: 'refusal', warning: 'orders.warn.cancel' },
    ship: { label: 'orders.do.ship', look: 'primary' },
    retrack: { label: 'orders.do.retrack', look: 'outline' },
    confirm: { label: 'orders.do.confirm', look: 'primary', warning: 'orders.warn.deliver' },
    deliver: { label: 'orders.do.deliver', look: 'primary', warning: 'orders.warn.deliver' },
    askReturn: { label: 'orders.do.askReturn', look: 'outline' },
    sendBack: { label: 'orders.do.sendBack', look: 'primary', field: 'orders.returnTracking' },
    keep: { label: 'orders.do.keep', look: 'refusal', warning: 'orders.warn.keep' },
    refuse: { label: 'orders.do.refuse', look: 'refusal', warning: 'orders.warn.refuse' },
    refund: { label: 'orders.do.refund', look: 'primary', warning: 'orders.warn.refund' },
  },
  event: action => `orders.events.${action}`,
  side: side => `escrow.sides.${side}`,
  next: (order, side) =>
    side !== 'buyer'
      ? 'orders.next.onlooker'
      : mayReturn(order, Date.now())
        ? 'orders.next.returnable'
        : `orders.next.${order.status}`,
};

export const claimView: ProgressView<Claim> = {
  table: CLAIM_TABLE,
  contract: stepClaim,
  refresh: [],
  status: status => `orders.claim.status.${status}`,
  tones: { open: 'caution', confirmed: 'good', rejected: 'bad' },
  buttons: {
    reject: { label: 'orders.claim.reject', look: 'refusal', warning: 'orders.warn.refuse' },
    uphold: { label: 'orders.claim.uphold', look: 'primary', warning: 'orders.claim.upholdHint' },
    appeal: {
      label: 'orders.claim.appeal',
      look: 'outline',
      warning: 'orders.claim.appealHint',
      field: 'orders.claim.grounds',
    },
  },
  event: action => `orders.claim.events.${action}`,
  side: side => `escrow.sides.${side}`,
  next: ({ status }, side) =>
    side === 'buyer' ? `orders.claim.next.${status}` : 'orders.next.onlooker',
};
