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
