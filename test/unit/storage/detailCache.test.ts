import { range, sumBy } from 'es-toolkit';

import {
  MAX_CACHED_DETAIL_COUNT,
  MAX_DETAIL_CACHE_BYTES,
  readCachedDetail,
  writeCachedDetail,
} from '@/storage/detailCache';

import { buildAnime } from '../../fakes/builders';
import { createMemoryStorage } from '../../fakes/createMemoryStorage';
import { buildDetail } from '../../fakes/detailBuilders';

/** Each character of the synopsis takes three bytes. */
function buildCopy(animeId: number, synopsisLength = 10) {
  return {
    receivedAt: '2027-01-01T00:00:00.000Z',
    detail: buildDetail(buildAnime(animeId, { synopsisJa: 'あ'.repeat(synopsisLength) })),
  };
}

it('reads back what it wrote, and treats a corrupt or unreadable value as absent', async () => {
  const storage = createMemoryStorage(new Map([['detail:index', '{']]));
  const copy = buildCopy(1);
  await writeCachedDetail(storage, copy);
  expect(await readCachedDetail(storage, 1)).toEqual(copy);

  storage.values.set('detail:2', '{"receivedAt":').set('detail:3', '{"detail":{}}');
  expect([await readCachedDetail(storage, 2), await readCachedDetail(storage, 3)]).toEqual([null, null]);
  storage.hooks.beforeRead = () => Promise.reject(new Error('Read failed'));
  expect(await readCachedDetail(storage, 1)).toBeNull();
});

it('evicts the oldest detail beyond the count limit, and no key of another kind', async () => {
  const storage = createMemoryStorage(new Map([['library', 'manifest']]));
  for (const animeId of [...range(1, MAX_CACHED_DETAIL_COUNT + 1), 1, 9_999])
    await writeCachedDetail(storage, buildCopy(animeId));
  expect(
    ['library', 'detail:1', 'detail:2', 'detail:3', 'detail:9999'].map((key) => storage.values.has(key)),
  ).toEqual([true, true, false, true, true]);
});

it('stays within the byte limit, and skips a detail that Android could not read back', async () => {
  const storage = createMemoryStorage();
  for (const animeId of range(1, 26)) await writeCachedDetail(storage, buildCopy(animeId, 300_000));
  await writeCachedDetail(storage, buildCopy(99, 340_000));
  expect(sumBy([...storage.values.values()], (value) => Buffer.byteLength(value))).toBeLessThanOrEqual(
    MAX_DETAIL_CACHE_BYTES,
  );
  expect(['detail:1', 'detail:25', 'detail:99'].map((key) => storage.values.has(key))).toEqual([
    false,
    true,
    false,
  ]);
});
