import { range, uniqBy } from 'es-toolkit';

import type { AnimeCache } from '@mitacho/core/catalogue/anime';
import { DAY_MS } from '@mitacho/core/duration';
import { createCompletionFields, getLocalDate, truncateDate } from '@mitacho/core/library/completionDate';
import {
  DATE_PRECISIONS,
  isWatchedStatus,
  LIBRARY_STATUSES,
  type LibraryEntry,
} from '@mitacho/core/library/libraryEntry';
import { formatTimestamp } from '@mitacho/core/primitives';

import { buildAnime, buildEntry } from './builders';
import { createRandom, type Random } from '../../dev/fake-providers/createRandom';

const HISTORY_DAYS = 15 * 365;
const GENRE_COUNT = 70;
const STUDIO_COUNT = 600;
const FORMATS: Partial<AnimeCache>[] = [
  ...[12, 12, 12, 13, 13, 24, 26, 50, 148].map((episodesTotal) => ({ episodesTotal })),
  { mediaType: 'movie', episodesTotal: 1, episodeDurationMinutes: 105 },
  { mediaType: 'movie', episodesTotal: 1, episodeDurationMinutes: 62 },
  { mediaType: 'ova', episodesTotal: 4, episodeDurationMinutes: 30 },
  { mediaType: 'ona', episodesTotal: 10, episodeDurationMinutes: 3.5 },
  { mediaType: 'special', episodesTotal: 2 },
];
const MISSING_FACTS = { genres: [], studios: [], year: null, episodeDurationMinutes: undefined };

/** Returns an integer from 1 to `maximum`. Low values are the most frequent, as popular genres and studios are. */
const pickRank = (random: Random, maximum: number) => 1 + Math.floor(maximum * random.getNumber(0, 1) ** 2.5);

function createAnime(animeId: number, random: Random, nowMs: number): AnimeCache {
  const pickResource = (label: string, count: number) => {
    const id = pickRank(random, count);
    return { id, name: `${label} ${id}` };
  };
  return buildAnime(animeId, {
    genres: uniqBy(
      range(4).map(() => pickResource('Genre', GENRE_COUNT)),
      (genre) => genre.id,
    ),
    studios: [pickResource('Studio', STUDIO_COUNT)],
    year: getLocalDate(nowMs).year - pickRank(random, 55),
    ...random.pickItem(FORMATS),
    ...(random.getNumber(0, 1) < 0.02 && MISSING_FACTS),
  });
}

function createEntry({ animeId, episodesTotal }: AnimeCache, random: Random, nowMs: number): LibraryEntry {
  const status = random.getNumber(0, 1) < 0.6 ? 'completed' : random.pickItem(LIBRARY_STATUSES);
  const changedAtMs = nowMs - random.getNumber(0, HISTORY_DAYS * DAY_MS);
  const statusChangedAt = formatTimestamp(changedAtMs);
  const entry = buildEntry(animeId, { status, statusChangedAt });
  if (status === 'watching')
    return { ...entry, watchedEpisodes: Math.floor(random.getNumber(0, episodesTotal ?? 0)) };
  if (!isWatchedStatus(status)) return entry;
  const precision = random.pickItem([...DATE_PRECISIONS, null]);
  return {
    ...entry,
    watchedEpisodes: episodesTotal ?? 0,
    completedAt: statusChangedAt,
    ...(random.getNumber(0, 1) < 0.2 &&
      createCompletionFields(precision && truncateDate(getLocalDate(changedAtMs), precision))),
    ...(random.getNumber(0, 1) < 0.8 && {
      userScore: Math.ceil(random.getNumber(1, 5) + random.getNumber(2, 5)),
    }),
  };
}

/** Returns a library kept for fifteen years, with partial dates and gaps in its metadata. Ids start at 1. */
export function createViewingHistory(titleCount: number, nowMs = Date.now()) {
  const random = createRandom(`viewing history ${titleCount}`);
  const metadata = range(1, titleCount + 1).map((animeId) => createAnime(animeId, random, nowMs));
  return { metadata, entries: metadata.map((anime) => createEntry(anime, random, nowMs)) };
}
