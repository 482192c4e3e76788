import { isEqual } from 'es-toolkit';
import { Refusal } from '../../../domain/core/errors';
import { returnable, returnsCloseAt, withReturning } from '../../../domain/shop/order';
import { askReturn, shipGearOrder, stepGearOrder } from '../../../domain/shop/ordering';
import { handle } from '../core/calls';
import { changeTracked, stepWithin, takeStep } from '../core/steps';
import { orderProcess, readOrder } from './orders';

export const fulfilmentHandlers = [
  handle(stepGearOrder, (server, request, caller) =>
    takeStep(server, orderProcess, request, caller),
  ),

  handle(shipGearOrder, async (server, { id, seen, action, ...shipment }, staff) => {
    await takeStep(server, orderProcess, { id, seen, action, fields: { shipment } }, staff);
    // A colleague's step looks like a repeat, and whoever holds a second parcel has to know.
    if (!isEqual((await readOrder(server, id)).shipment, shipment)) throw new Refusal('movedOn');
  }),

  // A claim changes items without a step, so they are read in the transaction that writes them.
  handle(askReturn, (server, { id, seen, quantities }, { uid }) =>
    changeTracked(server, orderProcess, id, async (within, order) => {
      if (order.userId !== uid) throw new Refusal('notAllowed');
      if (order.timeline.some(entry => entry.version === seen + 1 && entry.action === 'askReturn'))
        return;
      if (server.now() >= returnsCloseAt(order)) throw new Refusal('returnWindowClosed');
      if (quantities.length !== order.items.length) throw new Refusal('invalidInput');
      const fields = withReturning(order, quantities);
      if (order.version !== seen || fields.items.some(item => item.returning > returnable(item)))
        throw new Refusal('movedOn');
      await stepWithin(within, orderProcess, order, { action: 'askReturn', by: 'buyer', fields });
    }),
  ),
];
