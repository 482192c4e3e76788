import { seated } from '../../../domain/community/groupRide';
import { planFields, plannedRide } from '../../../domain/community/ridePlan';
import { addDays, DAY, dayOf, HOUR } from '../../../domain/core/time';
import { rideProcess, rideThread, syncRideChat } from '../../../functions/src/community/groupRides';
import type { Server } from '../../../functions/src/core/server';
import { storedTracked, takeDueSteps } from '../../../functions/src/core/steps';
import { seedConversation, type Script } from '../chat/conversation';

const STATION = {
  city: '110100',
  meetName: '军庄加油站',
  meet: { lat: 39.998, lng: 116.098 },
  circleId: 'west-hills',
};
const TOWN = { city: '110100', routeId: null, circleId: null };

const CHAT: Script['lines'] = [
  ['rider', '八点准时出发，来之前把油加满。'],
  ['nana', '第一次跑山，我骑得慢，可以排在后面吗？'],
  ['seller', '你跟在领队后面，我收尾。'],
  ['tiezi', '山顶冷不冷？'],
  ['rider', '比城里低七八度，多穿一层。'],
];

/** The first rider is the organiser. */
const RIDES = [
  {
    ...STATION,
    id: 'demo-open',
    title: '妙峰山慢骑，新手友好',
    inDays: 2,
    time: '08:00',
    routeId: 'miaofeng',
    maxRiders: 8,
    riders: ['rider', 'seller', 'nana', 'tiezi'],
    notes: '全程不超过六十，有领队有收尾。请戴全盔和护具，中午在山下吃饭，三点前回城。',
  },
  {
    ...TOWN,
    id: 'demo-full',
    title: '红井路看日出',
    inDays: 3,
    time: '05:30',
    meetName: '阎村地铁站停车场',
    meet: { lat: 39.72, lng: 116.08 },
    routeId: 'hongjing',
    maxRiders: 3,
    riders: ['seller', 'dapeng', 'azhe'],
    notes: '天不亮出发，只带两位有山路经验的。',
  },
  {
    ...TOWN,
    id: 'demo-coffee',
    title: '午后咖啡小骑',
    inDays: 5,
    time: '14:00',
    meetName: '温榆河公园东门',
    meet: { lat: 40.08, lng: 116.48 },
    circleId: 'hutong',
    maxRiders: 12,
    riders: ['seller', 'momo', 'qiqi', 'marco', 'xiaoyu'],
    notes: '来回四十公里，踏板也欢迎。',
  },
  {
    ...TOWN,
    id: 'demo-practice',
    title: '一起练八字和坡起',
    inDays: 8,
    time: '09:30',
    meetName: '顺义练车场',
    meet: { lat: 40.13, lng: 116.65 },
    maxRiders: 6,
    riders: ['nana', 'rider'],
    notes: '封闭场地，费用平摊。',
  },
  {
    id: 'demo-balang',
    title: '巴朗山一日往返',
    inDays: 12,
    time: '07:00',
    city: '510100',
    meetName: '都江堰客运中心',
    meet: { lat: 30.98, lng: 103.63 },
    routeId: 'balang',
    circleId: 'plateau',
    maxRiders: 10,
    riders: ['alan', 'laoqiao', 'feng'],
    notes: '带保暖层和雨衣，遇到结冰就折返。',
  },
  {
    id: 'demo-taihu',
    title: '太湖西山环岛',
    inDays: 9,
    time: '08:30',
    city: '310100',
    meetName: '朱家角停车场',
    meet: { lat: 31.11, lng: 121.05 },
    routeId: 'taihu',
    circleId: 'night-owls',
    maxRiders: 15,
    riders: ['maomao', 'marco', 'xiaoyu', 'momo'],
    notes: '',
  },
  {
    ...STATION,
    id: 'demo-past',
    title: '白河峡谷一圈',
    inDays: -6,
    time: '08:00',
    routeId: 'baihe',
    maxRiders: 8,
    riders: ['seller', 'rider', 'nana'],
    notes: '',
  },
];

export async function seedGroupRides(server: Server): Promise<void> {
  const now = server.now();
  await Promise.all(
    RIDES.map(async ({ id, circleId, inDays, riders, ...plan }, index) => {
      const [organiserId = ''] = riders;
      const fields = planFields({ ...plan, day: addDays(dayOf(now), inDays) });
      const ride = {
        ...plannedRide({ ...fields, id, circleId, organiserId }, now - 9 * DAY),
        ...seated(riders, plan.maxRiders),
      };
      await server.db.doc(`rideEvents/${id}`).set(storedTracked(ride));
      if (index > 0) return syncRideChat(server, id);
      await seedConversation(
        server,
        { ...rideThread(ride), memberIds: riders },
        { lines: CHAT, endedAt: now - 5 * HOUR },
      );
    }),
  );
  await takeDueSteps(server, rideProcess);
}
