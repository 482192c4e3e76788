import type { ArticleType } from '../../../domain/articles/article';

type Pair = [zh: string, en: string];

/** In a body, `{specs}`, `{photo}`, `{sounds}` and `{video}` stand for what the seed makes. */
export interface Story {
  id: string;
  type: ArticleType;
  modelIds: string[];
  title: Pair;
  summary: Pair;
  body: Pair;
  draft?: true;
}

/** Newest first. They reason from the demo's figures, and report no ride. */
export const STORIES: Story[] = [
  {
    id: '450sr-or-ninja-500',
    type: 'comparison',
    modelIds: ['kawasaki-ninja-500', 'cfmoto-450sr'],
    title: ['450SR 对 Ninja 500：差价买到了什么', '450SR or Ninja 500: what the price gap buys'],
    summary: [
      '排量几乎相同的两台双缸跑车，把参数表摆在一起看。',
      'Two twins of almost the same size, spec sheet against spec sheet.',
    ],
    body: [
      '两台车的排量只差 2 毫升，指导价却差了一万多元。\n\n## 纸面数据\n\n{specs}\n\n川崎的**扭矩更大**，座高也低一点；春风更轻，省下的钱足够置办全套护具。\n\n{photo}\n\n## 怎么选\n\n- 预算固定，先看落地价\n- 个子不高，两台都去坐一坐\n- 问清本地的保养价格和配件周期',
      'The engines are 2 cc apart, and the prices more than ¥10,000.\n\n## On paper\n\n{specs}\n\nThe Kawasaki has **more torque** and a slightly lower seat. The CFMOTO is lighter, and leaves enough for a full set of gear.\n\n{photo}\n\n## How to choose\n\n- On a fixed budget, start from the on-road price\n- If you are short, sit on both\n- Ask what servicing costs nearby, and how long parts take',
    ],
  },
  {
    id: 'one-to-four-cylinders',
    type: 'sound',
    modelIds: ['ktm-390-duke', 'cfmoto-450sr', 'yamaha-xsr900', 'honda-cbr650r'],
    title: [
      '从单缸到四缸，声浪为什么不一样',
      'From one cylinder to four: why they sound different',
    ],
    summary: [
      '点火的次数和间隔，决定了排气的节奏。',
      'How often an engine fires, and how evenly, sets its beat.',
    ],
    body: [
      '四冲程发动机的曲轴每转两圈，每个气缸点火一次。同样的转速下，气缸越多，音调越高。\n\n{sounds}\n\n## 听什么\n\n单缸能数出每一拍；270° 曲轴的双缸一长一短；到了四缸，脉冲连成一条线。',
      'Each cylinder of a four-stroke fires once in two turns of the crank. At the same revs, more cylinders mean a higher note.\n\n{sounds}\n\n## What to listen for\n\nYou can count the beats of a single. A 270° twin limps, long then short. In a four, the pulses run together.',
    ],
  },
  {
    id: 'ds525x-on-paper',
    type: 'review',
    modelIds: ['voge-ds525x'],
    title: [
      '读懂无极 DS525X：第一台摩旅车该看什么',
      'Reading the DS525X: what a first tourer needs',
    ],
    summary: [
      '油箱、座高和车重，比最大功率更影响旅途。',
      'Tank, seat and weight shape a trip more than peak power does.',
    ],
    body: [
      '{specs}\n\n## 重量要连行李一起算\n\n车重已经超过两百公斤，装上三箱还会更重。到店时请**熄火推一圈**，再试试从边撑扶正。\n\n{photo}',
      '{specs}\n\n## Count the luggage too\n\nIt weighs over 200 kg before any cases go on. At the dealer, **push it round with the engine off**, and lift it from its side stand.\n\n{photo}',
    ],
  },
  {
    id: 'slow-speed-test',
    type: 'test',
    modelIds: ['honda-cb400f', 'cfmoto-450nk'],
    title: ['试驾怎么试：五个桩看低速操控', 'Run your own test: five cones for slow handling'],
    summary: [
      '一套可以在封闭场地自己完成的试驾方法。',
      'A routine for your own test ride, on closed ground.',
    ],
    body: [
      '征得经销商同意，穿好护具，在封闭场地摆五个桩。\n\n{video}\n\n1. 用一挡匀速通过，留意油门是否顿挫\n2. 把车把打到底，看手会不会碰到油箱\n3. 换一台车，用同样的间距再来一次',
      'With the dealer’s consent and your gear on, set out five cones on closed ground.\n\n{video}\n\n1. Ride through in first, and notice any snatch in the throttle\n2. Turn to full lock, and see whether your hands meet the tank\n3. Repeat on the other bike, with the same spacing',
    ],
  },
  {
    id: 'speed-400-arrives',
    type: 'launch',
    modelIds: ['triumph-speed-400'],
    title: ['凯旋 Speed 400 加入车型库', 'The Triumph Speed 400 joins the catalogue'],
    summary: [
      '圆灯、单缸，一台入门排量的复古车。',
      'A round lamp and one cylinder, in an entry-size retro.',
    ],
    body: [
      '车型页现在可以查看参数、车主价格和点评。\n\n{specs}\n\n指导价不含购置税、上牌和保险，下定之前先用计算器算一遍。\n\n{photo}',
      'Its page now has specs, owners’ prices and reviews.\n\n{specs}\n\nThe suggested price leaves out tax, plates and insurance, so run the calculator before you order.\n\n{photo}',
    ],
  },
  {
    id: 'commuter-scooters',
    type: 'comparison',
    modelIds: ['haojue-uhr150', 'honda-pcx160', 'suzuki-uy125'],
    title: ['三台通勤踏板，参数横向对比', 'Three commuter scooters, side by side'],
    summary: [
      '从九千多到近两万，多花的钱去了哪里。',
      'From about ¥9,000 to nearly ¥20,000: where the money goes.',
    ],
    body: [
      '{specs}\n\nUY125 最轻也最便宜；另外两台功率更大，更适合经常载人。\n\n> 带上自己的头盔去看车，放得进座桶才算数。',
      '{specs}\n\nThe UY125 is the lightest and cheapest. The other two have more power for a regular passenger.\n\n> Take your own helmet to the dealer, and see if it fits under the seat.',
    ],
  },
  {
    id: 'cm300-low-seat',
    type: 'review',
    modelIds: ['honda-cm300'],
    title: ['本田 CM300：低座高适合谁', 'Honda CM300: who a low seat suits'],
    summary: ['双脚着地让人安心，但也有取舍。', 'Both feet down is reassuring, at a price.'],
    body: [
      '{specs}\n\n## 低的另一面\n\n座位低，膝盖就弯得多，留给后减震的行程也少。个子高的骑手最好多坐十分钟再决定。\n\n{photo}',
      '{specs}\n\n## The other side of low\n\nA low seat bends your knees further and leaves less room for suspension. Tall riders should sit for ten minutes before deciding.\n\n{photo}',
    ],
  },
  {
    id: 'measure-fuel-use',
    type: 'test',
    modelIds: ['suzuki-gsx250r', 'cfmoto-450sr'],
    title: ['自己测油耗：两次加满就够了', 'Measure your own fuel use with two full tanks'],
    summary: [
      '不靠仪表估算，用加油量和里程来算。',
      'Use the pump and the odometer, not the dashboard’s guess.',
    ],
    body: [
      '1. 加满油，把小计里程清零\n2. 照常骑两百公里以上\n3. 回到同一台加油机，再加到同样的位置\n\n**百公里油耗 = 加油量 ÷ 里程 × 100**\n\n举例：250 公里加了 9 升，就是 3.6 升。',
      '1. Fill up and zero the trip meter\n2. Ride as usual for at least 200 km\n3. Fill to the same level at the same pump\n\n**Litres per 100 km = litres ÷ distance × 100**\n\nFor example, 9 litres after 250 km makes 3.6.',
    ],
  },
  {
    id: 'small-fours',
    type: 'sound',
    modelIds: ['kawasaki-ninja-zx-4r', 'kove-450rr'],
    title: ['小排量四缸的高音从哪里来', 'Where a small four gets its scream'],
    summary: [
      '活塞小、行程短，转速就能更高。',
      'Small pistons and a short stroke allow high revs.',
    ],
    body: [
      '四缸机在每分钟 12,000 转时，每秒点火 400 次，听起来已经是一个连续的音。\n\n{sounds}\n\n好听也请留给赛道：在居民区保持低转速，保留原厂排气。',
      'At 12,000 rpm a four fires 400 times a second, which the ear hears as one note.\n\n{sounds}\n\nSave it for the track: keep the revs down near homes, and keep the stock exhaust.',
    ],
  },
  {
    id: 'ae8-arrives',
    type: 'launch',
    modelIds: ['zeeho-ae8-s'],
    title: ['极核 AE8 S+ 加入电动车型库', 'The ZEEHO AE8 S+ joins the electric catalogue'],
    summary: [
      '它是电动摩托车，需要驾驶证和号牌。',
      'It is an electric motorcycle, so it needs a licence and a plate.',
    ],
    body: [
      '{specs}\n\n标称续航通常在理想条件下得出，低温和高速都会让它缩短。买之前先确认在哪里充电。\n\n{photo}',
      '{specs}\n\nA stated range usually assumes kind conditions, and cold or speed will shorten it. Work out where you will charge before you buy.\n\n{photo}',
    ],
  },
  {
    id: '800x-draft',
    type: 'launch',
    modelIds: ['kove-800x'],
    draft: true,
    title: ['凯越 800X 参数速览', 'The Kove 800X at a glance'],
    summary: ['一台偏轻的中量级探险车。', 'A middleweight adventure bike on the light side.'],
    body: ['{specs}', '{specs}'],
  },
];
