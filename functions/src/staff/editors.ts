import type { EntryKind } from '../../../domain/staff/editing';
import { brandEditor, modelEditor } from '../catalogue/editors';
import type { Editor } from './editor';

export const EDITORS: Record<EntryKind, Editor> = {
  brand: brandEditor,
  model: modelEditor,
};
