import type { Identity } from '../../../domain/accounts/account';
import { COST_DEFAULTS, onRoadCost } from '../../../domain/catalogue/cost';
import { threadSchema } from '../../../domain/chat/thread';
import { addDays, dayOf, HOUR } from '../../../domain/core/time';
import { bookOffer, requestTow, stepBooking } from '../../../domain/merchants/booking';
import { askForPrice, enquirySchema, giveQuote } from '../../../domain/merchants/enquiry';
import { offerSchema } from '../../../domain/merchants/offer';
import type { Server } from '../../../functions/src/core/server';
import { parseDoc } from '../../../functions/src/core/store';
import { offerRef } from '../../../functions/src/merchants/pages';
import { identityFor } from '../accounts/riders';
import { DEMO_MODELS } from '../catalogue/models';
import { seedConversation } from '../chat/conversation';
import { callAs } from '../seeding';
import { DEMO_BUSINESSES } from './businesses';

export const DEMO_CONTACT = { name: '演示车友', phone: '13800138000' };

const hoursAgo = (server: Server, hours: number): Server => ({
  ...server,
  now: () => server.now() - hours * HOUR,
});

function ownerOfDemo(id: string): Identity {
  const business = DEMO_BUSINESSES.find(other => `${id}-`.startsWith(`${other.id}-`));
  return identityFor(business?.ownerUserId ?? '', 'merchant');
}

type Asked = [
  groupId: string,
  uid: string,
  modelId: string,
  hours: number,
  note: string,
  cuts: (number | null)[],
];

/** A cut is what that dealer takes off the suggested price, or null while it has not answered. */
const ASKED: Asked[] = [
  ['demo', 'rider', 'cfmoto-450sr', 30, '想要白色，这个月内提车。', [1200, 2400, 500]],
  ['demo-honda', 'rider', 'honda-cm300', 3, '', [null]],
  ['demo-nana', 'nana', 'cfmoto-250sr', 5, '刚拿本，能先试坐吗？', [null]],
  ['demo-seller', 'seller', 'cfmoto-800mt', 20, '有一台 CB400F 想置换。', [null, 2000]],
  ['demo-kai', 'kai', 'triumph-speed-400', 70, '', [800]],
];

async function playEnquiry(
  server: Server,
  [groupId, uid, modelId, hours, note, cuts]: Asked,
): Promise<void> {
  const model = DEMO_MODELS.find(({ id }) => id === modelId);
  await callAs(hoursAgo(server, hours), identityFor(uid), askForPrice, {
    ...DEMO_CONTACT,
    groupId,
    modelId,
    note,
    merchantIds: cuts.map((_, index) => `demo-dealer-${index}`),
  });
  for (const [index, cut] of cuts.entries()) {
    if (cut === null || !model) continue;
    const bike = model.suggestedPrice - cut;
    await callAs(
      hoursAgo(server, hours - 1 - index),
      ownerOfDemo(`demo-dealer-${index}`),
      giveQuote,
      {
        id: `${groupId}-${index}`,
        bike,
        tax: onRoadCost({
          ...COST_DEFAULTS,
          price: bike,
          displacement: model.specs.displacement ?? null,
        }).tax,
        plate: 500 + index * 100,
        insurance: 400 + index * 60,
        extras: index === 1 ? 1500 : 0,
        validUntil: addDays(dayOf(server.now()), 5 + index * 2),
        remarks: index === 1 ? '其他费用是护杠和行车记录仪。' : '有现车，送首保。',
      },
    );
  }
}

interface Booked {
  id: string;
  uid: string;
  offerId: string;
  inDays: number;
  hour?: number;
  note?: string;
  steps?: [action: string, reason?: string][];
}

const BOOKED: Booked[] = [
  {
    id: 'demo-done',
    uid: 'rider',
    offerId: 'demo-repair-0-0',
    inDays: -20,
    hour: 15,
    steps: [['accept'], ['finish']],
  },
  {
    id: 'demo-declined',
    uid: 'rider',
    offerId: 'demo-repair-1-3',
    inDays: -6,
    hour: 10,
    steps: [['decline', '这款车的火花塞缺货，下周到。']],
  },
  {
    id: 'demo-service',
    uid: 'rider',
    offerId: 'demo-repair-0-2',
    inDays: 1,
    hour: 10,
    note: '450SR，8600 公里。',
    steps: [['accept']],
  },
  {
    id: 'demo-rental',
    uid: 'rider',
    offerId: 'demo-rental-0-2',
    inDays: 8,
    note: '上午十点左右来取车。',
  },
  {
    id: 'demo-course',
    uid: 'rider',
    offerId: 'demo-school-0-1',
    inDays: 4,
    note: 'E 照增驾 D 照。',
    steps: [['accept']],
  },
  {
    id: 'demo-noise',
    uid: 'seller',
    offerId: 'demo-repair-0-1',
    inDays: 1,
    hour: 14,
    note: '冷车启动有异响。',
  },
  { id: 'demo-chain', uid: 'nana', offerId: 'demo-repair-0-0', inDays: 2, hour: 11 },
  { id: 'demo-weekend', uid: 'marco', offerId: 'demo-rental-0-1', inDays: 4, steps: [['accept']] },
  {
    id: 'demo-learner',
    uid: 'xiaoyu',
    offerId: 'demo-school-0-0',
    inDays: 3,
    note: '只有周末有空。',
  },
];

async function playBooking(
  server: Server,
  { id, uid, offerId, inDays, hour, note = '', steps = [] }: Booked,
): Promise<void> {
  const { price, vehicle } = parseDoc(await offerRef(server, offerId).get(), offerSchema);
  const firstDay = addDays(dayOf(server.now()), inDays);
  const asked = inDays < 0 ? (2 - inDays) * 24 : 4 + inDays;
  await callAs(hoursAgo(server, asked), identityFor(uid), bookOffer, {
    ...DEMO_CONTACT,
    id,
    offerId,
    price,
    deposit: vehicle?.deposit,
    note,
    firstDay,
    lastDay: addDays(firstDay, 2),
    hour: hour ?? null,
  });
  for (const [index, [action, reason]] of steps.entries())
    await callAs(
      hoursAgo(server, action === 'finish' ? asked - 72 : asked - 1),
      ownerOfDemo(offerId),
      stepBooking,
      { id, action, reason, seen: index + 1 },
    );
}

export async function seedDealings(server: Server): Promise<void> {
  await Promise.all(ASKED.map(asked => playEnquiry(server, asked)));
  for (const booked of BOOKED) await playBooking(server, booked);
  await callAs(hoursAgo(server, 0.2), identityFor('seller'), requestTow, {
    ...DEMO_CONTACT,
    id: 'demo-tow',
    merchantId: 'demo-repair-0',
    note: '后胎扎了，停在辅路公交站旁边。',
    pickup: { lat: 39.96, lng: 116.31 },
  });
  await callAs(hoursAgo(server, 0.1), ownerOfDemo('demo-repair-0'), stepBooking, {
    id: 'demo-tow',
    action: 'accept',
    seen: 1,
  });

  const { threadId } = parseDoc(await server.db.doc('enquiries/demo-0').get(), enquirySchema);
  await seedConversation(
    server,
    parseDoc(await server.db.doc(`threads/${threadId}`).get(), threadSchema),
    {
      lines: [
        ['rider', '白色有现车吗？'],
        ['merchant', '有一台，今天订的话三天内能上好牌。'],
        ['rider', '周末可以试驾吗？'],
        ['merchant', '可以，带上驾照和头盔直接来就行。'],
      ],
      endedAt: server.now() - 26 * HOUR,
    },
  );
}
