import { z } from 'zod';

import { type AnimeCache, animeCacheSchema } from './anime';
import { parseLeniently } from './parseLeniently';
import { calendarDateSchema } from '../primitives';

/** The fields of `AnimeCache` in the public title list. Adding a name here adds its column. */
export const TITLE_COLUMNS = [
  'animeId',
  'titleJa',
  'titleRomaji',
  'titleEn',
  'titleReading',
  'season',
  'year',
  'genres',
  'themes',
  'demographics',
  'studios',
  'episodesTotal',
  'mediaType',
  'episodeDurationMinutes',
  'airedFrom',
  'airedTo',
  'airingStatus',
  'sourceMaterial',
  'communityScore',
  'anilistId',
] as const satisfies (keyof AnimeCache)[];

/** About 1,000 titles on each page. A client uses the count in the manifest. */
export const TITLE_PAGE_COUNT = 32;

/** Consecutive ids are often one series, so keeping them on one page improves compression. */
const CONSECUTIVE_ID_COUNT = 128;

export const titleListManifestSchema = z.object({
  version: z.string().regex(/^[\w-]+$/),
  pageCount: z.int().min(1).max(1_000),
  /** The pages include every change up to this date, in Japan. */
  date: calendarDateSchema,
  /** The oldest `date` of a copy that the change files can update. */
  changesSince: calendarDateSchema,
  /** The dates after `changesSince` on which a title changed, in ascending order. */
  changeDates: z.array(calendarDateSchema),
});

/** One array for each column, with null for an absent value. A cell is validated when its title is used. */
export const titlePageSchema = z.object({
  columns: z
    .record(z.string(), z.custom<unknown[]>(Array.isArray))
    .refine((columns) => 'animeId' in columns, 'Expected the column animeId'),
});

export type TitleListManifest = z.infer<typeof titleListManifestSchema>;
export type TitlePage = z.infer<typeof titlePageSchema>;
export type TitleRow = Record<string, unknown>;

/** The same in every version, so pages of different versions combine without a gap. */
export function getPageIndex(animeId: number, pageCount: number): number {
  return Math.floor(animeId / CONSECUTIVE_ID_COUNT) % pageCount;
}

export function createTitleRow(
  title: Pick<AnimeCache, (typeof TITLE_COLUMNS)[number]>,
  hasCover: boolean,
): TitleRow {
  const row: TitleRow = { hasCover };
  for (const name of TITLE_COLUMNS) row[name] = title[name] ?? null;
  return row;
}

export function createTitlePage(rows: readonly TitleRow[]): TitlePage {
  const names = [...TITLE_COLUMNS, 'hasCover'];
  return { columns: Object.fromEntries(names.map((name) => [name, rows.map((row) => row[name] ?? null)])) };
}

export function readTitleRows(
  { columns }: TitlePage,
  includesAnimeId: (animeId: number) => boolean,
): TitleRow[] {
  const namedColumns = Object.entries(columns);
  return (columns.animeId ?? []).flatMap((animeId, rowIndex) =>
    typeof animeId === 'number' && includesAnimeId(animeId)
      ? [Object.fromEntries(namedColumns.map(([name, cells]) => [name, cells[rowIndex]]))]
      : [],
  );
}

/** Modifies `page`: each of `rows` replaces the row with its `animeId`, or is appended. */
export function upsertTitleRows({ columns }: TitlePage, rows: readonly TitleRow[]): void {
  const animeIds = (columns.animeId ??= []);
  for (const row of rows) {
    const existingIndex = animeIds.indexOf(row.animeId);
    const rowIndex = existingIndex < 0 ? animeIds.length : existingIndex;
    for (const name of Object.keys({ ...columns, ...row }))
      (columns[name] ??= [])[rowIndex] = row[name] ?? null;
  }
}

/** Returns undefined when a required cell of `row` is invalid. */
export function parseTitleRow(row: TitleRow, coverUrl: string, fetchedAt: string): AnimeCache | undefined {
  const fields: TitleRow = {
    titleJa: null,
    titleEn: null,
    synopsisJa: null,
    synopsisEn: null,
    season: null,
    year: null,
    episodesTotal: null,
    officialSiteUrl: null,
    xUrl: null,
    imageUrl: row.hasCover ? coverUrl : '',
    fetchedAt,
  };
  for (const name of TITLE_COLUMNS)
    if (row[name] !== null && row[name] !== undefined) fields[name] = row[name];
  return parseLeniently(animeCacheSchema, fields).data;
}
