import type { CircleContent } from '../../../domain/community/circle';

interface DemoCircle extends Partial<CircleContent> {
  id: string;
  kind: CircleContent['kind'];
  name: string;
  founderId?: string;
}

const model = (id: string, name: string, nameEn: string): DemoCircle => ({
  id,
  kind: 'model',
  modelId: id,
  name,
  nameEn,
  about: {
    zh: '提车作业、用车心得、保养和改装。',
    en: 'New bikes, life with them, servicing and parts.',
  },
});

const open = (
  kind: 'region' | 'beginner',
  id: string,
  name: string,
  nameEn: string,
  zh: string,
  en: string,
): DemoCircle => ({ id, kind, name, nameEn, about: { zh, en } });

const group = (
  id: string,
  name: string,
  city: string,
  founderId: string,
  zh: string,
): DemoCircle => ({ id, kind: 'group', name, city, founderId, about: { zh, en: '' } });

export const DEMO_CIRCLES: DemoCircle[] = [
  open(
    'beginner',
    'beginners',
    '新手问答',
    'Beginners’ questions',
    '没有傻问题。选车、上牌、练车，尽管问。',
    'No question is silly. Ask about choosing, plates and practice.',
  ),
  open(
    'beginner',
    'learners',
    '考证互助',
    'Getting a licence',
    '从报名到拿本，互相打气。',
    'From signing up to passing, together.',
  ),
  open(
    'region',
    'beijing',
    '北京车友',
    'Beijing riders',
    '京郊路况、限行提醒和周末去处。',
    'Road news, restrictions and weekend trips.',
  ),
  open(
    'region',
    'jiangnan',
    '江浙沪车友',
    'Yangtze Delta riders',
    '从太湖到皖南，一天能到的好路。',
    'Good roads within a day, from Taihu to south Anhui.',
  ),
  open(
    'region',
    'sichuan',
    '川渝车友',
    'Sichuan and Chongqing',
    '出门就是山，进藏从这里出发。',
    'Mountains at the door, and the way to Tibet.',
  ),
  open(
    'region',
    'guangdong',
    '广东车友',
    'Guangdong riders',
    '一年四季都能骑，记得带雨衣。',
    'Riding all year round. Bring a rain suit.',
  ),
  model('cfmoto-450sr', '春风 450SR', 'CFMOTO 450SR'),
  model('voge-ds525x', '无极 DS525X', 'Voge DS525X'),
  model('honda-cm300', '本田 CM300', 'Honda CM300'),
  model('kawasaki-ninja-500', '川崎 Ninja 500', 'Kawasaki Ninja 500'),
  group(
    'west-hills',
    '京西慢骑团',
    '110100',
    'rider',
    '周末早出早回，不飙车、不压线。新手有人带，队尾有人收。',
  ),
  group('hutong', '胡同咖啡骑士', '110100', 'seller', '小排量和复古车为主，骑一小时，聊两小时。'),
  group('plateau', '川西摩旅队', '510100', 'alan', '每月一次长途，常走川西小环线。要求全套护具。'),
  group('night-owls', '沪上晚风车队', '310100', 'maomao', '工作日傍晚小骑，周末去太湖。'),
];

/** The circles of the two demo logins. */
export const JOINED: Record<string, string[]> = {
  rider: ['west-hills', 'cfmoto-450sr', 'beijing', 'beginners'],
  seller: ['hutong', 'west-hills', 'beijing'],
};
