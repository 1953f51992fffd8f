export const SEASONS = ['winter', 'spring', 'summer', 'fall'] as const;
export const MONTHS_PER_SEASON = 3;

export type Season = (typeof SEASONS)[number];

export interface YearSeason {
  year: number;
  season: Season;
}

/** @param month 1 for January to 12 for December. */
export function getSeasonOfMonth(month: number): Season {
  const season = SEASONS[Math.floor((month - 1) / MONTHS_PER_SEASON)];
  if (!season) throw new RangeError(`month must be from 1 to 12; received ${month}`);
  return season;
}

/** Returns the quarter that contains `epochMs` in the local time zone. */
export function getLocalSeason(epochMs: number): YearSeason {
  const date = new Date(epochMs);
  return { year: date.getFullYear(), season: getSeasonOfMonth(date.getMonth() + 1) };
}

/** Returns an integer that increases by one for each season. */
export function getSeasonIndex({ year, season }: YearSeason): number {
  return year * SEASONS.length + SEASONS.indexOf(season);
}

export function getSeasonAtIndex(seasonIndex: number): YearSeason {
  return {
    year: Math.floor(seasonIndex / SEASONS.length),
    season: getSeasonOfMonth((seasonIndex % SEASONS.length) * MONTHS_PER_SEASON + 1),
  };
}
