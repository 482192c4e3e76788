import { stepEscrow } from '../../../domain/market/escrow';
import { handle } from '../core/calls';
import type { Area } from '../core/server';
import { takeDueSteps, takeStep } from '../core/steps';
import { checkNoMoneyHeld, eraseTrades } from './erasure';
import { escrowPayable, escrowProcess, remindBuyers } from './escrow';
import { startEscrowHandler } from './holds';
import { listingHandlers } from './listings';
import { withdrawListingsOf } from './suspension';
import { chatWithSellerHandler } from './threads';
import { announceListing, saveSearchHandler } from './watching';

export const marketArea: Area = {
  handlers: [
    ...listingHandlers,
    saveSearchHandler,
    chatWithSellerHandler,
    startEscrowHandler,
    handle(stepEscrow, (server, request, caller) =>
      takeStep(server, escrowProcess, request, caller),
    ),
  ],
  payables: [escrowPayable],
  jobs: [
    {
      name: 'escrowDeadlines',
      every: 'minute',
      run: server => takeDueSteps(server, escrowProcess),
    },
    { name: 'remindBuyers', every: 'minute', run: remindBuyers },
  ],
  triggers: [{ name: 'listing', collection: 'listings', run: announceListing }],
  mediaFields: [
    { collection: 'listings', field: 'photoUrls', holds: 'many' },
    { collection: 'escrowOrders', field: 'photoUrl', holds: 'one' },
    { collection: 'escrowOrders', field: 'evidenceUrls', holds: 'many' },
  ],
  onSuspension: withdrawListingsOf,
  checkErasable: checkNoMoneyHeld,
  erase: eraseTrades,
};
