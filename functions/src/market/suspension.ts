import { openSteps } from '../../../domain/core/stateTable';
import { LISTING_TABLE } from '../../../domain/market/listing';
import type { Server } from '../core/server';
import { changeTracked, stepWithin } from '../core/steps';
import { forEachDoc } from '../core/walk';
import { listingProcess } from './listings';

/** A suspended seller's bikes leave the market, and they can relist once reinstated. */
export async function withdrawListingsOf(
  server: Server,
  uid: string,
  suspended: boolean,
): Promise<void> {
  if (!suspended) return;
  await forEachDoc(server.db.collection('listings').where('sellerId', '==', uid), ({ id }) =>
    changeTracked(server, listingProcess, id, async (within, listing) => {
      if (
        !openSteps(LISTING_TABLE, listing, 'system', server.now()).some(
          step => step.action === 'withdraw',
        )
      )
        return;
      // Dropping the hold sends back a payment that is on its way.
      await stepWithin(within, listingProcess, listing, {
        action: 'withdraw',
        by: 'system',
        fields: { orderId: null, heldUntil: null },
      });
    }),
  );
}
