import { DAY } from '../../../domain/core/time';
import { writeAll, type Seeding } from '../seeding';
import { DEMO_ORDERS, playOrder } from './orders';
import { demoProducts } from './products';

const ADDRESSES = [
  ['demo-rider', 'rider', '林小山', '110100', '朝阳区示例路 18 号发卡弯小区 3 号楼 502'],
  ['demo-rider-home', 'rider', '林妈妈', '130800', '双桥区示例街 6 号院 2 单元 101'],
  ['demo-seller', 'seller', '老周', '110100', '丰台区示例南里 9 号楼 1203'],
  ['demo-nana', 'nana', '娜娜', '110100', '海淀区示例西路 27 号 A 座前台'],
] as const;

export async function seedShop(seeding: Seeding): Promise<void> {
  const { server } = seeding;
  const products = await demoProducts(seeding);
  await writeAll(server, [
    ...products.map(({ id, ...product }) => [`products/${id}`, product] as const),
    ...ADDRESSES.map(
      ([id, userId, recipient, city, street], nth) =>
        [
          `addresses/${id}`,
          {
            userId,
            recipient,
            city,
            street,
            phone: '+8613800138000',
            createdAt: server.now() - (50 + nth) * DAY,
          },
        ] as const,
    ),
  ]);
  // Oldest first, since rate limits count by the clock.
  for (const story of [...DEMO_ORDERS].reverse()) await playOrder(seeding, products, story);
}
