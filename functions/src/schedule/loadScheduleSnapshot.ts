import { uniq } from 'es-toolkit';

import { formatTimestamp } from '@mitacho/core/primitives';
import { addWeeks } from '@mitacho/core/schedule/broadcastTime';

import { addEarlierChannels, buildSlots } from './buildSlots';
import { loadCalendarData, PAST_WEEK_COUNT } from './loadCalendarData';
import { SCHEDULE_CACHE_LOOKUP, type ScheduleSnapshot } from './scheduleSnapshot';
import { updateAiredRecords } from './updateAiredRecords';
import type { ProviderCache } from '../cache/ProviderCache';
import type { GetCatalogueIndex } from '../catalogue/CatalogueIndex';
import { convertToAnimeCache } from '../catalogue/convertToAnimeCache';
import type { IdMapping } from '../idMapping/IdMapping';
import type { BroadcastProvider } from '../providers/BroadcastProvider';
import { ProviderError } from '../providers/ProviderError';

export interface SnapshotSources {
  broadcastProvider: BroadcastProvider;
  cache: ProviderCache;
  idMapping: Pick<IdMapping, 'findAnimeIds'>;
  getCatalogueIndex: GetCatalogueIndex;
  coverBaseUrl: string;
}

/** Builds the schedule of the week `weekStart` and the next. Rejects instead of returning an empty week. */
export async function loadScheduleSnapshot(
  sources: SnapshotSources,
  weekStart: string,
  signal?: AbortSignal,
): Promise<ScheduleSnapshot> {
  const index = await sources.getCatalogueIndex();
  const previous = (await sources.cache.getStored(SCHEDULE_CACHE_LOOKUP))?.value;
  const calendarData = await loadCalendarData(sources, weekStart, signal);

  const references = calendarData.titles.map(({ titleId, title }) => ({ calendarId: titleId, title }));
  // The previous ids are the fallback for a mapping source that is failing.
  const animeIdsByCalendarId = new Map([
    ...(previous?.calendarTitles ?? []).map(({ calendarId, animeIds }) => [calendarId, animeIds] as const),
    ...(await sources.idMapping.findAnimeIds(references)),
  ]);
  const getAnimeIds = (calendarId: number) => animeIdsByCalendarId.get(calendarId) ?? [];
  const getTitles = (animeIds: number[]) => animeIds.flatMap((animeId) => index.getTitle(animeId) ?? []);

  const allSlots = buildSlots(calendarData, (calendarId) => getTitles(getAnimeIds(calendarId)));
  const slots = addEarlierChannels(allSlots).filter((slot) => slot.weekStart >= weekStart);
  if (!slots.some((slot) => slot.weekStart === weekStart))
    throw new ProviderError('broadcast', 'invalid-response');

  const firstWeekStart = addWeeks(weekStart, -PAST_WEEK_COUNT);
  const olderRecords = (previous?.airedRecords ?? []).filter(
    ({ lastWeekStart }) => lastWeekStart < firstWeekStart,
  );
  const metadataContext = { coverBaseUrl: sources.coverBaseUrl, fetchedAt: formatTimestamp(Date.now()) };
  return {
    weekStart,
    slots,
    anime: getTitles(uniq(slots.flatMap(({ animeId }) => animeId ?? []))).map((title) => ({
      animeId: title.animeId,
      titleRomaji: title.titleRomaji,
      titleEn: title.titleEn,
      hasCover: title.coverSources !== null,
      metadata: convertToAnimeCache(title, metadataContext),
    })),
    airedRecords: updateAiredRecords(olderRecords, allSlots, weekStart),
    calendarTitles: references.map((reference) => ({
      ...reference,
      animeIds: getAnimeIds(reference.calendarId),
    })),
  };
}
