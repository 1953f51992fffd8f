import { countBy, maxBy } from 'es-toolkit';

import type { Episode } from '@mitacho/core/catalogue/animeDetail';
import { foldWidthAndCase } from '@mitacho/core/search/normalizeText';

import type { CatalogueEpisode, EpisodeTitle } from '../providers/detailRecords';

interface JapaneseEpisodeSource {
  episodes: EpisodeTitle[];
  /** Whether the list also covers other catalogue titles. */
  isShared?: boolean;
}

/** Returns the most frequent difference in number between episodes with the same Japanese title. */
function findOffsetByTitle(
  episodes: EpisodeTitle[],
  catalogueEpisodes: CatalogueEpisode[],
): number | undefined {
  const numbersByTitle = new Map(episodes.map(({ number, title }) => [foldWidthAndCase(title), number]));
  const offsets = catalogueEpisodes.flatMap(({ number, titleJa }) => {
    const sourceNumber = titleJa ? numbersByTitle.get(foldWidthAndCase(titleJa)) : undefined;
    return sourceNumber === undefined ? [] : [sourceNumber - number];
  });
  const countsByOffset = countBy(offsets, (offset) => offset);
  return maxBy(offsets, (offset) => countsByOffset[offset] ?? 0);
}

/** Converts the broadcaster's numbering, which can continue from an earlier season, to the catalogue's. */
function renumberEpisodes(
  { episodes, isShared }: JapaneseEpisodeSource,
  catalogueEpisodes: CatalogueEpisode[],
  episodesTotal: number | null,
): EpisodeTitle[] {
  const numbers = episodes.map(({ number }) => number);
  const canBeContinuation = Math.max(...numbers) > (episodesTotal ?? 0);
  const defaultOffset = canBeContinuation ? Math.max(Math.min(...numbers) - 1, 0) : 0;
  const offset = findOffsetByTitle(episodes, catalogueEpisodes) ?? (isShared ? undefined : defaultOffset);
  // No field identifies the part of a shared list that belongs to this title.
  if (offset === undefined) return [];
  return episodes
    .map(({ number, title }) => ({ number: number - offset, title }))
    .filter(({ number }) => number >= 1 && number <= (episodesTotal ?? Infinity));
}

/**
 * Gives each episode the first title among `japaneseSources`, else the catalogue's, and the
 * catalogue's other fields.
 */
export function mergeEpisodes(
  catalogueEpisodes: CatalogueEpisode[],
  japaneseSources: JapaneseEpisodeSource[],
  episodesTotal: number | null,
): Omit<Episode, 'animeId'>[] {
  const episodesByNumber = new Map<number, Omit<Episode, 'animeId'>>(
    catalogueEpisodes.map(({ titleJa, titleEn, ...episode }) => [
      episode.number,
      { ...episode, title: titleJa ?? titleEn ?? '', titleEn: titleEn ?? undefined },
    ]),
  );
  for (const source of [...japaneseSources].reverse()) {
    for (const { number, title } of renumberEpisodes(source, catalogueEpisodes, episodesTotal)) {
      const fallback = episodesByNumber.get(number);
      episodesByNumber.set(number, {
        ...fallback,
        number,
        title: title || (fallback?.title ?? ''),
        airedAt: fallback?.airedAt ?? null,
      });
    }
  }
  return [...episodesByNumber.values()].sort((left, right) => left.number - right.number);
}
