export const home = {
  tab: '首页',
  headline: '找到你的下一台车',
  search: '搜车型、二手车、文章',
  searchHint: '中文、英文、拼音都可以，比如“春风”“450SR”或“chunfeng”。',
  recentSearches: '最近搜索',
  noHits: '没有找到“{{query}}”',
  deadLink: '这个链接打不开',
  deadLinkHint: '链接可能不完整，或需要更新发卡弯。',
  goHome: '去首页逛逛',
};
