import { arm } from '@kawaiioverflow/arm';
import { groupBy, once } from 'es-toolkit';

export interface IdRow {
  animeId: number | null;
  communityId: number | null;
  calendarId: number | null;
  anilistId?: number;
}

export interface IdTable {
  rows: IdRow[];
  getRow: (animeId: number) => IdRow | undefined;
  getAnimeIds: (calendarId: number) => number[];
}

export function createIdTable(rows: IdRow[]): IdTable {
  const rowsByAnimeId = new Map(rows.map((row) => [row.animeId, row]));
  const rowsByCalendarId = groupBy(rows, ({ calendarId }) => calendarId ?? 'none');
  return {
    rows,
    getRow: (animeId) => rowsByAnimeId.get(animeId),
    getAnimeIds: (calendarId) => (rowsByCalendarId[calendarId] ?? []).flatMap(({ animeId }) => animeId ?? []),
  };
}

type ArmRow = Partial<Record<'mal_id' | 'annict_id' | 'syobocal_tid' | 'anilist_id', number | null>>;

export function convertArmRow(row: ArmRow): IdRow {
  return {
    animeId: row.mal_id ?? null,
    communityId: row.annict_id ?? null,
    calendarId: row.syobocal_tid ?? null,
    anilistId: row.anilist_id ?? undefined,
  };
}

/** The ids known when `@kawaiioverflow/arm` was published. Built on first use, which the cover function never makes. */
export const getBundledIdTable = once(() => createIdTable(arm.map(convertArmRow)));
