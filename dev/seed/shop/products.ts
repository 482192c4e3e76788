import { DAY } from '../../../domain/core/time';
import { stockFields, type GearCategory, type Product } from '../../../domain/shop/product';
import {
  BACK_PROTECTOR,
  GLOVES,
  JACKET,
  KNEE_GUARDS,
  SHORT_BOOTS,
  TALL_BOOTS,
} from '../drawing/clothing';
import { FULL_FACE, OPEN_FACE, PEAKED } from '../drawing/helmets';
import { DRY_BAG, INTERCOM, TOP_CASE, U_LOCK } from '../drawing/luggage';
import { group } from '../drawing/shapes';
import { inStudio, type Paint } from '../drawing/studio';
import type { Seeding } from '../seeding';

type Words = [zh: string, en: string];

/** Every brand is made up, and so is every certificate. */
const RANGES: Record<GearCategory, { brand: Words; sizes: string[]; standard?: string }> = {
  helmets: {
    brand: ['纸老虎', 'Paper Tiger'],
    sizes: ['S', 'M', 'L', 'XL', 'XXL'],
    standard: 'CCC · GB 811-2022',
  },
  clothing: {
    brand: ['乌有山', 'Mt Nowhere'],
    sizes: ['S', 'M', 'L', 'XL', 'XXL'],
    standard: 'EN 17092 AA',
  },
  gloves: { brand: ['八爪侠', 'Octogrip'], sizes: ['S', 'M', 'L', 'XL'], standard: 'EN 13594' },
  boots: {
    brand: ['蜈蚣先生', 'Mr Centipede'],
    sizes: ['40', '41', '42', '43', '44'],
    standard: 'EN 13634',
  },
  armour: { brand: ['慢龟', 'Slow Turtle'], sizes: ['M', 'L'], standard: 'EN 1621' },
  luggage: { brand: ['子虚驼', 'Tall Camel'], sizes: [''] },
  accessories: { brand: ['夜猫电台', 'Owl Radio'], sizes: [''] },
};

