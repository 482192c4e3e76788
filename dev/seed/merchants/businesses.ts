import { range } from 'es-toolkit';
import { WEEKDAYS } from '../../../domain/merchants/hours';
import {
  MERCHANT_KINDS,
  type MerchantKind,
  type MerchantPage,
} from '../../../domain/merchants/merchant';
import type { OfferContent } from '../../../domain/merchants/offer';
import type { Point } from '../../../domain/places/geo';
import { DEMO_BRANDS } from '../catalogue/brands';
import type { Pictures } from '../pictures';
import { shifted } from '../rides/tracks';
import { drawShopFront } from './drawings';

export interface BusinessSketch {
  id: string;
  ownerUserId: string;
  kind: MerchantKind;
  name: string;
  city: string;
  place: Point;
  nth: number;
}

const BEIJING = '110100';
/** The preview's own position is in Beijing. */
export const CITY_CENTRES: [city: string, centre: Point][] = [
  [BEIJING, { lat: 39.93, lng: 116.36 }],
  ['310100', { lat: 31.22, lng: 121.45 }],
  ['510100', { lat: 30.66, lng: 104.06 }],
  ['440100', { lat: 23.13, lng: 113.27 }],
];

const TRADES: Record<MerchantKind, { suffix: string; inBeijing: number; about: string }> = {
  dealer: {
    suffix: '机车行',
    inBeijing: 11,
    about: '多品牌授权门店，常备现车，可试驾，代办保险和上牌。',
  },
  repair: {
    suffix: '摩托工坊',
    inBeijing: 11,
    about: '保养、轮胎、电路都能做。先检查后报价，换下的旧件交还车主。',
  },
  rental: {
    suffix: '摩旅租车',
    inBeijing: 3,
    about: '车龄三年以内，每次出车前检查，提供头盔和手机支架。',
  },
  school: { suffix: '摩托驾校', inBeijing: 4, about: '自有训练场，一人一车，晚上和周末也能练。' },
};
const NAMES = [
  '远山',
  '云雀',
  '北斗星',
  '追风',
  '青石',
  '长坡',
  '晴川',
  '小满',
  '灯塔',
  '白桦',
  '拾光',
  '江潮',
  '锦云',
  '木棉',
];
const STREETS = ['示例路', '样板街', '演示大道'];

export const DEMO_BUSINESSES: BusinessSketch[] = MERCHANT_KINDS.flatMap((kind, turn) => {
  const { suffix, inBeijing } = TRADES[kind];
  return CITY_CENTRES.flatMap(([city, centre]) =>
    range(city === BEIJING ? inBeijing : 1).map(ring => ({ city, centre, ring })),
  ).map(({ city, centre, ring }, nth) => {
    const [metres, angle] = [900 + ring * 1100 + turn * 230, nth * 2.4 + turn];
    const login = kind === 'dealer' ? 'merchant' : kind;
    return {
      id: `demo-${kind}-${nth}`,
      ownerUserId: nth === 0 ? login : `${kind}${nth}`,
      kind,
      name: `${NAMES[(nth + turn * 3) % NAMES.length]}${suffix}`,
      city,
      place: shifted(centre, metres * Math.sin(angle), metres * Math.cos(angle)),
      nth,
    };
  });
});

const BRAND_IDS = DEMO_BRANDS.map(([id]) => id);

/** Every name, street and number is made up. */
export async function samplePage(
  pictures: Pictures,
  { kind, city, place, nth, ownerUserId }: Omit<BusinessSketch, 'id' | 'name'>,
): Promise<MerchantPage> {
  const brands = BRAND_IDS.filter(
    (_, index) => index % 7 === nth % 7 || (index === 0 && (nth < 4 || nth > 10)),
  );
  return {
    photoUrls: [
      await pictures.store(drawShopFront(kind, nth), nth === 0 ? { ownerId: ownerUserId } : {}),
    ],
    about: `${TRADES[kind].about}（虚构的演示商家）`,
    city,
    place,
    address: `${STREETS[nth % STREETS.length]} ${18 + nth * 7} 号`,
    phone: `400000${String(nth % 10_000).padStart(4, '0')}`,
    hours: {
      days: nth % 4 === 3 ? WEEKDAYS.slice(1) : WEEKDAYS,
      opens: '09:00',
      closes: nth % 3 === 2 ? '18:00' : '21:00',
    },
    brandIds: kind === 'dealer' ? brands : [],
    offersTowing: kind === 'repair' && nth % 2 === 0,
    bays: 1 + (nth % 3),
  };
}

const NO_EXTRAS = { name: '', listPrice: null, modelId: null, deposit: null, photoUrls: [] };

const SERVICES = [
  ['链条清洁与调整', 60, '清洗、上油并调整松紧。'],
  ['故障诊断', 80, '读取故障码并路试，维修另行报价。'],
  ['小保养', 260, '全合成机油、机滤和 20 项检查。'],
  ['大保养', 680, '小保养，加空滤、火花塞、刹车油和冷却液。'],
] as const;
const COURSES = [
  ['E 照标准班', 880, 1080, '两轮摩托车，含考试费，工作日练车。'],
  ['D 照标准班', 1080, 1380, '三轮及两轮摩托车，含考试费。'],
  ['D 照周末一对一', 1680, 1980, '一对一教学，含一次补考。'],
] as const;
const FLEET = [
  ['haojue-uhr150', 120, 1000],
  ['cfmoto-450sr', 280, 3000],
  ['voge-ds525x', 320, 3000],
  ['honda-cm300', 240, 2000],
  ['triumph-speed-400', 300, 3000],
  ['cfmoto-800mt', 480, 5000],
  ['vespa-primavera-150', 220, 2000],
  ['kawasaki-ninja-500', 420, 5000],
  ['bmw-r-1300-gs', 1280, 20_000],
] as const;

export function sampleOffers({ kind, nth }: Pick<BusinessSketch, 'kind' | 'nth'>): OfferContent[] {
  const markup = (nth % 4) * 10;
  if (kind === 'repair')
    return SERVICES.map(([name, price, details]) => ({
      ...NO_EXTRAS,
      name,
      details,
      price: price + markup,
    }));
  if (kind === 'school')
    return COURSES.map(([name, price, listPrice, details]) => ({
      ...NO_EXTRAS,
      name,
      details,
      listPrice,
      price: price + markup * 2,
    }));
  if (kind === 'dealer') return [];
  const first = (nth % 3) * 3;
  return FLEET.slice(first, first + 3).map(([modelId, price, deposit]) => ({
    ...NO_EXTRAS,
    modelId,
    price,
    deposit,
    details: '含头盔和基础保险，每天限 300 公里。',
  }));
}
