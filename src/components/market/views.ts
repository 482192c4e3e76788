import { ESCROW_TABLE, stepEscrow, type EscrowOrder } from '../../../domain/market/escrow';
import { LISTING_TABLE, type Listing } from '../../../domain/market/listing';
import { stepListing } from '../../../domain/market/selling';
import type { ProgressView, StepsView } from '../steps/stepsView';

export const listingView: StepsView<Listing> = {
  table: LISTING_TABLE,
  contract: stepListing,
  refresh: [['listings']],
  status: status => `market.status.${status}`,
  tones: {
    pending_review: 'caution',
    live: 'good',
    rejected: 'bad',
    reserved: 'accent',
    sold: 'soft',
    withdrawn: 'soft',
  },
  buttons: {
    approve: { label: 'market.review.approve', look: 'primary' },
    reject: { label: 'market.review.reject', look: 'refusal', warning: 'market.review.rejectHint' },
    edit: { label: 'common.edit', look: 'outline' },
    cutPrice: { label: 'market.own.cut', look: 'primary' },
    withdraw: { label: 'market.own.withdraw', look: 'refusal', warning: 'market.own.withdrawHint' },
    relist: { label: 'market.own.relist', look: 'primary' },
  },
};

export const escrowView: ProgressView<EscrowOrder> = {
  table: ESCROW_TABLE,
  contract: stepEscrow,
  refresh: [['trades'], ['listings']],
  status: status => `escrow.status.${status}`,
  tones: {
    awaiting_payment: 'caution',
    paid: 'accent',
    handed_over: 'accent',
    completed: 'good',
    disputed: 'bad',
    refunded: 'soft',
    cancelled: 'soft',
  },
  buttons: {
    giveUp: { label: 'escrow.do.giveUp', look: 'refusal', warning: 'escrow.warn.giveUp' },
    cancel: { label: 'escrow.do.cancel', look: 'refusal', warning: 'escrow.warn.cancel' },
    ship: {
      label: 'escrow.do.ship',
      look: 'outline',
      warning: 'escrow.warn.handOver',
      field: 'escrow.tracking',
    },
    handOver: { label: 'escrow.do.handOver', look: 'primary', warning: 'escrow.warn.handOver' },
    confirm: { label: 'escrow.do.confirm', look: 'primary', warning: 'escrow.warn.confirm' },
    dispute: {
      label: 'escrow.do.dispute',
      look: 'refusal',
      warning: 'escrow.warn.dispute',
      field: 'escrow.account',
    },
    respond: {
      label: 'escrow.do.respond',
      look: 'primary',
      warning: 'escrow.warn.respond',
      field: 'escrow.account',
    },
    refund: { label: 'escrow.do.refund', look: 'refusal', warning: 'escrow.warn.decide' },
    release: { label: 'escrow.do.release', look: 'primary', warning: 'escrow.warn.decide' },
  },
  event: action => `escrow.events.${action}`,
  side: side => `escrow.sides.${side}`,
  next: ({ status }, side) =>
    side === 'buyer' || side === 'seller'
      ? `escrow.next.${status}.${side}`
      : 'escrow.next.onlooker',
};
