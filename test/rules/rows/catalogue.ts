import {
  BAD_PHOTO_LISTS,
  EVERYONE,
  NOW,
  OWNER,
  serverOnly,
  THEN,
  VERIFIED_OWNER,
  type Row,
} from '../matrix';

const review = {
  modelId: 'm1',
  userId: 'owner',
  rating: 4,
  text: 'Good',
  photoUrls: ['public/owner/a'],
};

export const catalogueRows: Row[] = [
  ...['brands', 'catalogue', 'catalogueParts', 'rankings'].map(name => ({
    path: `${name}/one`,
    stored: { name: 'x' },
    allow: { get: EVERYONE },
  })),
  {
    path: 'models/m1',
    stored: {
      name: 'x',
      suggestedPrice: 1,
      viewCount7d: 1,
      viewCount30d: 1,
      rating: null,
      ownerPrices: null,
    },
    allow: { get: EVERYONE },
  },
  ...serverOnly('modelViews', 'viewDays', 'viewTotals'),
  {
    path: 'reviews/m1_owner',
    given: { 'models/m1': {}, 'models/m2': {} },
    stored: { ...review, createdAt: THEN, updatedAt: THEN },
    created: { ...review, createdAt: NOW, updatedAt: NOW },
    change: { rating: 5, text: '很'.repeat(2000), photoUrls: [], updatedAt: NOW },
    allow: { get: EVERYONE, list: EVERYONE, create: VERIFIED_OWNER, update: OWNER, delete: OWNER },
    invalid: [
      { rating: 0 },
      { rating: 6 },
      { rating: 4.5 },
      { text: ' ' },
      { text: 'x'.repeat(2001) },
      { updatedAt: THEN },
      { modelId: 'm2' },
      { userId: 'stranger' },
      ...BAD_PHOTO_LISTS.map(photoUrls => ({ photoUrls })),
    ],
  },
  {
    path: 'priceReports/m1_owner',
    stored: { modelId: 'm1', userId: 'owner', barePrice: 1 },
    allow: { get: OWNER },
  },
];
