import type { Area } from '../core/server';
import { takeDueSteps } from '../core/steps';
import { placeOrderHandler } from './checkout';
import { claimHandlers } from './claims';
import { checkNothingInFlight, erasePurchases } from './erasure';
import { fulfilmentHandlers } from './fulfilment';
import { gearPayable, orderProcess } from './orders';

export const shopArea: Area = {
  handlers: [placeOrderHandler, ...fulfilmentHandlers, ...claimHandlers],
  payables: [gearPayable],
  jobs: [
    {
      name: 'expireGearOrders',
      every: 'minute',
      run: server => takeDueSteps(server, orderProcess),
    },
  ],
  mediaFields: [
    { collection: 'products', field: 'photos', holds: 'many' },
    { collection: 'gearOrders', field: 'photoUrls', holds: 'many' },
    { collection: 'gearClaims', field: 'evidenceUrls', holds: 'many' },
  ],
  checkErasable: checkNothingInFlight,
  erase: erasePurchases,
};
