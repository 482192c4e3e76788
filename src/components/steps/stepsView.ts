import type { ParseKeys } from 'i18next';
import type { ActionOf, ActorOf, StateTable, Tracked } from '../../../domain/core/stateTable';
import type { Tone } from '../../constants/theme';
import type { StepCall } from '../../hooks/steps/useSteps';

export interface StepButton {
  label: ParseKeys;
  look: 'primary' | 'outline' | 'refusal';
  /** What will follow, said in a sheet before the step is taken. */
  warning?: ParseKeys;
  /** The label of the text that the step needs, where that is not a reason. */
  field?: ParseKeys;
}

/** How the app words and draws one state table. */
export interface StepsView<Doc extends Tracked> extends StepCall {
  table: StateTable<Doc>;
  status: (status: Doc['status']) => ParseKeys;
  tones: Record<Doc['status'], Tone>;
  buttons: Partial<Record<ActionOf<Doc>, StepButton>>;
}

/** The further words of one that shows its progress, as an order or a booking does. */
export interface ProgressView<Doc extends Tracked> extends StepsView<Doc> {
  event: (action: ActionOf<Doc>) => ParseKeys;
  side: (side: ActorOf<Doc>) => ParseKeys;
  /** Whether the time to the deadline is shown. It is, unless this says no. */
  countsDown?: (doc: Doc) => boolean;
  /** What happens next for this side. `{{when}}` in it is the deadline. */
  next: (doc: Doc, side: ActorOf<Doc> | null) => ParseKeys;
}

export interface ViewProps<Doc extends Tracked, View = StepsView<Doc>> {
  view: View;
  doc: Doc;
}
