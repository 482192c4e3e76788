import { useStore } from 'zustand';
import { draftsStore } from '../../stores/drafts';
import { useOwner } from '../accounts/useSession';

/** Its id is the path of its form. */
export interface ListedDraft {
  id: string;
  title: string;
  savedAt: number;
}

export function useDraftList(): ListedDraft[] {
  const { drafts } = useStore(draftsStore(useOwner()));
  return Object.entries(drafts)
    .flatMap(([id, draft]) =>
      draft?.title ? { id, title: draft.title, savedAt: draft.savedAt } : [],
    )
    .sort((a, b) => b.savedAt - a.savedAt);
}
