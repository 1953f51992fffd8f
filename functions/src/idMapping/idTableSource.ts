import axios, { isAxiosError } from 'axios';
import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import { MINUTE_MS } from '@mitacho/core/duration';

import { convertArmRow, createIdTable, getBundledIdTable, type IdRow, type IdTable } from './bundledIdTable';
import type { CacheLookup, ProviderCache } from '../cache/ProviderCache';
import { logWarning } from '../logger';
import { OperatorError } from '../OperatorError';

const DOWNLOAD_TIMEOUT_MS = 30_000;
const MAX_TABLE_BYTES = 20_000_000;
const RELOAD_INTERVAL_MS = 15 * MINUTE_MS;

const idSchema = z.int().positive();
const optionalIdSchema = idSchema.nullish().catch(null);
const armTableSchema = z.array(
  z.object({
    mal_id: optionalIdSchema,
    annict_id: optionalIdSchema,
    syobocal_tid: optionalIdSchema,
    anilist_id: optionalIdSchema,
  }),
);

/** The rows of the operator's table that differ from the bundled one. */
export const ID_TABLE_LOOKUP: CacheLookup<IdRow[]> = {
  key: 'id-table-changes',
  schema: z.array(
    z.object({
      animeId: idSchema,
      communityId: idSchema.nullable(),
      calendarId: idSchema.nullable(),
      anilistId: idSchema.optional(),
    }),
  ),
};

/** Downloads a table in the format of arm's `arm.json`, and returns its rows that have a catalogue id. */
export async function fetchIdRows(idTableUrl: string): Promise<IdRow[]> {
  const { data } = await axios
    .get<unknown>(idTableUrl, {
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
      maxContentLength: MAX_TABLE_BYTES,
    })
    .catch((error: unknown) => {
      if (!isAxiosError(error)) throw error;
      throw new OperatorError(
        `The request to ID_TABLE_URL failed with code=${error.response?.status ?? error.code}`,
      );
    });
  const rows = armTableSchema.safeParse(data).data?.filter((row) => row.mal_id);
  if (!rows?.length) throw new OperatorError('ID_TABLE_URL must return a JSON array of rows with mal_id');
  return rows.map(convertArmRow);
}

/** An id that `rows` lacks keeps its bundled value, so a partial table loses nothing. */
function listChangedRows(rows: IdRow[]): IdRow[] {
  return rows.flatMap(({ animeId, communityId, calendarId, anilistId }) => {
    const bundledRow = getBundledIdTable().getRow(animeId ?? 0);
    const row = {
      animeId,
      communityId: communityId ?? bundledRow?.communityId ?? null,
      calendarId: calendarId ?? bundledRow?.calendarId ?? null,
      anilistId: anilistId ?? bundledRow?.anilistId,
    };
    return isEqual(row, bundledRow) ? [] : [row];
  });
}

async function readIdTable(cache: ProviderCache): Promise<IdTable> {
  const changedRows = (await cache.getStored(ID_TABLE_LOOKUP))?.value;
  if (!changedRows?.length) return getBundledIdTable();
  const changedIds = new Set(changedRows.map(({ animeId }) => animeId));
  return createIdTable([
    ...getBundledIdTable().rows.filter(({ animeId }) => !changedIds.has(animeId)),
    ...changedRows,
  ]);
}

/** The bundled table with the changes from `idTableUrl`. Neither method rejects. */
export function createIdTableSource(
  cache: ProviderCache,
  idTableUrl: string | undefined,
  getNowMs: () => number = Date.now,
) {
  let loaded: { table: Promise<IdTable>; loadedAtMs: number } | undefined;

  function getIdTable(): Promise<IdTable> {
    if (!idTableUrl) return Promise.resolve(getBundledIdTable());
    if (!loaded || getNowMs() - loaded.loadedAtMs > RELOAD_INTERVAL_MS)
      loaded = { table: readIdTable(cache), loadedAtMs: getNowMs() };
    return loaded.table;
  }

  /** For the daily job, so that no viewer waits for the download. A failure keeps the stored changes. */
  async function refreshIdTable(): Promise<IdTable> {
    try {
      if (idTableUrl)
        await cache.setValue(ID_TABLE_LOOKUP.key, listChangedRows(await fetchIdRows(idTableUrl)));
    } catch (error) {
      logWarning('Id table refresh failed', error);
    }
    loaded = undefined;
    return getIdTable();
  }

  return { getIdTable, refreshIdTable };
}
