import { disputeQueue, listingQueue } from '../market/queues';
import type { QueueKind } from './queueKind';
import { shopQueues } from '../shop/queues';

/** The tabs of the staff queue, in order. */
export const QUEUE_KINDS: readonly [QueueKind, ...QueueKind[]] = [
  listingQueue,
  disputeQueue,
  ...shopQueues,
];
