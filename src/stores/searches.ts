import { z } from 'zod';
import { riderStore } from './kept';

const MAX_RECENT = 10;

export const searchesStore = riderStore(
  'searches',
  z.object({ recent: z.array(z.string()).catch([]) }),
);

export function rememberSearch(owner: string, typed: string): void {
  const query = typed.trim();
  if (query)
    searchesStore(owner).setState(({ recent }) => ({
      recent: [...new Set([query, ...recent])].slice(0, MAX_RECENT),
    }));
}
