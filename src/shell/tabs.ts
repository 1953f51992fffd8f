export const TABS = [
  { routeName: 'index', labelKey: 'library', icon: 'library' },
  { routeName: 'search', labelKey: 'search', icon: 'search' },
  { routeName: 'schedule', labelKey: 'schedule', icon: 'tv' },
  { routeName: 'stats', labelKey: 'stats', icon: 'stats-chart' },
] as const;
