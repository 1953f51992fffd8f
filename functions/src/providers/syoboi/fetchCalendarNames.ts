import { chunk, compact } from 'es-toolkit';
import { z } from 'zod';

import { MAX_TITLE_IDS_PER_LOOKUP } from './createSyoboiProvider';
import { integerTextSchema, parseLookupResponse } from './parseLookupResponse';
import type { TitleNames } from '../../catalogue/CatalogueProvider';
import type { ProviderClient, ProviderRequestOptions } from '../createProviderClient';

const nameItemSchema = z.object({
  TID: integerTextSchema,
  Title: z.string().min(1),
  ShortTitle: z.string().catch(''),
  TitleYomi: z.string().catch(''),
  Keywords: z.string().catch(''),
});

/** Resolves with the names by calendar id. An unknown id is absent. */
export async function fetchCalendarNames(
  client: Pick<ProviderClient, 'requestText'>,
  calendarIds: number[],
  options?: ProviderRequestOptions,
): Promise<Map<number, TitleNames>> {
  const namesById = new Map<number, TitleNames>();
  for (const batch of chunk(calendarIds, MAX_TITLE_IDS_PER_LOOKUP)) {
    const query = {
      Command: 'TitleLookup',
      TID: batch.join(),
      Fields: Object.keys(nameItemSchema.shape).join(),
    };
    const xml = await client.requestText({ ...options, path: '/db.php', query });
    for (const item of parseLookupResponse(xml, 'Title', nameItemSchema).items) {
      const keywords = item.Keywords.split(',').filter((keyword) => !keyword.includes('wikipedia:'));
      namesById.set(item.TID, {
        reading: item.TitleYomi || undefined,
        aliases: compact([item.Title, item.ShortTitle, ...keywords]),
      });
    }
  }
  return namesById;
}
