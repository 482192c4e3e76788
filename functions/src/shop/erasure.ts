import type { Query } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/core/errors';
import type { Tracked } from '../../../domain/core/stateTable';
import type { Server } from '../core/server';
import {
  changeTracked,
  stepWithin,
  storedTracked,
  withoutWordsOf,
  type Process,
} from '../core/steps';
import { amend, parseDoc } from '../core/store';
import { deleteAll, forEachDoc } from '../core/walk';
import { claimProcess } from './claims';
import { orderProcess, ordersOf } from './orders';

const claimsOf = ({ db }: Server, uid: string): Query =>
  db.collection('gearClaims').where('userId', '==', uid);

export async function checkNothingInFlight(server: Server, uid: string): Promise<void> {
  const unfinished = [
    ordersOf(server, uid).where('status', 'in', ['paid', 'shipped', 'return_requested']),
    claimsOf(server, uid).where('status', '==', 'open'),
  ];
  for (const query of unfinished)
    if (!(await query.limit(1).get()).empty) throw new Refusal('gearInFlight');
}

function anonymise<Doc extends Tracked>(
  query: Query,
  { schema }: Process<Doc>,
  cleared: Partial<Doc>,
): Promise<void> {
  return forEachDoc(query, ({ ref }) =>
    amend(ref, current =>
      storedTracked({ ...withoutWordsOf(parseDoc(current, schema), 'buyer'), ...cleared }),
    ),
  );
}

/** An Auth user can be deleted at any time. What has not shipped is then called off, and staff finish the rest. */
export async function erasePurchases(server: Server, uid: string): Promise<void> {
  await deleteAll(server.db.collection('addresses').where('userId', '==', uid));
  await forEachDoc(ordersOf(server, uid).where('status', 'in', ['pending', 'paid']), ({ id }) =>
    changeTracked(server, orderProcess, id, async (within, order) => {
      if (order.status === 'pending' || order.status === 'paid')
        await stepWithin(within, orderProcess, order, {
          action: order.status === 'paid' ? 'cancel' : 'giveUp',
          by: 'system',
        });
    }),
  );
  await anonymise(ordersOf(server, uid), orderProcess, {
    userId: null,
    address: null,
    shipment: null,
  });
  await anonymise(claimsOf(server, uid), claimProcess, { userId: null });
}
