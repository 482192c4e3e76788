export const places = {
  away: '距你 {{distance}}',
  recentre: '回到全览',
  locating: '正在定位…',
  allow: '允许',
  settings: '去设置',
  useMine: '使用我的位置',
  pickHint: '点按地图放置标记。',
  problems: {
    unasked: '允许定位，才能知道离你多远。',
    denied: '发卡弯没有定位权限。',
    off: '手机的定位服务已关闭。',
    approximate: '目前只有大致位置，请打开“精确位置”。',
    noSignal: '暂时无法定位，到开阔处再试。',
  },
};
