import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { AnimeRow } from '@/components/anime/AnimeRow';
import { selectEntries, selectEntry } from '@/store/library/librarySelectors';
import { segmentSelected } from '@/store/library/libraryViewSlice';

import { advanceTime, renderApp } from './support/renderApp';
import { triggerBackAction } from './support/triggerBackAction';
import { buildAnime, buildEntry } from '../fakes/builders';
import { createFakeNetworkMonitor } from '../fakes/createFakeNetworkMonitor';

// Wraps the real component in order to count its renders.
jest.mock('@/components/anime/AnimeRow', () => {
  const actual = jest.requireActual<typeof import('@/components/anime/AnimeRow')>(
    '@/components/anime/AnimeRow',
  );
  return { ...actual, AnimeRow: jest.fn(actual.AnimeRow) };
});

/** Every flow here runs offline. Title 4 has no metadata. */
function renderLibrary() {
  return renderApp({
    services: { networkMonitor: createFakeNetworkMonitor(false), haptics: { playImpact: jest.fn() } },
    entries: [
      buildEntry(1, { status: 'watching', watchedEpisodes: 3 }),
      buildEntry(2, { status: 'watching', watchedEpisodes: 10 }),
      buildEntry(3),
      buildEntry(4, { status: 'watching' }),
    ],
    metadata: [
      buildAnime(1, { airedTo: '2024-03-22' }),
      buildAnime(2, { titleJa: 'ゆるキャン△', year: 2018 }),
      buildAnime(3),
    ],
    prepareStore: (dispatch) => dispatch(segmentSelected('watching')),
  });
}

const pressControl = (role: 'button' | 'radio' | 'checkbox', name: string | RegExp) =>
  fireEvent.press(screen.getByRole(role, { name }));
const getRow = (animeId: number) => within(screen.getByTestId(`library-row-${animeId}`));
const getEntryCount = () => screen.getByTestId('library-entry-count');

it('updates the pinned count when the pager selects a page', async () => {
  await renderLibrary();
  expect(getEntryCount()).toHaveTextContent('3 titles');
  fireEvent(screen.getByTestId('library-pager'), 'pageSelected', { nativeEvent: { position: 2 } });
  expect(getEntryCount()).toHaveTextContent('0 titles');
  expect(screen.getByText('No titles here yet')).toBeOnTheScreen();
});

it('names a Japanese font for a Japanese title', async () => {
  await renderLibrary();
  expect(screen.getByText('ゆるキャン△')).toHaveStyle({
    fontFamily: Platform.OS === 'ios' ? 'Hiragino Sans' : 'NotoSansJP',
  });
});

it('+1 gives haptic feedback and renders only its own row, also without metadata', async () => {
  const { services } = await renderLibrary();
  jest.mocked(AnimeRow).mockClear();
  pressControl('button', '+1 episode of Title #4');

  expect(getRow(4).getByText('1 / ?')).toBeOnTheScreen();
  expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
  expect(jest.mocked(AnimeRow).mock.calls.map(([props]) => props.testID)).toEqual(['library-row-4']);
});

it('asks "Mark completed?" once, and then offers the air date as the finish date', async () => {
  const { store } = await renderLibrary();
  const incrementButton = screen.getByRole('button', { name: '+1 episode of ゆるキャン△' });
  for (let tapIndex = 0; tapIndex < 5; tapIndex += 1) fireEvent.press(incrementButton);
  await advanceTime(0);
  expect(screen.getAllByText('Mark completed?')).toHaveLength(1);

  pressControl('button', 'Mark completed');
  pressControl('button', 'Change date');
  pressControl('button', /When it aired/);
  expect(selectEntry(store.getState(), 2)).toMatchObject({
    status: 'completed',
    watchedEpisodes: 12,
    completedAt: '2018-01-01T00:00:00.000Z',
    completedAtPrecision: 'year',
  });
});

it('removes a title from the long-press sheet, with undo', async () => {
  await renderLibrary();
  await advanceTime(4_000);
  fireEvent(screen.getByText('テスト作品 1'), 'longPress');
  pressControl('button', 'Remove from library');
  expect(getEntryCount()).toHaveTextContent('2 titles');
  pressControl('button', 'Undo');
  expect(getRow(1).getByText('3 / 12')).toBeOnTheScreen();
});

it("keeps typed progress when the system's back action closes the sheet", async () => {
  await renderLibrary();
  pressControl('button', 'Edit テスト作品 1');
  fireEvent.changeText(screen.getByLabelText('Episodes watched'), '７');
  await triggerBackAction();
  expect(screen.queryByTestId('entry-sheet')).toBeNull();
  expect(getRow(1).getByText('7 / 12')).toBeOnTheScreen();
});

it('does not let typed progress add a title back after its removal', async () => {
  const { store } = await renderLibrary();
  pressControl('button', 'Edit テスト作品 1');
  fireEvent.changeText(screen.getByLabelText('Episodes watched'), '7');
  pressControl('button', 'Remove from library');
  expect(selectEntry(store.getState(), 1)).toBeUndefined();
});

it('keeps the selection during a search, and asks before removing it', async () => {
  const { store } = await renderLibrary();
  pressControl('button', 'More actions');
  pressControl('button', 'Select titles');
  pressControl('button', 'Select all');
  pressControl('button', 'Search in library');
  fireEvent.changeText(screen.getByLabelText('Title, note or tag'), 'ﾕﾙｷｬﾝ');
  pressControl('button', 'Remove');
  expect(screen.getByText('2 selected outside this list')).toBeOnTheScreen();
  expect(selectEntries(store.getState())).toHaveLength(4);
  pressControl('button', 'Remove 3 titles');
  expect(selectEntries(store.getState())).toMatchObject([{ animeId: 3 }]);
});

it('applies the title language and the app language from Settings', async () => {
  await renderLibrary();
  pressControl('button', 'Settings');
  fireEvent.press(await screen.findByText('Title language'));
  pressControl('radio', /Romaji/);
  pressControl('button', /App language/);
  pressControl('radio', '日本語');
  pressControl('button', '戻る');
  expect(await screen.findByText('Test Sakuhin 1')).toBeOnTheScreen();
  expect(getEntryCount()).toHaveTextContent('3作品');
});

it('leads from an unknown route to the library', async () => {
  await renderApp({ path: '/unknown' });
  pressControl('button', 'Open Library');
  expect(await screen.findByText('No titles here yet')).toBeOnTheScreen();
});
