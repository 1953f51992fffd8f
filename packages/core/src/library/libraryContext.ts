import type { LibraryEntry } from './libraryEntry';
import { getCurrentProgress } from './progress';
import type { AnimeCache, MetadataByAnimeId, TitleLanguage } from '../catalogue/anime';
import { getUnwatchedEpisodeCount } from '../schedule/titleTimeline';

/** What filters and sort orders read besides an entry. */
export interface LibraryContext {
  metadata: MetadataByAnimeId;
  titleLanguage: TitleLanguage;
  nextAiringMsByAnimeId: ReadonlyMap<number, number>;
  airedEpisodeCountByAnimeId: ReadonlyMap<number, number>;
}

/** Returns undefined for a title whose aired episodes are unknown. */
export function getEpisodesBehind(entry: LibraryEntry, context: LibraryContext): number | undefined {
  const airedEpisodeCount = context.airedEpisodeCountByAnimeId.get(entry.animeId);
  if (airedEpisodeCount === undefined) return undefined;
  return getUnwatchedEpisodeCount(
    entry,
    airedEpisodeCount,
    context.metadata[entry.animeId]?.episodesTotal ?? null,
  );
}

/** Of the current viewing. Returns undefined for a dropped title, and when the total or the duration is unknown. */
export function getMinutesLeft(entry: LibraryEntry, anime: AnimeCache | undefined): number | undefined {
  if (entry.inactiveReason === 'dropped' || !anime?.episodesTotal || !anime.episodeDurationMinutes)
    return undefined;
  return (
    (anime.episodesTotal - getCurrentProgress(entry, anime.episodesTotal)) * anime.episodeDurationMinutes
  );
}
