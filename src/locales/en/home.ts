export const home = {
  tab: 'Home',
  headline: 'Find your next ride',
  search: 'Search Hairpin',
  searchHint: 'Type in English, Chinese or pinyin, such as “CFMOTO”, “450SR” or “chunfeng”.',
  recentSearches: 'Recent searches',
  noHits: 'Nothing found for “{{query}}”',
  deadLink: 'This link leads nowhere',
  deadLinkHint: 'It may be cut short, or need a newer Hairpin.',
  goHome: 'Go to Home',
};
