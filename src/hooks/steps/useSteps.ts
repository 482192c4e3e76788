import type { QueryKey } from '@tanstack/react-query';
import { isRefusal } from '../../../domain/core/errors';
import {
  groundsSchema,
  openSteps,
  sideOf,
  type ActorOf,
  type StateTable,
  type Step,
  type StepRequest,
  type Tracked,
} from '../../../domain/core/stateTable';
import { SECOND } from '../../../domain/core/time';
import { sendStep, type StepContract } from '../../services/steps/steps';
import { showToast } from '../../stores/overlays';
import { errorText } from '../../utils/errorText';
import { useHasAccess, useOwner } from '../accounts/useSession';
import { useAction, type Action } from '../data/useAction';
import { useSubmitForm, type FormOf } from '../forms/useSubmitForm';
import { useNow } from '../useNow';

export interface StepCall {
  contract: StepContract;
  /** The keys whose data a step changes. */
  refresh: readonly QueryKey[];
}

export function useSide<Doc extends Tracked>(
  table: StateTable<Doc>,
  doc: Doc,
): ActorOf<Doc> | null {
  return sideOf(table, doc, { uid: useOwner(), role: useHasAccess('staff') ? 'staff' : 'rider' });
}

export function useOpenSteps<Doc extends Tracked>(table: StateTable<Doc>, doc: Doc): Step<Doc>[] {
  return openSteps(table, doc, useSide(table, doc), useNow(5 * SECOND));
}

export function useStep({ contract, refresh }: StepCall): Action<StepRequest> {
  return useAction({
    run: (request: StepRequest) => sendStep(contract, request),
    refresh: [...refresh, ['queue']],
  });
}

/** For a form in a step's sheet: the refresh that follows closes the sheet, and its error line with it. */
export function toastIfMovedOn(error: unknown): never {
  if (isRefusal(error, 'movedOn')) showToast(errorText(error), 'bad');
  throw error;
}

export function useGroundsForm(
  { contract, refresh }: StepCall,
  request: StepRequest,
  onDone: () => void,
): FormOf<typeof groundsSchema> {
  return useSubmitForm({
    schema: groundsSchema,
    initial: { reason: '', photoUrls: [] },
    draft: { part: `${request.id}/${request.action}` },
    send: grounds => sendStep(contract, { ...request, ...grounds }).catch(toastIfMovedOn),
    refresh: [...refresh, ['queue']],
    onDone,
  });
}
