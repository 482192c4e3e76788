import { DAY, HOUR, MINUTE } from '../../../domain/core/time';
import { startPayment } from '../../../domain/payments/payment';
import { claimIdOf, fileClaim, stepClaim } from '../../../domain/shop/claim';
import {
  askReturn,
  placeGearOrder,
  shipGearOrder,
  stepGearOrder,
} from '../../../domain/shop/ordering';
import type { Product } from '../../../domain/shop/product';
import type { Server } from '../../../functions/src/core/server';
import { payInSandbox, sandboxGateway } from '../../payments/sandboxGateway';
import { identityFor } from '../accounts/riders';
import { GLOVES } from '../drawing/clothing';
import { inStudio } from '../drawing/studio';
import { callAs, type Seeding } from '../seeding';

type Event =
  'pay' | 'cancel' | 'ship' | 'confirm' | 'askReturn' | 'sendBack' | 'refund' | 'claim' | 'uphold';
type Story = [id: string, uid: string, daysAgo: number, goods: string[], events: Event[]];

/** How long after the order each thing happens. */
const AFTER: Record<Event, number> = {
  pay: 2 * MINUTE,
  cancel: HOUR,
  ship: 7 * HOUR,
  confirm: 2 * DAY,
  askReturn: 3 * DAY,
  sendBack: 3 * DAY + 5 * HOUR,
  refund: 6 * DAY,
  claim: 12 * DAY,
  uphold: 13 * DAY,
};

const DELIVERED: Event[] = ['pay', 'ship', 'confirm'];

export const DEMO_ORDERS: Story[] = [
  ['unpaid', 'seller', 0, ['sentry one'], []],
  ['paid', 'rider', 0.2, ['chatter one'], ['pay']],
  ['to-ship', 'nana', 0.6, ['lane S', 'hinge M'], ['pay']],
  ['shipped', 'rider', 1.5, ['monsoon one'], ['pay', 'ship']],
  ['delivered', 'rider', 4, ['ridge L', 'circuit L'], DELIVERED],
  ['returning', 'seller', 5, ['kerb 42'], [...DELIVERED, 'askReturn', 'sendBack']],
  ['8-days', 'rider', 10, ['apex L'], DELIVERED],
  ['claimed', 'seller', 13, ['frost L'], [...DELIVERED, 'claim']],
  ['cancelled', 'rider', 16, ['caravan one'], ['pay', 'cancel']],
  ['returned', 'rider', 24, ['stroll 41'], [...DELIVERED, 'askReturn', 'sendBack', 'refund']],
  ['counterfeit', 'rider', 40, ['frost M'], [...DELIVERED, 'claim', 'uphold']],
];

/** Plays an order through the real handlers and the sandbox, on a clock set back to its day. */
export async function playOrder(
  { server: today, pictures, random }: Seeding,
  products: readonly Product[],
  [name, uid, daysAgo, goods, events]: Story,
): Promise<void> {
  const id = `demo-gear-${name}`;
  const placedAt = today.now() - Math.round(daysAgo * DAY);
  let elapsed = 0;
  const now = (): number => placedAt + elapsed;
  const server: Server = { ...today, now, gateway: sandboxGateway({ db: today.db, now }) };
  const [buyer, staff] = [identityFor(uid), identityFor('staff', 'staff')];
  const parcel = random.between(20_000_000, 29_999_999);

  const items = goods.map(good => {
    const [productId = '', sizeId = ''] = `demo-${good}`.split(' ');
    return {
      productId,
      sizeId,
      qty: 1,
      price: products.find(product => product.id === productId)?.price ?? 0,
    };
  });
  await callAs(server, buyer, placeGearOrder, { id, items, addressId: `demo-${uid}` });

  const play = async (action: Event, seen: number): Promise<void> => {
    if (action === 'pay') {
      const { ticket } = await callAs(server, buyer, startPayment, { kind: 'gear', orderId: id });
      return payInSandbox(server, String(ticket), 'succeed');
    }
    if (action === 'claim') {
      const photo = await pictures.store(inStudio(GLOVES, 'grey'), {
        ownerId: uid,
        visibility: 'private',
      });
      return callAs(server, buyer, fileClaim, {
        orderId: id,
        position: 0,
        reason: '吊牌上的防伪码查不到，内衬里也没有认证标签。',
        photoUrls: [photo],
      });
    }
    if (action === 'uphold')
      return callAs(server, staff, stepClaim, { id: claimIdOf(id, 0), action, seen: 1 });
    if (action === 'ship')
      return callAs(server, staff, shipGearOrder, {
        id,
        seen,
        action,
        carrier: '远山快递',
        trackingNumber: `YS${parcel}`,
      });
    if (action === 'askReturn')
      return callAs(server, buyer, askReturn, { id, seen, quantities: [1] });
    const reason = action === 'sendBack' ? `远山快递 YS${parcel + 4096}` : undefined;
    return callAs(server, action === 'refund' ? staff : buyer, stepGearOrder, {
      id,
      seen,
      action,
      reason,
    });
  };
  for (const [index, event] of events.entries()) {
    elapsed = AFTER[event];
    await play(event, index + 1);
  }
}