const GOODS: [
  id: string,
  GearCategory,
  price: number,
  drawing: string,
  Paint,
  name: Words,
  about: Words,
][] = [
  [
    'apex',
    'helmets',
    1680,
    FULL_FACE,
    'red',
    ['弯心 全盔', 'Apex helmet'],
    [
      '玻纤复合盔壳，约 1,450 克。双 D 扣，镜片带防雾贴，内衬可拆洗并留有耳机槽。\n头围：S 55–56，M 57–58，L 59–60，XL 61–62，XXL 63–64 厘米。',
      'A glass-fibre shell of about 1,450 g, with a double D-ring, an anti-fog visor and a washable liner with speaker pockets.\nHead sizes: S 55–56, M 57–58, L 59–60, XL 61–62, XXL 63–64 cm.',
    ],
  ],
  [
    'ridge',
    'clothing',
    2380,
    JACKET,
    'blue',
    ['山脊 皮衣', 'Ridge jacket'],
    [
      '1.2 毫米打孔牛皮，肩肘护具齐全，可加装护背。',
      'Perforated 1.2 mm cowhide with shoulder and elbow armour, and a pocket for a back protector.',
    ],
  ],
  [
    'circuit',
    'gloves',
    560,
    GLOVES,
    'red',
    ['赛道 长手套', 'Circuit gloves'],
    [
      '山羊皮掌面，硬质指节护壳，指尖可触屏。',
      'Goatskin palms, hard knuckles and fingertips that work a touch screen.',
    ],
  ],
  [
    'gravel',
    'helmets',
    1980,
    PEAKED,
    'white',
    ['砂砾 拉力盔', 'Gravel helmet'],
    [
      '帽檐免工具拆装，大视窗可配风镜。',
      'The peak comes off without tools, and the wide opening takes goggles.',
    ],
  ],
  [
    'kerb',
    'boots',
    1460,
    TALL_BOOTS,
    'green',
    ['路肩 赛道靴', 'Kerb boots'],
    ['铰接式护踝，鞋头滑块可更换。', 'A hinged ankle brace and replaceable toe sliders.'],
  ],
  [
    'monsoon',
    'luggage',
    328,
    DRY_BAG,
    'yellow',
    ['雨季 防水包 40L', 'Dry bag 40 L'],
    [
      '卷口焊缝，暴雨不进水，附四根绑带。',
      'A roll top and welded seams keep a downpour out. Four straps are included.',
    ],
  ],
  [
    'lane',
    'helmets',
    620,
    OPEN_FACE,
    'teal',
    ['胡同 复古半盔', 'Lane helmet'],
    [
      '四分之三盔型，皮革包边，带可掀镜片。',
      'An open-face shell with leather edging and a flip-up visor.',
    ],
  ],
  [
    'shell',
    'armour',
    499,
    BACK_PROTECTOR,
    'orange',
    ['六节 护背', 'Back protector'],
    [
      '六节护板随背弯曲，腰带和肩带均可调。',
      'Six plates bend with your back. The belt and straps adjust.',
    ],
  ],
  [
    'caravan',
    'luggage',
    1280,
    TOP_CASE,
    'orange',
    ['商队 铝尾箱 45L', 'Top case 45 L'],
    [
      '放得下一顶全盔，含快拆底板和两把钥匙。',
      'Holds a full-face helmet. It comes with a quick-release plate and two keys.',
    ],
  ],
  [
    'chatter',
    'accessories',
    699,
    INTERCOM,
    'blue',
    ['夜话 蓝牙耳机', 'Intercom'],
    [
      '六人对讲，续航 14 小时，戴手套也能操作旋钮。',
      'Links six riders for 14 hours, with a dial that works in gloves.',
    ],
  ],
  [
    'stroll',
    'boots',
    780,
    SHORT_BOOTS,
    'grey',
    ['漫步 骑行短靴', 'Stroll boots'],
    ['油蜡牛皮，内置护踝，带挂挡垫。', 'Waxed leather with hidden ankle cups and a shift pad.'],
  ],
  [
    'hinge',
    'armour',
    268,
    KNEE_GUARDS,
    'teal',
    ['双轴 护膝', 'Knee guards'],
    ['双轴铰链，三道绑带，可穿在长裤外。', 'Twin hinges and three straps. They fit over trousers.'],
  ],
  [
    'breeze',
    'clothing',
    890,
    JACKET,
    'white',
    ['穿堂风 夏季骑行服', 'Breeze jacket'],
    [
      '透气面料配肩肘软护具，适合夏天通勤。',
      'A vented shell with soft armour, for summer commutes.',
    ],
  ],
  [
    'frost',
    'gloves',
    298,
    GLOVES,
    'grey',
    ['霜降 冬季手套', 'Frost gloves'],
    [
      '防水内胆加保暖棉，长袖口挡风。',
      'A waterproof liner, warm padding and a long cuff against the wind.',
    ],
  ],
  [
    'sentry',
    'accessories',
    188,
    U_LOCK,
    'yellow',
    ['守夜 U 形锁', 'Sentry lock'],
    [
      '16 毫米淬火钢锁梁，包胶不伤轮毂。',
      'A hardened 16 mm shackle, sleeved to spare your wheels.',
    ],
  ],
  [
    'carbon',
    'helmets',
    3280,
    FULL_FACE,
    'grey',
    ['弯心 碳纤全盔', 'Apex Carbon'],
    ['全碳纤维盔壳，约 1,280 克。', 'The Apex in a carbon shell of about 1,280 g.'],
  ],
];

const WITH_CLOSE_UPS = 4;
const both = ([zh, en]: Words): Product['name'] => ({ zh, en });

export function demoProducts({ server, pictures, random }: Seeding): Promise<Product[]> {
  return Promise.all(
    GOODS.map(async ([id, category, price, drawing, paint, name, about], nth) => {
      const { brand, sizes, standard } = RANGES[category];
      const stocked = sizes.map(label => ({
        sizeId: label || 'one',
        label,
        sold: 0,
        stock: id === 'carbon' || label === 'XXL' ? 0 : random.between(4, 24),
      }));
      const views = nth < WITH_CLOSE_UPS ? [drawing, group('scale(-1 1)', drawing)] : [drawing];
      const photos = views.map((view, index) => {
        const picture = inStudio(view, paint);
        return pictures.photoOr(
          'gear',
          nth + index * GOODS.length,
          index === 0 ? picture : picture.replace(/viewBox="[^"]+"/, 'viewBox="-330 -560 560 448"'),
        );
      });
      return {
        id: `demo-${id}`,
        brand: both(brand),
        name: both(name),
        category,
        price,
        ...stockFields(stocked),
        photos: await Promise.all(photos),
        description: both(about),
        certification: both(
          standard ? [`${standard}（演示数据）`, `${standard} (demo data)`] : ['', ''],
        ),
        archived: false,
        createdAt: server.now() - (60 + nth) * DAY,
      };
    }),
  );
}
