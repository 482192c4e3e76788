import { saveSearch } from '../../../domain/market/browsing';
import { storedTracked } from '../../../functions/src/core/steps';
import { DEMO_RIDERS, identityFor } from '../accounts/riders';
import { POPULAR_IDS } from '../catalogue/models';
import { callAs, writeAll, type Seeding } from '../seeding';
import { seedTradeChats } from './chats';
import { sampleListing, type Sketch } from './listings';
import { DEMO_TRADES, playTrade } from './trades';

export const DEMO_PAYOUT_ACCOUNT = {
  method: 'bank',
  holder: '演示账户',
  number: '6200000000000005',
} as const;

const PARTICULAR: Sketch[] = [
  {
    id: 'demo-450sr',
    modelId: 'cfmoto-450sr',
    sellerId: 'seller',
    monthsOld: 20,
    daysListed: 0,
    price: 19_200,
    cutFrom: 20_500,
    faults: '原地倒过一次，右侧护板有一道划痕。',
  },
  { id: 'demo-old', modelId: 'honda-wave-110', sellerId: 'laoqiao', monthsOld: 149 },
  { id: 'demo-own', modelId: 'niu-nxt', sellerId: 'rider', monthsOld: 14 },
  {
    id: 'demo-rejected',
    modelId: 'haojue-uhr150',
    sellerId: 'seller',
    daysListed: 1,
    status: 'rejected',
    rejectReason: '请补一张能看清里程的仪表照片。',
  },
  {
    id: 'demo-pending-1',
    modelId: 'kawasaki-ninja-500',
    sellerId: 'maomao',
    daysListed: 1,
    status: 'pending_review',
  },
  {
    id: 'demo-pending-2',
    modelId: 'zeeho-ae8-s',
    sellerId: 'seller',
    daysListed: 0,
    status: 'pending_review',
  },
  {
    id: 'demo-pending-3',
    modelId: 'cfmoto-800mt',
    sellerId: 'dapeng',
    daysListed: 0,
    status: 'pending_review',
  },
];

export async function seedMarket(seeding: Seeding): Promise<void> {
  const { server, random } = seeding;
  const anySeller = (): string => random.pick(DEMO_RIDERS.slice(2)).uid;
  const others = POPULAR_IDS.slice(1);
  const sketches: Sketch[] = [
    ...PARTICULAR,
    ...DEMO_TRADES.map(({ id, modelId, sellerId, daysAgo }) => ({
      id,
      modelId,
      sellerId,
      daysListed: daysAgo + 4,
    })),
    ...[3, 5, 0, 3, 5, 0].map((repaint, index) => ({
      id: `demo-450sr-${index}`,
      modelId: 'cfmoto-450sr',
      sellerId: anySeller(),
      monthsOld: 14 + 2 * index,
      repaint,
    })),
    ...[...others, ...others, 'ducati-monster', 'bmw-r-1300-gs', 'vespa-primavera-150'].map(
      (modelId, index) => ({ id: `demo-${index}`, modelId, sellerId: anySeller() }),
    ),
  ];
  const listings = await Promise.all(sketches.map(sketch => sampleListing(seeding, sketch)));
  await writeAll(server, [
    ...listings.map(listing => [`listings/${listing.id}`, storedTracked(listing)] as const),
    ...DEMO_RIDERS.map(({ uid }) => [`payoutAccounts/${uid}`, DEMO_PAYOUT_ACCOUNT] as const),
  ]);

  // Oldest first, since a buyer has one unpaid order at a time.
  for (const trade of [...DEMO_TRADES].reverse())
    await playTrade(seeding, trade, listings.find(({ id }) => id === trade.id)?.price ?? 0);
  await seedTradeChats(server);
  await server.db
    .doc('favourites/rider')
    .set({ listing: ['demo-2', 'demo-paid', 'demo-450sr'] }, { merge: true });
  for (const filters of [
    { brandId: 'honda', price: { max: 30_000 } },
    { city: '110100', km: { max: 10_000 } },
  ])
    await callAs(server, identityFor('rider'), saveSearch, filters);
}
