import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { router } from 'expo-router';

import { ApiError } from '@/services/animeApi';
import { listRestorePoints } from '@/storage/restorePoints/readRestorePoints';
import { selectEntries } from '@/store/library/librarySelectors';
import { settingsChanged } from '@/store/settings/settingsSlice';

import { advanceTime, pressText, renderApp } from './support/renderApp';
import { buildBackupJson, buildMalAnime, buildMalXml } from '../fakes/backupBuilders';
import { buildAnime, buildEntry } from '../fakes/builders';
import { createFakeAnimeApi } from '../fakes/createFakeAnimeApi';
import { createFakeFiles } from '../fakes/createFakeFiles';
import { createFakeNetworkMonitor } from '../fakes/createFakeNetworkMonitor';
import { createMemoryStorage } from '../fakes/createMemoryStorage';

async function renderSettings({ services, ...options }: Parameters<typeof renderApp>[0] = {}) {
  const files = createFakeFiles();
  const { store } = await renderApp({
    path: '/settings',
    entries: [buildEntry(1)],
    services: { files, ...services },
    ...options,
  });
  const chooseFile = (contents: string | Uint8Array) => {
    files.pickQueue.push(contents);
    return pressText('Import JSON');
  };
  return { store, files, chooseFile };
}

test('each rejected file shows its own cause and changes nothing', async () => {
  const { store, chooseFile } = await renderSettings();
  const { library } = store.getState();
  const cases: [contents: string | Uint8Array, title: string, cause: RegExp][] = [
    [buildBackupJson([], { version: 2 }), 'Not a valid backup', /made by a newer version/],
    [
      buildBackupJson([buildEntry(2), { ...buildEntry(3), status: undefined }]),
      'Not a valid backup',
      /^Entry 2: “status” is missing/,
    ],
    [
      buildBackupJson([{ ...buildEntry(2), status: '{{field}} $t(common.appName)' }]),
      'Not a valid backup',
      /"\{\{field\}\} \$t\(common.appName\)"/,
    ],
    [buildMalXml(['<manga/>']), 'This is a manga list', /choose your anime list/],
    [buildMalXml([]), 'This list is empty', /holds no anime/],
    ['<rss/>', 'Not a valid MyAnimeList export', /of another kind/],
    [buildBackupJson(range(40_001)), 'This file is too large', /40,000 in a backup/],
    [buildBackupJson([buildEntry(2)]).slice(0, -9), 'Not a valid backup', /damaged or cut off/],
    ['PK\x03\x04', 'This is a zip archive', /Unpack it/],
    [new Uint8Array(32 * 2 ** 20 + 1), 'This file is too large', /32 MB/],
  ];
  for (const [contents, title, cause] of cases) {
    await chooseFile(contents);
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText(cause)).toBeOnTheScreen();
    await pressText('OK');
  }
  expect(store.getState().library).toBe(library);
});

test('a cancelled picker shows nothing, and a failed one shows an error', async () => {
  const { files } = await renderSettings();
  await pressText('Import JSON');
  expect(screen.queryByTestId(/^import-(preview|problem)$/)).toBeNull();

  jest.spyOn(files, 'pickFile').mockRejectedValueOnce(new Error('The provider is offline'));
  await pressText('Import JSON');
  expect(screen.getByText('The file could not be opened')).toBeOnTheScreen();
});

test('only a successful JSON export counts as the last export', async () => {
  const { files } = await renderSettings();
  jest.spyOn(files, 'shareFile').mockRejectedValueOnce(new Error('No space left on device'));
  await pressText('Export JSON');
  expect(screen.getByText('The export failed')).toBeOnTheScreen();
  await pressText('Export for MyAnimeList');
  await pressText('Export XML');
  expect(screen.getByText('Not exported yet')).toBeOnTheScreen();

  await pressText('Export JSON');
  expect(screen.getByText(/^Last export: /)).toBeOnTheScreen();
  expect(screen.queryByText('The export failed')).toBeNull();
  expect(files.sharedFiles.map((file) => file.mimeType)).toEqual(['application/xml', 'application/json']);
});

test('overwriting on MyAnimeList is a choice that states its effect', async () => {
  const { files } = await renderSettings();
  await pressText('Export for MyAnimeList');
  await pressText('Overwrite titles that are already on MyAnimeList');
  expect(screen.getByText(/will be erased there/)).toBeOnTheScreen();
  await pressText('Export XML');
  expect(files.sharedFiles[0]?.contents).toContain('<update_on_import>1<');
});

test.each([
  ['local', 0],
  ['cloud', 1],
] as const)('in %s mode, Replace has %d warning about other phones', async (storageMode, warningCount) => {
  const { chooseFile } = await renderSettings({
    prepareStore: (dispatch) => dispatch(settingsChanged({ storageMode })),
  });
  await chooseFile(buildBackupJson([buildEntry(2)]));
  expect(screen.queryAllByText(/changes the library on your other phones/)).toHaveLength(warningCount);
});

test('an import is reported as complete only once it is stored', async () => {
  const storage = createMemoryStorage();
  const { chooseFile } = await renderSettings({ services: { storage } });
  await chooseFile(buildBackupJson([buildEntry(2)]));
  storage.setDiskFull(true);
  await pressText('Merge');
  expect(screen.getByText('Not saved yet')).toBeOnTheScreen();

  storage.setDiskFull(false);
  await advanceTime(60_000);
  expect(screen.getByText('Import complete')).toBeOnTheScreen();
});

