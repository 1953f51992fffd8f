import type { AnimeCache } from '@mitacho/core/catalogue/anime';
import { createEntryId } from '@mitacho/core/library/entryId';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

const TIMESTAMP = '2026-05-10T12:00:00.000Z';

export function buildEntry(animeId: number, overrides: Partial<LibraryEntry> = {}): LibraryEntry {
  return {
    id: createEntryId(animeId),
    animeId,
    status: 'want',
    watchedEpisodes: 0,
    addedAt: TIMESTAMP,
    statusChangedAt: TIMESTAMP,
    completedAt: null,
    updatedAt: TIMESTAMP,
    deleted: false,
    ...overrides,
  };
}

export function buildAnime(animeId: number, overrides: Partial<AnimeCache> = {}): AnimeCache {
  return {
    animeId,
    titleJa: `テスト作品 ${animeId}`,
    titleRomaji: `Test Sakuhin ${animeId}`,
    titleEn: `Test Title ${animeId}`,
    synopsisJa: null,
    synopsisEn: null,
    imageUrl: '',
    season: 'fall',
    year: 2023,
    genres: [{ id: 10, name: 'Fantasy' }],
    studios: [{ id: 11, name: 'Madhouse' }],
    episodesTotal: 12,
    officialSiteUrl: null,
    xUrl: null,
    fetchedAt: new Date().toISOString(),
    mediaType: 'tv',
    episodeDurationMinutes: 24,
    ...overrides,
  };
}
