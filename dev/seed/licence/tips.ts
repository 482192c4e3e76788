import { tipContentSchema } from '../../../domain/licence/guides';

export const DEMO_TIPS = [
  [
    'theory',
    '把数字成对记',
    'Learn the numbers in pairs',
    '没有中心线：城市 30、公路 40。同向一条机动车道：城市 50、公路 70。有限速标志时，以标志为准。',
    'No centre line: 30 in town, 40 outside. One lane each way: 50 in town, 70 outside. A posted limit always comes first.',
  ],
  [
    'theory',
    '先找题干里的否定词',
    'Look for the “not”',
    '“不得”“不能”会让整道题反过来。读完全部选项再作答，拿不准的先跳过，最后用答题卡找回来。',
    'One “not” turns a question round. Read every option, skip what you doubt, and come back to it from the answer sheet.',
  ],
  [
    'yard',
    '绕桩时看下一个桩',
    'In the slalom, look at the next cone',
    '眼睛看哪里，车就往哪里走。膝盖夹住油箱，油门保持稳定，用后制动微调速度。',
    'The bike goes where you look. Grip the tank with your knees, hold the throttle steady and trim your speed with the rear brake.',
  ],
  [
    'yard',
    '坡道起步，最后松制动',
    'On the hill start, release the brake last',
    '踩住后制动，稍加油门，慢放离合。等发动机声音变沉、车有向前的劲，再松制动。',
    'Hold the rear brake, add a little throttle and ease out the clutch. Release the brake once the note drops and the bike pulls.',
  ],
  [
    'road',
    '让观察动作看得见',
    'Make your checks visible',
    '起步、变道和靠边之前，先打灯，再看后视镜，最后转头看盲区。完成后记得关灯。',
    'Before moving off, changing lane or pulling in: signal, check the mirror, then turn your head. Cancel the signal afterwards.',
  ],
  [
    'safety',
    '拿不准时，想想谁更危险',
    'When in doubt, ask who is at risk',
    '这一科考的是习惯。减速、让行、停车观察，通常好过鸣喇叭和抢行。',
    'This part tests habits. Slowing, giving way and stopping to look usually beat the horn and the throttle.',
  ],
].map(([subject, title, titleEn, text, textEn], index) =>
  tipContentSchema.parse({
    subject,
    title: { zh: title, en: titleEn },
    text: { zh: text, en: textEn },
    order: 10 * (index + 1),
    archived: false,
  }),
);
