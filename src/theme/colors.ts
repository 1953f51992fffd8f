import type { LibraryStatus } from '@mitacho/core/library/libraryEntry';

export const colors = {
  background: '#0b0f19',
  inset: '#0f172a',
  group: '#161b2c',
  groupBorder: '#2d3748',
  surface: '#1e293b',
  border: '#334155',

  /** For graphics only: neither text in this colour nor white text on it reaches a contrast of 4.5. */
  accent: '#8b5cf6',
  accentFill: '#7c3aed',
  accentText: '#a78bfa',
  accentBright: '#c4b5fd',
  accentTint: 'rgba(139, 92, 246, 0.14)',
  accentOutline: 'rgba(139, 92, 246, 0.4)',
  onAccent: '#ffffff',

  primaryText: '#f8fafc',
  bodyText: '#cbd5e1',
  secondaryText: '#94a3b8',
  /** For decorative icons only. */
  faint: '#475569',

  info: '#38bdf8',
  success: '#4ade80',
  warning: '#f59e0b',
  warningTint: 'rgba(245, 158, 11, 0.12)',
  danger: '#fb7185',
  dangerTint: 'rgba(244, 63, 94, 0.12)',
  favourite: '#f472b6',

  imageBadge: 'rgba(15, 23, 42, 0.88)',
  imageScrim: 'rgba(11, 15, 25, 0.55)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const statusColorNames = {
  want: 'warning',
  watching: 'info',
  completed: 'success',
  favourite: 'favourite',
} as const satisfies Record<LibraryStatus, ColorName>;

export const shadows = {
  tabBar: '0 -4px 10px rgba(0, 0, 0, 0.3)',
  overlay: '0 6px 24px rgba(0, 0, 0, 0.5)',
} as const;
