import type { Locator } from '@playwright/test';
import type { Phone } from '../support/Phone';

type Step = () => Promise<unknown>;

/** The test data and UI steps for one execution of a write action. */
export interface WriteScenario {
  user: { uid: string; email: string };
  path: string;
  /** Runs after each mount of the screen: opens the form's sheet, and enters values that no draft stores. */
  openForm?: Step;
  /** Runs once: sets the inputs that are not text. The draft must restore them. */
  selectOptions?: Step;
  /** Text inputs by label. They are entered once, and the draft must restore them. */
  fieldValues?: Record<string, string>;
  /** Runs before each attempt, because a confirmation sheet closes when it is answered. */
  openConfirmation?: Step;
  submitButton: Locator;
  /** Required when the action `isToggle`. */
  undoButton?: Locator;
  /** Asserts what the user sees after a successful response. */
  expectSuccess: Step;
  /** Asserts what the user sees once the screen has read the committed write. Defaults to `expectSuccess`. */
  expectSyncedState?: Step;
  /** How many times the server has applied the write. */
  countWrites: () => Promise<number>;
}

export interface WriteAction {
  name: string;
  /** The name of a callable, or of a collection that the client writes directly. */
  endpoint: string;
  /** When the screen detects a committed write whose response was lost. Until then the user retries. */
  syncsWithServer: 'immediately' | 'afterReload' | 'never';
  /** A second tap reverts the first. */
  isToggle?: boolean;
  createScenario(phone: Phone): Promise<WriteScenario>;
}
