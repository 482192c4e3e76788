import type { EntryKind } from '../../../../domain/staff/editing';
import { brand, model } from './catalogue';
import type { EntryDescription } from './description';

export const DESCRIPTIONS: Record<EntryKind, EntryDescription> = {
  brand,
  model,
};
