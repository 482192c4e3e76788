export const steps = {
  timeline: '进度记录',
  reason: '理由',
  photosPrivate: '照片仅当事人和平台可见。',
  timeUp: '已到期',
  left: {
    days: '还剩 {{count}} 天',
    hours: '还剩 {{count}} 小时',
    minutes: '还剩 {{count}} 分钟',
  },
};

export const stepsErrors = {
  movedOn: '状态已有变化，请查看最新内容后再操作。',
};
