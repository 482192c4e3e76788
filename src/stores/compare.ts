import { z } from 'zod';
import { MAX_COMPARED } from '../../domain/catalogue/specSheet';
import { deviceStore } from './kept';

export const compareStore = deviceStore(
  'compare',
  z.object({ modelIds: z.array(z.string()).max(MAX_COMPARED).catch([]) }),
);

/** Says false if the list is full. */
export function addToCompare(modelId: string): boolean {
  const modelIds = [...new Set([...compareStore.getState().modelIds, modelId])];
  if (modelIds.length > MAX_COMPARED) return false;
  compareStore.setState({ modelIds });
  return true;
}

export function removeFromCompare(modelId: string): void {
  compareStore.setState(({ modelIds }) => ({ modelIds: modelIds.filter(id => id !== modelId) }));
}
