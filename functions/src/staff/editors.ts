import type { EntryKind } from '../../../domain/staff/editing';
import { articleEditor } from '../articles/editor';
import { brandEditor, modelEditor } from '../catalogue/editors';
import { circleEditor } from '../community/circles';
import { lessonEditor, questionEditor, tipEditor } from '../licence/editors';
import { routeEditor } from '../rides/editor';
import type { Editor } from './editor';
import { productEditor } from '../shop/editor';

export const EDITORS: Record<EntryKind, Editor> = {
  brand: brandEditor,
  model: modelEditor,
  article: articleEditor,
  question: questionEditor,
  tip: tipEditor,
  lesson: lessonEditor,
  route: routeEditor,
  product: productEditor,
  circle: circleEditor,
};
