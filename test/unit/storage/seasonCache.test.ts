import { range } from 'es-toolkit';

import { readCachedSeason, writeCachedSeason } from '@/storage/seasonCache';

import { buildAnime } from '../../fakes/builders';
import { createMemoryStorage } from '../../fakes/createMemoryStorage';

it('keeps the twelve seasons that were received last, and no key of another cache is evicted', async () => {
  const storage = createMemoryStorage(new Map([['detail:1', '{}']]));
  const copy = { receivedAt: '2027-01-01T00:00:00.000Z', results: [{ ...buildAnime(1), prequelIds: [] }] };
  for (const year of range(2000, 2013)) await writeCachedSeason(storage, { year, season: 'fall' }, copy);
  const copies = [2000, 2001, 2012].map((year) => readCachedSeason(storage, { year, season: 'fall' }));
  expect(await Promise.all(copies)).toEqual([null, copy, copy]);
  expect(storage.values.has('detail:1')).toBe(true);
});
