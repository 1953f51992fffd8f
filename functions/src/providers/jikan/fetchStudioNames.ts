import { z } from 'zod';

import type { ProviderClient, ProviderRequestOptions } from '../createProviderClient';

const producerSchema = z.object({
  mal_id: z.int(),
  titles: z.array(z.object({ type: z.string(), title: z.string() })),
});
const producerPageSchema = z.object({
  data: z.array(producerSchema.nullable().catch(null)),
  pagination: z.object({ last_visible_page: z.int().min(0) }),
});

/** Resolves with the Japanese name of each company that has one, by its id. */
export async function fetchStudioNames(
  client: ProviderClient,
  pageSize: number,
  options?: ProviderRequestOptions,
): Promise<Map<number, string>> {
  const namesById = new Map<number, string>();
  for (let pageNumber = 1, pageCount = 1; pageNumber <= pageCount; pageNumber += 1) {
    const query = { page: pageNumber, limit: pageSize, order_by: 'mal_id', sort: 'asc' };
    const { data, pagination } = await client.requestJson(
      { ...options, path: '/producers', query },
      producerPageSchema,
    );
    for (const producer of data) {
      const name = producer?.titles
        .find(({ type }) => type === 'Japanese')
        ?.title.replace(/(株式|有限|合同)会社/, '')
        .trim();
      if (producer && name) namesById.set(producer.mal_id, name);
    }
    pageCount = pagination.last_visible_page;
  }
  return namesById;
}
