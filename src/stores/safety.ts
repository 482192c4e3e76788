import { createStore } from 'zustand';
import type { Target } from '../../domain/community/report';

export interface Concern {
  target: Target;
  authorId: string;
  sheet: 'menu' | 'report';
}

/** What the safety sheets are open on. It lives outside the row that was tapped, since rows are recycled. */
export const safetyStore = createStore<{ concern: Concern | null }>(() => ({ concern: null }));

export function showConcern(concern: Concern | null): void {
  safetyStore.setState({ concern });
}
