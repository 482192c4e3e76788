import { windingRoad } from './tracks';

type Landmark = [name: string, nameEn: string, lat: number, lng: number];

const ROUTES: {
  id: string;
  name: string;
  nameEn: string;
  city: string;
  description: string;
  descriptionEn: string;
  loop?: boolean;
  stops: Landmark[];
}[] = [
  {
    id: 'miaofeng',
    name: '妙峰山盘山路',
    nameEn: 'Miaofeng Mountain',
    city: '110100',
    description: '京西的入门跑山线，从牌楼一路盘到山顶。周末自行车多，弯道不要越线。',
    descriptionEn:
      'A first mountain road for Beijing riders, winding from the archway to the summit. Cyclists crowd it at weekends, so keep to your lane in bends.',
    stops: [
      ['妙峰山牌楼', 'Miaofeng archway', 39.985, 116.045],
      ['樱桃沟', 'Cherry Valley', 40.021, 116.058],
      ['涧沟村', 'Jiangou village', 40.058, 116.041],
      ['金顶观景台', 'Golden Summit', 40.067, 116.012],
    ],
  },
  {
    id: 'baihe',
    name: '白河峡谷环线',
    nameEn: 'Baihe Canyon loop',
    city: '110100',
    loop: true,
    description: '一天刚好跑完的山水环线。峡谷里信号弱，出发前加满油。',
    descriptionEn:
      'A day’s loop of hills and water. The signal is weak in the canyon; fill up before you go.',
    stops: [
      ['雁栖湖', 'Yanqi Lake', 40.395, 116.665],
      ['琉璃庙', 'Liulimiao', 40.625, 116.645],
      ['白河大桥', 'Baihe Bridge', 40.655, 116.785],
      ['黑龙潭', 'Black Dragon Pool', 40.555, 116.8],
      ['溪翁庄', 'Xiwengzhuang', 40.46, 116.85],
    ],
  },
  {
    id: 'hongjing',
    name: '红井路',
    nameEn: 'Hongjing Road',
    city: '110100',
    description: '连续发卡弯翻过山脊，直下十渡。背阴处冬天有暗冰。',
    descriptionEn:
      'Hairpins cross the ridge and drop to Shidu. In winter, shaded stretches hold black ice.',
    stops: [
      ['红煤厂', 'Hongmeichang', 39.805, 115.845],
      ['松树岭', 'Pine Ridge', 39.765, 115.665],
      ['十渡', 'Shidu', 39.645, 115.595],
    ],
  },
  {
    id: 'wannan',
    name: '皖南川藏线',
    nameEn: 'South Anhui Sky Road',
    city: '341800',
    description: '竹海、水杉和桃岭的几十道弯。路窄，会车要慢。',
    descriptionEn:
      'Bamboo, dawn redwoods and the dozens of bends at Taoling. It is narrow, so slow down for oncoming traffic.',
    stops: [
      ['青龙湾', 'Qinglong Bay', 30.58, 118.86],
      ['方塘红杉林', 'Fangtang redwoods', 30.49, 118.72],
      ['桃岭六道湾', 'Taoling bends', 30.55, 118.62],
      ['月亮湾', 'Moon Bay', 30.65, 118.54],
    ],
  },
  {
    id: 'taihu',
    name: '太湖西山环岛',
    nameEn: 'Taihu island loop',
    city: '320500',
    loop: true,
    description: '过太湖大桥后贴着湖岸走，平缓好骑，傍晚看日落。',
    descriptionEn:
      'Cross Taihu Bridge and follow the shore. It is flat and easy, and best at sunset.',
    stops: [
      ['太湖大桥', 'Taihu Bridge', 31.18, 120.33],
      ['石公山', 'Shigong Hill', 31.075, 120.31],
      ['明月湾', 'Mingyue Bay', 31.07, 120.26],
      ['禹王庙', 'King Yu Temple', 31.125, 120.19],
    ],
  },
  {
    id: 'balang',
    name: '巴朗山熊猫大道',
    nameEn: 'Balang Mountain',
    city: '513200',
    description: '从河谷爬上高原，温差很大，带上保暖层和雨衣。',
    descriptionEn:
      'It climbs from the valley to the plateau and turns cold. Bring a warm layer and a rain suit.',
    stops: [
      ['映秀', 'Yingxiu', 31.06, 103.485],
      ['卧龙', 'Wolong', 31.03, 103.18],
      ['巴朗山垭口', 'Balang Pass', 30.91, 102.895],
      ['猫鼻梁', 'Maobiliang lookout', 30.99, 102.845],
    ],
  },
  {
    id: 'nankun',
    name: '南昆山森林公路',
    nameEn: 'Nankun forest road',
    city: '441300',
    description: '珠三角的避暑线，一路树荫。雨后留意青苔和落叶。',
    descriptionEn:
      'A shaded escape from the Pearl River Delta’s heat. After rain, watch for moss and leaves.',
    stops: [
      ['永汉', 'Yonghan', 23.575, 113.985],
      ['川龙瀑布', 'Chuanlong Falls', 23.64, 113.89],
      ['天堂顶山门', 'Tiantang Peak gate', 23.645, 113.82],
    ],
  },
  {
    id: 'qinghai',
    name: '环青海湖',
    nameEn: 'Qinghai Lake loop',
    city: '630100',
    loop: true,
    description: '建议分两天骑。横风大，牛羊随时会上路。',
    descriptionEn:
      'Allow two days. Crosswinds are strong, and cattle and sheep wander onto the road.',
    stops: [
      ['二郎剑', 'Erlangjian', 36.575, 100.49],
      ['黑马河', 'Heimahe', 36.725, 99.78],
      ['鸟岛', 'Bird Island', 37.03, 99.74],
      ['刚察', 'Gangca', 37.325, 100.14],
      ['金银滩', 'Jinyintan', 36.96, 100.9],
    ],
  },
];

/** The places are real and roughly placed. The roads between them are made up. */
export const DEMO_ROUTES = ROUTES.map(({ stops, loop, ...route }) => {
  const landmarks = stops.map(([name, nameEn, lat, lng], index) => ({
    id: `${route.id}-${index + 1}`,
    name,
    nameEn,
    lat,
    lng,
  }));
  return {
    ...route,
    landmarks,
    line: windingRoad([...landmarks, ...landmarks.slice(0, loop ? 1 : 0)]),
  };
});
