import type { BodyStyle } from '../../../domain/catalogue/model';

interface Extras {
  /** A number is a landscape. */
  photos?: (number | BodyStyle)[];
  comments?: [userId: string, text: string][];
}

/** Newest first. The riders and what they say are made up. */
export const DEMO_POSTS: [circleId: string, userId: string, text: string, extras?: Extras][] = [
  [
    'beijing',
    'rider',
    '六点出门，到妙峰山顶正好赶上日出。一路没什么车，就是手冻得捏不动离合。涧沟村往上的背阴弯有碎石，大家慢点。',
    {
      photos: [0],
      comments: [
        ['nana', '太好看了！新手能跟着去吗？'],
        ['rider', '能，过两天有一场慢骑，去约骑里报名就行。'],
        ['seller', '加热手把装上吧，装完就回不去了。'],
        ['dapeng', '碎石那段我上个月也遇到了，出弯别急着给油。'],
      ],
    },
  ],
  [
    'beginners',
    'nana',
    '拿本第三周，坡起还是会熄火，后面一按喇叭就更慌。大家当时都是怎么练的？',
    {
      comments: [
        ['laoqiao', '后刹踩住，转速稳在三千，离合放到车想走再松脚。找个没人的坡练二十次就会了。'],
        ['qiqi', '熄火不丢人，捏住刹车重新打火就好。'],
        ['rider', '周末练车场见，我带桩桶。'],
      ],
    },
  ],
  [
    'sichuan',
    'alan',
    '三天小环线回来了，八百多公里，一天过四季。垭口下午起风，尽量中午前翻过去。',
    {
      photos: [1, 3, 2],
      comments: [
        ['feng', '加油站间隔远吗？我的油箱只有十三升。'],
        ['alan', '最远一百二十公里左右，见站就加没问题。'],
      ],
    },
  ],
  [
    'kawasaki-ninja-500',
    'maomao',
    '四千公里小结：座高很友好，一米六三能稳稳着地。油耗四个出头，长途唯一的意见是坐垫偏硬。',
    { photos: ['sport'], comments: [['momo', '同款身高，这下放心了。']] },
  ],
  [
    'jiangnan',
    'marco',
    'First lap of Taihu’s west island. Quiet roads, noodles by the lake, and home before dark. Who has a good route for next month?',
    { photos: [2], comments: [['xiaoyu', 'Try the South Anhui Sky Road, on a weekday.']] },
  ],
  [
    'cfmoto-450sr',
    'azhe',
    '一万公里保养做完了：机油机滤、空滤、刹车油。链条每五百公里上一次油，到现在只调过两回。',
    { comments: [['rider', '我八千六了，正好照着做。']] },
  ],
  [
    'west-hills',
    'seller',
    '上周白河一圈，全员平安到家。下次集合还是老地方，出发前把油加满。',
    { photos: [3], comments: [['nana', '谢谢周哥一路在队尾等我。']] },
  ],
  ['guangdong', 'kai', '南昆山昨晚下过雨，林子里的路面有青苔，今天上山的留点余量。'],
  [
    'learners',
    'qiqi',
    '科目二一把过！绕桩的诀窍真的是看远处，一低头看桩就压线。',
    { comments: [['momo', '恭喜！我下周考，借点好运。']] },
  ],
  [
    'voge-ds525x',
    'dapeng',
    '三箱满载跑了一趟秦岭，后减震预载加了四圈，弯里稳多了。带人带行李的别忘了调。',
  ],
  ['honda-cm300', 'haitao', '沿着海边慢慢开，六十的速度最舒服。有没有装过风挡的，高的矮的哪个好？'],
  [
    'cfmoto-450sr',
    'rider',
    '给小风换了一套运动旅行胎，冷胎的时候踏实很多。前一百公里慢慢磨。',
    { photos: ['sport'] },
  ],
  [
    'beginners',
    'momo',
    '第一顶头盔，预算一千以内，是不是一定要去店里试？',
    { comments: [['qiqi', '一定要试，戴满十五分钟不压额头再买。']] },
  ],
  ['hutong', 'seller', '下次咖啡骑换一家店，门口能停十来辆车。欢迎踏板，欢迎带家属。'],
  [
    'beijing',
    'tiezi',
    '从沈阳过来玩几天，外地牌照哪些路不能走？求本地车友指点。',
    { comments: [['seller', '出发前看交管局的最新通告，别只信导航。']] },
  ],
  ['plateau', 'alan', '下个月的长途开始报名。高原路段不赶路，每天不超过三百公里。'],
  [
    'sichuan',
    'laoqiao',
    '天冷了，店里一半的活是电瓶亏电。车停两周以上，把负极摘了或者接个养护充电器。',
  ],
  ['night-owls', 'maomao', '晚上骑车，反光背心比什么都管用。队里多备了几件，集合时找我拿。'],
  ['west-hills', 'rider', '队规三条：不超领队，不压实线，跟不上就按自己的速度骑，路口一定有人等。'],
  ['jiangnan', 'xiaoyu', '通勤一年算了笔账，油费加保险比地铁多四百块，每天多睡半小时，值。'],
  ['cfmoto-450sr', 'kai', '手腕酸多半是姿势问题。膝盖夹住油箱，腰发力，手上就没重量了。'],
  ['beginners', 'feng', '给准备第一次摩旅的朋友：行李减一半，时间多留一天。'],
];
