import type { Cadence, Sender } from '../functions/src/core/server';
import { functionAddress, type Ports } from './addresses';

export interface ControlOrder {
  advanceMs?: number;
  jobs?: Cadence[];
}

export interface ControlState {
  now: number;
  outbox: Parameters<Sender>[0][];
}

/** Moves the dev server's clock, runs its jobs, and reads its outbox. */
export async function control(ports: Ports, order: ControlOrder = {}): Promise<ControlState> {
  const response = await fetch(functionAddress(ports, 'control'), {
    method: 'POST',
    body: JSON.stringify(order),
  });
  if (!response.ok) throw new Error(await response.text());
  return (await response.json()) as ControlState;
}
