import { createStoreLoader } from '@/storage/persistence/StoreLoader';
import { initialRootState } from '@/store/rootReducer';
import { settingsChanged } from '@/store/settings/settingsSlice';
import { flushStorage } from '@/store/storage/storageThunks';

import { buildEntries, createSeededStorage, findKeys, getEntries, openStore, restartStore } from './support';
import { buildAnime } from '../../fakes/builders';
import { createFakeServices } from '../../fakes/createFakeServices';

const entries = buildEntries(1_200);
const seed = { entries, metadata: [buildAnime(1)], preferences: { settings: { titleLang: 'en' as const } } };
const rejectRead = () => Promise.reject(new Error('I/O error'));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a library that cannot be read', () => {
  test.each(['library', 'library:'])(
    'a rejected read of %s* writes nothing, and a retry succeeds',
    async (prefix) => {
      const storage = await createSeededStorage(seed);
      const originalValues = new Map(storage.values);
      storage.hooks.beforeRead = (key) => key.startsWith(prefix) && rejectRead();

      const loader = createStoreLoader(createFakeServices({ storage }));
      await jest.runAllTimersAsync();
      expect(loader.getState()).toEqual({ phase: 'failed', reason: 'unreadable' });
      expect(storage.values).toEqual(originalValues);

      storage.hooks.beforeRead = undefined;
      expect(getEntries(await loader.retryLoad())).toEqual(entries);
    },
  );

  test('reads that take 10 seconds each are awaited', async () => {
    const storage = await createSeededStorage(seed);
    const originalValues = new Map(storage.values);
    storage.hooks.beforeRead = () => new Promise((resolve) => setTimeout(resolve, 10_000));

    const loader = createStoreLoader(createFakeServices({ storage }));
    await jest.advanceTimersByTimeAsync(19_999);
    expect(loader.getState().phase).toBe('loading');
    // All manifests are read in parallel, and then all shards.
    await jest.advanceTimersByTimeAsync(1);
    expect(loader.getState().phase).toBe('ready');
    expect(getEntries(await loader.waitForStore())).toEqual(entries);
    expect(storage.values).toEqual(originalValues);
  });

  test.each<[string, 'manifest' | 'shard', (text: string) => string | null, string]>([
    ['truncated JSON', 'manifest', (text) => text.trimEnd().slice(0, -5), 'corrupt'],
    ['truncated JSON', 'shard', (text) => text.slice(0, -5), 'corrupt'],
    ['an empty value', 'manifest', () => '', 'corrupt'],
    ['JSON of another shape', 'manifest', () => '[]', 'corrupt'],
    ['JSON of another shape', 'shard', () => 'null', 'corrupt'],
    ['a missing key', 'manifest', () => null, 'corrupt'],
    ['a missing key', 'shard', () => null, 'corrupt'],
    ['a changed status', 'shard', (text) => text.replace('"want"', '"watching"'), 'corrupt'],
    ['a missing column', 'shard', (text) => text.replace('"status"', '"other"'), 'corrupt'],
    ['a duplicate id', 'shard', (text) => text.replace('"ids":[1,2', '"ids":[2,2'), 'corrupt'],
    ['a newer version', 'manifest', () => '{"version":3,"layout":"unknown"}', 'newerVersion'],
  ])('%s in the %s stops the launch and overwrites nothing', async (_name, target, damageText, reason) => {
    const storage = await createSeededStorage(seed);
    const key = target === 'manifest' ? 'library' : findKeys(storage, 'library:')[0]!;
    const damagedText = damageText(storage.values.get(key)!);
    if (damagedText === null) storage.values.delete(key);
    else storage.values.set(key, damagedText);
    const damagedValues = new Map(storage.values);

    const loader = createStoreLoader(createFakeServices({ storage }));
    await jest.runAllTimersAsync();
    expect(loader.getState()).toEqual({ phase: 'failed', reason });
    expect(storage.values).toEqual(damagedValues);
  });

  test('starting empty removes the library and keeps the preferences', async () => {
    const storage = await createSeededStorage(seed);
    storage.values.set('library', '{');
    const loader = createStoreLoader(createFakeServices({ storage }));
    await expect(loader.waitForStore()).rejects.toMatchObject({ reason: 'corrupt' });

    const store = await loader.discardLibrary();
    expect(getEntries(store)).toEqual([]);
    expect(store.getState().settings.titleLang).toBe('en');
    expect(findKeys(storage, 'library')).toEqual([]);
  });
});

describe('other slices that cannot be read', () => {
  test('a corrupt cache is discarded', async () => {
    const storage = await createSeededStorage(seed);
    storage.values.set(findKeys(storage, 'metadata:')[0]!, '{');
    const store = await openStore(storage);
    expect(getEntries(store)).toEqual(entries);
    expect(store.getState().metadata).toEqual(initialRootState.metadata);
    expect(findKeys(storage, 'metadata')).toEqual([]);
  });

  test('a cache survives a launch in which every read is rejected', async () => {
    const storage = await createSeededStorage(seed);
    const originalValues = new Map(storage.values);
    storage.hooks.beforeRead = rejectRead;
    await expect(openStore(storage)).rejects.toMatchObject({ reason: 'unreadable' });
    await jest.runAllTimersAsync();
    expect(storage.values).toEqual(originalValues);
  });

  test('a corrupt preference has its default until the viewer changes it', async () => {
    const storage = await createSeededStorage(seed);
    storage.values.set('settings', '{');
    const store = await openStore(storage);
    await store.dispatch(flushStorage());
    expect(getEntries(store)).toEqual(entries);
    expect(store.getState().settings).toEqual(initialRootState.settings);
    expect(storage.values.get('settings')).toBe('{');

    store.dispatch(settingsChanged({ titleLang: 'romaji' }));
    await store.dispatch(flushStorage());
    expect((await restartStore(storage)).getState().settings.titleLang).toBe('romaji');
  });

  test('a preference whose read was rejected once is merged, not overwritten', async () => {
    const storage = await createSeededStorage(seed);
    storage.hooks.beforeRead = (key) => key === 'settings' && rejectRead();
    const store = await openStore(storage);
    storage.hooks.beforeRead = undefined;

    store.dispatch(settingsChanged({ appLanguage: 'ja' }));
    await store.dispatch(flushStorage());
    expect((await restartStore(storage)).getState().settings).toMatchObject({
      titleLang: 'en',
      appLanguage: 'ja',
    });
  });
});
