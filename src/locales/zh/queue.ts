export const queue = {
  group: '平台管理',
  title: '待办队列',
  order: '等待最久的排在最前',
  empty: '这里都处理完了',
  emptyHint: '新提交的内容会出现在这里。',
  own: '这一项与你有关，需由其他同事处理。',
};
