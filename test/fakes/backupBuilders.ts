import { createBackupFile } from '@mitacho/core/backup/backupFile';

const EXPORTED_AT_MS = Date.parse('2026-06-01T00:00:00.000Z');

/** `entries` are not validated, so that a test can build an invalid file. */
export function buildBackupJson(
  entries: readonly unknown[],
  overrides: Record<string, unknown> = {},
): string {
  return JSON.stringify({ ...createBackupFile([], EXPORTED_AT_MS), entries, ...overrides }, null, 2);
}

/** Field values are inserted unescaped. */
export function buildMalAnime(
  animeId: number | string,
  fields: Record<string, string | number> = {},
): string {
  const elements = Object.entries({ series_animedb_id: animeId, my_status: 'Completed', ...fields }).map(
    ([name, value]) => `<${name}>${value}</${name}>`,
  );
  return `<anime>${elements.join('\n')}</anime>`;
}

export function buildMalXml(elements: readonly string[]): string {
  return `<?xml version="1.0" encoding="UTF-8" ?>\n<myanimelist>${elements.join('\n')}</myanimelist>`;
}

type JsonRow = Record<string, unknown>;

/** An AniList account download with the custom lists "Comfort" and "With family". */
export function buildAnilistAccount(
  lists: JsonRow[],
  activity: JsonRow[] = [],
  favouriteIds: number[] = [],
): string {
  return JSON.stringify({
    user: {
      user_name: 'viewer',
      email: 'viewer@example.com',
      ip: '192.0.2.1',
      custom_lists: { anime: ['Comfort', 'With family'] },
    },
    lists: lists.map((row) => ({
      series_type: 0,
      status: 2,
      score: 0,
      progress: 12,
      repeat: 0,
      notes: null,
      custom_lists: '[]',
      started_on: 0,
      finished_on: 0,
      created_at: '2024-01-05 12:00:00',
      updated_at: '2024-03-23 12:00:00',
      ...row,
    })),
    activity: activity.map((row) => ({ object_type: 1, ...row })),
    favourites: favouriteIds.map((id) => ({ favourite_type: 1, favourite_id: id })),
  });
}
