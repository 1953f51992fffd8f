import type { ColorName } from '@/theme';

interface HeatLevel {
  minCount: number;
  fill: ColorName;
  text: ColorName;
}

const EMPTY_LEVEL: HeatLevel = { minCount: 0, fill: 'inset', text: 'secondaryText' };

/** Episodes in a day. The levels differ in lightness, so they do not depend on hue. */
export const HEAT_LEVELS: HeatLevel[] = [
  { minCount: 1, fill: 'accentOutline', text: 'primaryText' },
  { minCount: 2, fill: 'accentFill', text: 'onAccent' },
  { minCount: 4, fill: 'accentText', text: 'background' },
  { minCount: 8, fill: 'accentBright', text: 'background' },
];

export function getHeatLevel(episodeCount: number): HeatLevel {
  return HEAT_LEVELS.filter(({ minCount }) => episodeCount >= minCount).at(-1) ?? EMPTY_LEVEL;
}
