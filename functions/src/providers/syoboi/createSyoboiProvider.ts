import { chunk, sortBy, uniq } from 'es-toolkit';
import type { z } from 'zod';

import { HOUR_MS } from '@mitacho/core/duration';
import { JAPAN_UTC_OFFSET_MS } from '@mitacho/core/schedule/broadcastTime';

import { type LookupTable, parseLookupResponse } from './parseLookupResponse';
import { channelItemSchema, programItemSchema, titleIdItemSchema, titleItemSchema } from './syoboiSchemas';
import type { BroadcastProgram, BroadcastProvider, BroadcastTitle, TimeRange } from '../BroadcastProvider';
import type { ProviderClient, ProviderRequest, ProviderRequestOptions } from '../createProviderClient';
import { ProviderError } from '../ProviderError';

export const MAX_TITLE_IDS_PER_LOOKUP = 100;
export const MAX_PROGRAM_ROW_COUNT = 5_000;

const MIN_SPLIT_RANGE_MS = 12 * HOUR_MS;

/** Returns `YYYYMMDD_hhmmss` in Japan. */
function formatRangeBound(epochMs: number): string {
  return new Date(epochMs + JAPAN_UTC_OFFSET_MS)
    .toISOString()
    .slice(0, 19)
    .replace(/[-:]/g, '')
    .replace('T', '_');
}

/** @param client Sends one request at a time and pauses after each response, as the service requires. */
export function createSyoboiProvider(client: Pick<ProviderClient, 'requestText'>): BroadcastProvider {
  async function lookUpItems<Item>(
    table: LookupTable,
    itemSchema: z.ZodType<Item>,
    { query, ...options }: Omit<ProviderRequest, 'path'> = {},
  ) {
    const xml = await client.requestText({
      ...options,
      path: '/db.php',
      query: { Command: `${table}Lookup`, ...query },
    });
    return parseLookupResponse(xml, table, itemSchema);
  }

  async function getPrograms(
    { startMs, endMs }: TimeRange,
    options?: ProviderRequestOptions,
  ): Promise<BroadcastProgram[]> {
    const { items, rowCount } = await lookUpItems('Prog', programItemSchema, {
      ...options,
      query: { Range: `${formatRangeBound(startMs)}-${formatRangeBound(endMs)}` },
    });
    if (rowCount < MAX_PROGRAM_ROW_COUNT) {
      // `Range` also selects the rows that only overlap it.
      const programs = items
        .flatMap((item) => item.programs)
        .filter((program) => program.startMs >= startMs && program.startMs < endMs);
      return sortBy(programs, ['startMs']);
    }
    // The response was cut at the row limit, and there is no paging.
    if (endMs - startMs <= MIN_SPLIT_RANGE_MS) throw new ProviderError('broadcast', 'response-too-large');
    const middleMs = startMs + Math.floor((endMs - startMs) / 2 / HOUR_MS) * HOUR_MS;
    return [
      ...(await getPrograms({ startMs, endMs: middleMs }, options)),
      ...(await getPrograms({ startMs: middleMs, endMs }, options)),
    ];
  }

  return {
    getPrograms,
    async getProgramChanges(sinceMs, options) {
      // With `Range`, a slot that was moved out of the range would not be reported.
      const { items, rowCount } = await lookUpItems('Prog', programItemSchema, {
        ...options,
        query: { LastUpdate: `${formatRangeBound(sinceMs)}-` },
      });
      if (rowCount >= MAX_PROGRAM_ROW_COUNT) return null;
      return {
        programIds: items.map((item) => item.programId),
        programs: items.flatMap((item) => item.programs),
      };
    },
    async getChangedTitleIds(sinceMs, options) {
      const query = { TID: '*', LastUpdate: `${formatRangeBound(sinceMs)}-` };
      return (await lookUpItems('Title', titleIdItemSchema, { ...options, query })).items;
    },
    async getTitles(titleIds, options) {
      const titles: BroadcastTitle[] = [];
      for (const batch of chunk(uniq(titleIds), MAX_TITLE_IDS_PER_LOOKUP)) {
        const { items } = await lookUpItems('Title', titleItemSchema, {
          ...options,
          query: { TID: batch.join(',') },
        });
        titles.push(...items);
      }
      return titles;
    },
    getChannels: async (options) => (await lookUpItems('Ch', channelItemSchema, options)).items,
  };
}
