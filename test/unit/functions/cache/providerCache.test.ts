import { z } from 'zod';

import { createProviderCache } from '../../../../functions/src/cache/createProviderCache';
import { createMemoryCacheStore } from '../../../fakes/createMemoryCacheStore';

jest.mock('firebase-functions/logger');

const REQUEST = {
  key: 'title-1',
  schema: z.string(),
  maxAgeMs: 100,
  loadValue: () => Promise.resolve('loaded'),
};

async function createStoreWithValue(value: unknown) {
  const store = createMemoryCacheStore();
  await createProviderCache(store, () => 0).setValue(REQUEST.key, value);
  return store;
}

it.each([
  [100, 'stored', 'stored'],
  [101, 'stored', 'loaded'],
  [0, { earlierFormat: true }, 'loaded'],
])("at %i ms, answers another instance's value %j with %s", async (nowMs, storedValue, expectedValue) => {
  const cache = createProviderCache(await createStoreWithValue(storedValue), () => nowMs);
  expect((await cache.getOrLoad(REQUEST)).value).toBe(expectedValue);
});

it('takes a newer stored entry when the one in memory has expired', async () => {
  const store = await createStoreWithValue('old');
  const cache = createProviderCache(store, () => 200);
  await cache.getStored(REQUEST);
  await store.writeEntry(REQUEST.key, { value: 'new', fetchedAtMs: 150 });
  expect(await cache.getOrLoad(REQUEST)).toEqual({ value: 'new', fetchedAtMs: 150 });
});

it('serves the expired entry, with its own time, when the wait for a load is aborted', async () => {
  const cache = createProviderCache(await createStoreWithValue('old'), () => 200);
  const controller = new AbortController();
  const loadValue = () => new Promise<string>(() => controller.abort());
  expect(await cache.getOrLoad({ ...REQUEST, loadValue, signal: controller.signal })).toEqual({
    value: 'old',
    fetchedAtMs: 0,
  });
});

it('works from memory while the store is failing', async () => {
  const rejectAccess = () => Promise.reject(new Error('Store unavailable'));
  const cache = createProviderCache({ readEntry: rejectAccess, writeEntry: rejectAccess }, () => 0);
  const loadValue = jest.fn(REQUEST.loadValue);
  await cache.getOrLoad({ ...REQUEST, loadValue });
  expect((await cache.getOrLoad({ ...REQUEST, loadValue })).value).toBe('loaded');
  expect(loadValue).toHaveBeenCalledTimes(1);
  await expect(cache.setValue(REQUEST.key, 'new')).rejects.toThrow('Store unavailable');
});
