import { HOUR } from '../../../domain/core/time';
import { listingSchema } from '../../../domain/market/listing';
import type { Server } from '../../../functions/src/core/server';
import { parseDoc } from '../../../functions/src/core/store';
import { listingRef } from '../../../functions/src/market/listings';
import { tradeThread } from '../../../functions/src/market/threads';
import { seedConversation } from '../chat/conversation';

interface Talk {
  listingId: string;
  buyerId: string;
  hoursAgo: number;
  /** The buyer's lines begin with `>`. */
  lines: string[];
  unread?: number;
  /** A fixed id, for a visit to link to. */
  id?: string;
}

const TALKS: Talk[] = [
  {
    listingId: 'demo-450sr',
    buyerId: 'rider',
    hoursAgo: 5,
    lines: [
      '>你好，车还在吗？有没有下过赛道？',
      '在的。没下过赛道，平时就通勤，周末跑跑妙峰山。',
      '>这周六方便看车吗？我想带个师傅一起。',
      '可以，周六上午十点，到了给我发消息。',
      '>好，没问题的话我当场走担保下单。',
    ],
  },
  {
    listingId: 'demo-450sr',
    buyerId: 'azhe',
    hoursAgo: 1,
    unread: 2,
    lines: ['>老哥，能发物流到广州吗？', '>运费我出，麻烦再拍一下链条和牙盘。'],
  },
  {
    listingId: 'demo-handed-over',
    buyerId: 'rider',
    hoursAgo: 20,
    unread: 1,
    lines: [
      '>已经付款了，麻烦尽快发车。',
      '收到，明天打木架。',
      '车发走了，两把钥匙和登记证书另外寄给你。',
    ],
  },
  {
    listingId: 'demo-paid',
    buyerId: 'tiezi',
    hoursAgo: 50,
    id: 'demo-thread',
    lines: [
      '>这台还能再便宜点吗？',
      '价格比较实在了，诚心要可以送一副护杠。',
      '>加个微信聊吧',
      '就在这里聊吧，付款走平台担保，对咱俩都好。',
    ],
  },
];

export async function seedTradeChats(server: Server): Promise<void> {
  await Promise.all(
    TALKS.map(async ({ listingId, buyerId, hoursAgo, lines, unread, id }) => {
      const listing = parseDoc(await listingRef(server, listingId).get(), listingSchema);
      const thread = tradeThread(server, listing, buyerId);
      await seedConversation(
        server,
        { ...thread, id: id ?? thread.id },
        {
          lines: lines.map(line =>
            line.startsWith('>') ? [buyerId, line.slice(1)] : [listing.sellerId, line],
          ),
          endedAt: server.now() - hoursAgo * HOUR,
          unread,
        },
      );
    }),
  );
}
