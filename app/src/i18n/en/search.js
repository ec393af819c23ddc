export const search = {
  label: 'Search text',
  placeholder: 'Search',
  clear: 'Clear search',
  upcoming: 'Upcoming',
  past: 'Past',
  repeats: 'Repeats',
  resultCount: { one: '1 result', other: '%{count} results' },
  intro: {
    title: 'Find anything you entered',
    message: 'Search titles, shift labels and private notes. Nothing you type here leaves this phone.',
  },
  noResults: {
    title: 'Nothing found',
    message: 'Check the spelling or try fewer words. Types that are switched off are not searched.',
  },
};
