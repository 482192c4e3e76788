import type { Cadence, Sender } from '../functions/src/core/server';
import { functionAddress, type Ports } from './addresses';
import type { SandboxOutcome } from './payments/sandboxGateway';

export interface ControlOrder {
  advanceMs?: number;
  jobs?: Cadence[];
  pay?: { ticket: string; outcome: SandboxOutcome };
}

export interface ControlState {
  now: number;
  outbox: Parameters<Sender>[0][];
}

/** Moves the dev server's clock, runs its jobs, answers a sandbox charge, and reads its outbox. */
export async function control(ports: Ports, order: ControlOrder = {}): Promise<ControlState> {
  const response = await fetch(functionAddress(ports, 'control'), {
    method: 'POST',
    body: JSON.stringify(order),
  });
  if (!response.ok) throw new Error(await response.text());
  return (await response.json()) as ControlState;
}