test('details load in batches with progress, and a retry continues after a failed batch', async () => {
  const animeIds = range(1, 602);
  const animeApi = createFakeAnimeApi(animeIds.slice(1).map((animeId) => buildAnime(animeId)));
  const { getTitlePage } = animeApi;
  const getTitlePageSpy = jest
    .spyOn(animeApi, 'getTitlePage')
    .mockImplementationOnce(getTitlePage)
    .mockRejectedValueOnce(new ApiError('not-found'));
  const { store, chooseFile } = await renderSettings({ entries: [], services: { animeApi } });
  await chooseFile(buildMalXml(animeIds.map((animeId) => buildMalAnime(animeId))));
  await pressText('Import 601 titles');
  expect(await screen.findByTestId('title-language-offer')).toBeOnTheScreen();
  act(() => router.push('/settings'));
  expect(await screen.findByText('345 of 601')).toBeOnTheScreen();

  await pressText('Try again');
  expect(screen.queryByTestId('import-metadata-progress')).toBeNull();
  expect(getTitlePageSpy.mock.calls.map(([, pageIndex]) => pageIndex)).toEqual([0, 1, 1]);
  expect(selectEntries(store.getState())).toHaveLength(601);
});

test.each([2, 200])(
  'the preview names title %d from the whole title list, and then offline',
  async (animeId) => {
    const animeApi = createFakeAnimeApi([1, 2, 200].map((id) => buildAnime(id)));
    const [getTitlePage, getAnime] = [jest.spyOn(animeApi, 'getTitlePage'), jest.spyOn(animeApi, 'getAnime')];
    const networkMonitor = createFakeNetworkMonitor();
    const { store, chooseFile } = await renderSettings({
      metadata: [buildAnime(1, { airingStatus: 'finished', fetchedAt: new Date().toISOString() })],
      services: { animeApi, networkMonitor },
    });
    async function openAddedTitles() {
      fireEvent.press(screen.getAllByTestId('import-added-count')[0]!);
      await advanceTime(1_000);
    }
    await chooseFile(buildBackupJson([buildEntry(animeId)]));
    act(() => networkMonitor.setOnline(false));
    await openAddedTitles();
    expect(screen.getByText('Title details will load when you are back online')).toBeOnTheScreen();
    expect(getTitlePage).not.toHaveBeenCalled();

    act(() => networkMonitor.setOnline(true));
    expect(await screen.findByText(`テスト作品 ${animeId}`)).toBeOnTheScreen();
    await pressText('Done');
    act(() => networkMonitor.setOnline(false));
    await openAddedTitles();
    expect(screen.getByText(`テスト作品 ${animeId}`)).toBeOnTheScreen();
    expect(getTitlePage.mock.calls.map(([, pageIndex]) => pageIndex)).toEqual([0, 1]);
    expect(getAnime).not.toHaveBeenCalled();
    expect(Object.keys(store.getState().metadata.byAnimeId)).toEqual(['1']);
  },
);

test('the suggestion in Library can be dismissed', async () => {
  await renderApp({ entries: range(1, 21).map((animeId) => buildEntry(animeId)) });
  expect(await screen.findByText('Back up your library')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Dismiss'));
  expect(screen.queryByText('Back up your library')).toBeNull();
});

test('undoing an old import states its date and its removals, and saves a restore point first', async () => {
  jest.useFakeTimers({ now: new Date(2026, 2, 29, 21) });
  const storage = createMemoryStorage();
  const { store, chooseFile } = await renderSettings({ services: { storage } });
  await chooseFile(buildBackupJson([buildEntry(1, { userScore: 8 }), buildEntry(2), buildEntry(3)]));
  await pressText('Replace');
  await pressText('Done');

  jest.setSystemTime(new Date(2026, 6, 6));
  await pressText('Undo last import');
  // In the row and in the dialog.
  expect(
    screen.getAllByText(/^Imported Mar 29, 2026.+\sRemoves 2 titles that it added\.\s1 title goes back/, {
      includeHiddenElements: true,
    }),
  ).toHaveLength(2);
  await pressText('Undo import');
  expect(selectEntries(store.getState())).toHaveLength(1);
  expect(await listRestorePoints(storage)).toContainEqual(
    expect.objectContaining({ reason: 'bulkRemoval', entryCount: 3 }),
  );
});

test('a list without edit times is ordered by its finish and start dates, which its rows show', async () => {
  const { chooseFile } = await renderSettings({ entries: [] });
  await chooseFile(
    buildMalXml([
      buildMalAnime(1),
      buildMalAnime(2, { my_finish_date: '2019-05-00' }),
      buildMalAnime(3, { my_start_date: '2021-02-03' }),
      buildMalAnime(4, { my_start_date: '2018-01-01', my_finish_date: '2023-12-10' }),
    ]),
  );
  await pressText('Import 4 titles');
  const rows = await screen.findAllByTestId(/^library-row-/);
  expect(rows[0]).toHaveTextContent(/#4.*Finished Dec 10, 2023/);
  expect(rows[1]).toHaveTextContent(/#3.*Started Feb 3, 2021/);
  expect(rows[2]).toHaveTextContent(/#2.*Finished May 2019/);
  expect(rows[3]).not.toHaveTextContent(/Date unknown/);
});
