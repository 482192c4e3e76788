import type { EntryKind } from '../../../../domain/staff/editing';
import { article } from './articles';
import { brand, model } from './catalogue';
import { circle } from './community';
import type { EntryDescription } from './description';
import { lesson, question, tip } from './licence';
import { route } from './rides';
import { product } from './shop';

export const DESCRIPTIONS: Record<EntryKind, EntryDescription> = {
  brand,
  model,
  article,
  question,
  tip,
  lesson,
  route,
  product,
  circle,
};
