export const library = {
  title: 'Library',
  showAll: 'See all',
  search: 'Search articles',
  clearSearch: 'Clear search',
  results_one: '{{count}} article',
  results_other: '{{count}} articles',
  updated: '{{topic}} · Updated {{date}}',
  browse: 'Show all articles',
  noResults: { title: 'No articles found', message: 'Try a word like recall, boundary or collar.' },
  missing: { title: "We can't find that article", message: 'The link may be out of date.' },
} as const;
