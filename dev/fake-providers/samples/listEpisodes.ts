import { range } from 'es-toolkit';

import { WEEK_MS } from '@mitacho/core/schedule/broadcastTime';

import { generateTitle } from './generateName';
import type { SampleWork } from './loadSampleData';
import { formatJapanDate } from '../formatJapanTime';

export interface SampleEpisode {
  number: number;
  titleJa: string | null;
  titleRomaji: string;
  airedDate: string | null;
}

function getLastAiring({ show, isAiring, episodeCount, airedFrom, airedTo }: SampleWork) {
  return show && isAiring
    ? { lastNumber: show.currentEpisode, lastMs: show.premiereMs + (show.currentEpisode - 1) * WEEK_MS }
    : { lastNumber: episodeCount ?? 0, lastMs: Date.parse(airedTo ?? airedFrom ?? '') };
}

/** Lists the episodes up to the current week, spread in whole weeks over the title's run. */
export function listEpisodes(work: SampleWork): SampleEpisode[] {
  if (work.type === 'Movie' || work.isUpcoming || !work.airedFrom) return [];
  const { lastNumber, lastMs } = getLastAiring(work);
  const firstMs = Date.parse(work.airedFrom);
  const weeksPerEpisode = Math.max(1, (lastMs - firstMs) / WEEK_MS / Math.max(1, lastNumber - 1));
  // The other titles exercise the fallback to the catalogue's episode titles.
  const hasJapaneseTitles = work.cast.length > 0 || work.isAiring;

  return range(1, lastNumber + 1).map((number) => {
    const { japanese, romaji } = generateTitle(work.animeId + number);
    const airedMs = lastMs - Math.round((lastNumber - number) * weeksPerEpisode) * WEEK_MS;
    return {
      number,
      titleJa: hasJapaneseTitles ? (work.episodeTitles[number - 1] ?? japanese) : null,
      titleRomaji: romaji,
      airedDate: formatJapanDate(number === 1 ? firstMs : Math.max(firstMs, airedMs)),
    };
  });
}
