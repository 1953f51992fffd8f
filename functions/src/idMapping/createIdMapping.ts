import { createMatchKey } from './createMatchKey';
import { findAnimeIds } from './findAnimeIds';
import type { CatalogueTitleReference, IdMapping } from './IdMapping';
import { findScheduledCalendarId, type IdMappingSources, loadSeasonWorks } from './IdMappingSources';

/** Leaves time to query the calendar with an id from a later source when the community service is slow. */
const SEASON_LIST_TIMEOUT_MS = 3_000;

/** Tries `lookups` in order. Rejects only when one fails and no later one finds an id. */
async function findFirstId(lookups: (() => Promise<number | null | undefined>)[]): Promise<number | null> {
  const errors: unknown[] = [];
  for (const lookup of lookups) {
    const id = await lookup().catch((error: unknown) => void errors.push(error));
    if (id) return id;
  }
  if (errors.length > 0) throw errors[0];
  return null;
}

export function createIdMapping(sources: IdMappingSources, getNowMs: () => number = Date.now): IdMapping {
  async function findSeasonWork({ animeId, getMetadata }: CatalogueTitleReference, signal?: AbortSignal) {
    if (!sources.communityProvider) return undefined;
    const { titleJa, season, year } = await getMetadata();
    const works = season && year ? await loadSeasonWorks(sources, { season, year }, signal) : [];
    const workWithId = works.find((work) => work.animeId === animeId);
    const normalizedTitle = createMatchKey(titleJa ?? '');
    if (workWithId || !normalizedTitle) return workWithId;
    const matches = works.filter(
      (work) => work.animeId === null && createMatchKey(work.title) === normalizedTitle,
    );
    return matches.length === 1 ? matches[0] : undefined;
  }

  return {
    findCommunityId: async (title, signal) =>
      (await sources.getIdTable()).getRow(title.animeId)?.communityId ??
      (await findSeasonWork(title, signal))?.communityId ??
      null,

    findCalendarId: async (title, signal) =>
      (await sources.getIdTable()).getRow(title.animeId)?.calendarId ??
      findFirstId([
        async () => {
          // This second wait keeps a slow list loading until `signal` aborts.
          findSeasonWork(title, signal).catch(() => undefined);
          return (await findSeasonWork(title, AbortSignal.timeout(SEASON_LIST_TIMEOUT_MS)))?.calendarId;
        },
        title.getLinkedCalendarId,
        () => findScheduledCalendarId(sources, title.animeId),
      ]),

    isCalendarIdShared: async (calendarId, animeId) =>
      (await sources.getIdTable()).getAnimeIds(calendarId).some((otherId) => otherId !== animeId),

    findAnimeIds: (titles) => findAnimeIds(sources, titles, getNowMs()),
  };
}
