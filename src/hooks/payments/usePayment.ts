import type { QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import type { ChargeState, OrderName } from '../../../domain/payments/payment';
import { usePlatform } from '../../context/platform';
import { askAfterCharge, openCharge } from '../../services/payments/payments';
import { useAction } from '../data/useAction';

/** Whether this build can take a payment. A checkout holds nothing unless it can. */
export function usePaymentsOpen(): boolean {
  return usePlatform().PaymentSheet !== undefined;
}

export interface Payment {
  /** Set while the provider's sheet is open. */
  ticket: string | null;
  /** What the gateway said when the sheet last closed. */
  state: ChargeState | null;
  pending: boolean;
  open: () => void;
  close: () => void;
}

export function usePayment(order: OrderName, refresh: readonly QueryKey[]): Payment {
  const [ticket, setTicket] = useState<string | null>(null);
  const [state, setState] = useState<ChargeState | null>(null);
  const opening = useAction({ run: () => openCharge(order), onDone: setTicket });
  const asking = useAction({
    run: () => askAfterCharge(order),
    onDone: found => setState(found),
    refresh,
  });
  return {
    ticket,
    state,
    pending: opening.pending || asking.pending,
    open() {
      setState(null);
      opening.start();
    },
    close() {
      setTicket(null);
      asking.start();
    },
  };
}
