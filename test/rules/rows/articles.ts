import { EVERYONE, THEN, type Row } from '../matrix';

function article(when, status, archived, readers): Row {
  return {
    path: 'articles/a1',
    when,
    stored: { status, archived, publishedAt: THEN },
    where: [
      ['status', '==', status],
      ['archived', '==', archived],
    ],
    allow: { get: readers, list: readers },
  };
}

export const articlesRows: Row[] = [
  article('published', 'published', false, EVERYONE),
  article('a draft', 'draft', false, ['staff']),
  article('archived', 'published', true, ['staff']),
  { ...article('listed with no filter', 'draft', false, ['staff']), where: undefined },
];
