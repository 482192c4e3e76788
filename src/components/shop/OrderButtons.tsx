import { useState, type ReactNode } from 'react';
import type { Step } from '../../../domain/core/stateTable';
import type { GearOrder } from '../../../domain/shop/order';
import { useLocale } from '../../hooks/useLocale';
import { Decision } from '../queue/Decision';
import { StepButtons } from '../steps/StepButtons';
import { Sheet } from '../ui';
import { ReturnForm, ShipmentForm } from './OrderSheets';
import { orderView } from './views';

type FormAction = 'ship' | 'retrack' | 'askReturn';

/** An order's steps, with the forms that three of them open. Without `steps`, it is the foot of a queue card. */
export function OrderButtons({
  order,
  steps,
}: {
  order: GearOrder;
  steps?: readonly Step<GearOrder>[];
}): ReactNode {
  const { t } = useLocale();
  const [asking, setAsking] = useState<{ action: FormAction; seen: number }>();
  const ask = (action: FormAction) => (): void => setAsking({ action, seen: order.version });
  const close = (): void => setAsking(undefined);
  const shown = {
    view: orderView,
    doc: order,
    own: { ship: ask('ship'), retrack: ask('retrack'), askReturn: ask('askReturn') },
  };
  const Form = asking?.action === 'askReturn' ? ReturnForm : ShipmentForm;
  return (
    <>
      {steps ? <StepButtons {...shown} steps={steps} /> : <Decision {...shown} />}
      {asking?.seen === order.version && (
        <Sheet tall={Form === ShipmentForm} title={t(`orders.do.${asking.action}`)} onClose={close}>
          <Form order={order} onClose={close} />
        </Sheet>
      )}
    </>
  );
}
