import type { z } from 'zod';
import type { Contract } from '../../../domain/core/contract';
import type { StepRequest, stepRequestSchema } from '../../../domain/core/stateTable';
import { call } from '../firebase/call';

export type StepContract = Contract<typeof stepRequestSchema, z.ZodVoid>;

export function sendStep(contract: StepContract, request: StepRequest): Promise<void> {
  return call(contract, request);
}
