import { reportQueue } from '../community/reportQueue';
import { disputeQueue, listingQueue } from '../market/queues';
import type { QueueKind } from './queueKind';
import { shopQueues } from '../shop/queues';
import { merchantQueue } from '../merchants/applications';

/** The tabs of the staff queue, in order. */
export const QUEUE_KINDS: readonly [QueueKind, ...QueueKind[]] = [
  listingQueue,
  merchantQueue,
  reportQueue,
  disputeQueue,
  ...shopQueues,
];
