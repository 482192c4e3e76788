import type { Area } from '../core/server';

export const articlesArea: Area = {
  handlers: [],
  mediaFields: [{ collection: 'articles', field: 'mediaUrls', holds: 'many' }],
  // Articles are Hairpin's own, and name no account.
  erase: () => Promise.resolve(),
};
