export const TABS = [
  { routeName: 'index', href: '/', labelKey: 'library', icon: 'library' },
  { routeName: 'search', href: '/search', labelKey: 'search', icon: 'search' },
  { routeName: 'schedule', href: '/schedule', labelKey: 'schedule', icon: 'tv' },
  { routeName: 'stats', href: '/stats', labelKey: 'stats', icon: 'stats-chart' },
] as const;

export type Tab = (typeof TABS)[number];
