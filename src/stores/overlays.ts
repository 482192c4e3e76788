import { createStore } from 'zustand';

export interface Toast {
  text: string;
  tone: 'good' | 'bad';
}

export interface Question {
  title: string;
  text?: string;
  /** The words on the button that goes ahead. */
  action: string;
  destructive?: boolean;
  onConfirm: () => void;
}

export const overlayStore = createStore<{ toast: Toast | null; question: Question | null }>(() => ({
  toast: null,
  question: null,
}));

export function showToast(text: string, tone: Toast['tone'] = 'good'): void {
  overlayStore.setState({ toast: { text, tone } });
}

/** Opens the confirm sheet. */
export function askFirst(question: Question): void {
  overlayStore.setState({ question });
}
