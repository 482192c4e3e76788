import { DAY } from '../../../domain/core/time';
import { writeAll, type Seeding } from '../seeding';
import { DEMO_RIDERS, enrol, type DemoRider } from './riders';

const STAFF: DemoRider = {
  uid: 'staff',
  displayName: '发卡弯编辑部',
  city: '110100',
  role: 'staff',
};

const BIKES = [
  { userId: 'rider', modelId: 'cfmoto-450sr', nickname: '小风', year: 2024, km: 8600 },
  { userId: 'rider', modelId: 'niu-nxt', nickname: '', year: 2025, km: 2100 },
  { userId: 'seller', modelId: 'honda-cb400f', nickname: '', year: 2022, km: 15_200 },
  { userId: 'alan', modelId: 'voge-ds525x', nickname: '骆驼', year: 2023, km: 31_000 },
  { userId: 'maomao', modelId: 'kawasaki-ninja-500', nickname: '', year: 2025, km: 4300 },
];

export async function seedAccounts({ server, random }: Seeding): Promise<void> {
  await Promise.all(
    [...DEMO_RIDERS, STAFF].map(rider => {
      const joinedAt = server.now() - random.between(200, 700) * DAY;
      return enrol({ ...server, now: () => joinedAt }, rider);
    }),
  );
  await writeAll(server, [
    ...BIKES.map(
      (bike, index) =>
        [`bikes/demo-${index}`, { ...bike, createdAt: server.now() - (index + 30) * DAY }] as const,
    ),
    ['favourites/rider', { model: ['kove-450-rally', 'honda-cm300', 'cfmoto-800mt'] }],
  ]);
}
