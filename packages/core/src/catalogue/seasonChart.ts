import type { MediaType } from './anime';
import type { SeasonTitle } from './catalogueApi';
import { matchTaste, type TasteProfile, type TasteReason } from './tasteProfile';
import { DAY_MS } from '../duration';
import { type EntriesByAnimeId, isWatchedStatus } from '../library/libraryEntry';

export const CHART_SORT_KEYS = ['popularity', 'premiere', 'forYou'] as const;
const GROUP_KEYS = ['sequels', 'tv', 'ona', 'movie', 'ova', 'special', 'music', 'other'] as const;

export type ChartSortKey = (typeof CHART_SORT_KEYS)[number];
export type ChartOrder = { key: Exclude<ChartSortKey, 'forYou'> } | { key: 'forYou'; profile: TasteProfile };
export type ChartGroupKey = 'sequels' | MediaType;

export interface ChartItem {
  anime: SeasonTitle;
  finishedPrequelId: number | undefined;
  reason: TasteReason | undefined;
}

export interface ChartGroup {
  key: ChartGroupKey;
  items: ChartItem[];
}

/** Returns a time whose UTC date is the broadcast day of the premiere. Late night sorts last within a day. */
export function getPremiereDayMs({ airedFrom, isLateNightPremiere }: SeasonTitle): number | undefined {
  return airedFrom ? Date.parse(airedFrom) - (isLateNightPremiere ? DAY_MS / 2 : 0) : undefined;
}

function rankTitle(anime: SeasonTitle, order: ChartOrder): { rank: number; reason?: TasteReason } {
  if (order.key === 'forYou') {
    const { affinity, reason } = matchTaste(order.profile, anime);
    return { rank: -affinity, reason };
  }
  if (order.key === 'popularity') return { rank: 0 };
  return { rank: getPremiereDayMs(anime) ?? Number.MAX_SAFE_INTEGER };
}

/**
 * Lists each of `titles` once: the sequels of finished titles first, and then the others by format.
 *
 * @param titles In descending order of popularity, which breaks ties.
 */
export function buildSeasonChart(
  titles: readonly SeasonTitle[],
  entries: EntriesByAnimeId,
  order: ChartOrder,
): ChartGroup[] {
  function isFinished(animeId: number) {
    const entry = entries[animeId];
    return entry !== undefined && !entry.deleted && isWatchedStatus(entry.status);
  }
  const items = titles
    .map((anime, index) => ({ anime, index, ...rankTitle(anime, order) }))
    .sort((left, right) => left.rank - right.rank || left.index - right.index)
    .map(({ anime, reason }) => ({ anime, reason, finishedPrequelId: anime.prequelIds.find(isFinished) }));
  const getGroupKey = ({ anime, finishedPrequelId }: ChartItem): (typeof GROUP_KEYS)[number] =>
    finishedPrequelId ? 'sequels' : (anime.mediaType ?? 'other');
  return GROUP_KEYS.map((key) => ({ key, items: items.filter((item) => getGroupKey(item) === key) })).filter(
    (group) => group.items.length > 0,
  );
}
