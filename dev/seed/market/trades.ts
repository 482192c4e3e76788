import { DAY, HOUR, MINUTE } from '../../../domain/core/time';
import { startEscrow, stepEscrow } from '../../../domain/market/escrow';
import type { Listing } from '../../../domain/market/listing';
import { startPayment } from '../../../domain/payments/payment';
import type { Server } from '../../../functions/src/core/server';
import { payInSandbox, sandboxGateway } from '../../payments/sandboxGateway';
import { identityFor } from '../accounts/riders';
import { callAs, type Seeding } from '../seeding';

/** An order and its listing share the id. */
export interface Trade extends Pick<Listing, 'id' | 'modelId' | 'sellerId'> {
  buyerId: string;
  daysAgo: number;
  unpaid?: boolean;
  steps?: [by: 'buyer' | 'seller', action: string, reason?: string][];
}

export const DEMO_TRADES: Trade[] = [
  {
    id: 'demo-unpaid',
    modelId: 'haojue-uhr150',
    sellerId: 'nana',
    buyerId: 'seller',
    daysAgo: 0,
    unpaid: true,
  },
  { id: 'demo-paid', modelId: 'honda-cb400f', sellerId: 'seller', buyerId: 'nana', daysAgo: 1 },
  {
    id: 'demo-handed-over',
    modelId: 'honda-cm300',
    sellerId: 'haitao',
    buyerId: 'rider',
    daysAgo: 3,
    steps: [['seller', 'ship', '远山物流 YS20481166，木架包装']],
  },
  {
    id: 'demo-disputed',
    modelId: 'ktm-390-duke',
    sellerId: 'seller',
    buyerId: 'kai',
    daysAgo: 5,
    steps: [
      ['seller', 'ship', '远山物流 YS20479021'],
      ['buyer', 'dispute', '到货后发现左前减震渗油，车源里没有写。修理店报价 900 元，我想退车。'],
    ],
  },
  {
    id: 'demo-cancelled',
    modelId: 'triumph-speed-400',
    sellerId: 'marco',
    buyerId: 'rider',
    daysAgo: 8,
    unpaid: true,
    steps: [['buyer', 'giveUp']],
  },
  {
    id: 'demo-refunded',
    modelId: 'voge-ds525x',
    sellerId: 'alan',
    buyerId: 'rider',
    daysAgo: 12,
    steps: [['buyer', 'cancel', '问过车管所，外地牌暂时转不进来，抱歉。']],
  },
  {
    id: 'demo-completed',
    modelId: 'suzuki-gsx250r',
    sellerId: 'rider',
    buyerId: 'qiqi',
    daysAgo: 20,
    steps: [
      ['seller', 'handOver'],
      ['buyer', 'confirm'],
    ],
  },
];

/** Plays a trade through the real handlers and the sandbox, on a clock set back to its day. */
export async function playTrade(
  { server: today, pictures }: Seeding,
  trade: Trade,
  price: number,
): Promise<void> {
  const { id, unpaid, steps = [] } = trade;
  let time = today.now() - trade.daysAgo * DAY;
  const host = { db: today.db, now: () => time };
  const server: Server = { ...today, ...host, gateway: sandboxGateway(host) };
  const buyer = identityFor(trade.buyerId);

  await callAs(server, buyer, startEscrow, { id, listingId: id, price });
  if (!unpaid) {
    time += 2 * MINUTE;
    const { ticket } = await callAs(server, buyer, startPayment, { kind: 'escrow', orderId: id });
    await payInSandbox(server, String(ticket), 'succeed');
  }
  let seen = unpaid ? 1 : 2;
  for (const [by, action, reason] of steps) {
    time += unpaid ? 4 * MINUTE : 27 * HOUR;
    const ownerId = trade[`${by}Id`];
    const photoUrls =
      action === 'dispute'
        ? [await pictures.bike('naked', 4, { ownerId, visibility: 'private' })]
        : [];
    await callAs(server, identityFor(ownerId), stepEscrow, {
      id,
      action,
      seen: seen++,
      reason,
      photoUrls,
    });
  }
}
