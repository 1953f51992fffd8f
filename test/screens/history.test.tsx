import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { openAppStore } from '@/storage/persistence/openAppStore';
import { entriesReconciled } from '@/store/library/entriesSlice';
import { applyEntryEdit, type EntryEdit } from '@mitacho/core/library/entryRules';
import { mergeEntries } from '@mitacho/core/library/mergeEntries';

import { advanceTime, pressButton, renderApp } from './support/renderApp';
import { buildAnime, buildEntry } from '../fakes/builders';

const ENTRY = buildEntry(1, { status: 'watching', watchedEpisodes: 2, watchLog: [['2026-01-01', 1, 2]] });
const LIBRARY = { entries: [ENTRY], metadata: [buildAnime(1)] };

const getNoteInput = () => screen.getByPlaceholderText('What do you want to remember?');
const typeNote = (...texts: string[]) => texts.forEach((text) => fireEvent.changeText(getNoteInput(), text));

async function openNote() {
  const { store, services } = await renderApp({ ...LIBRARY, path: '/anime/1' });
  await pressButton('Note');
  const readEntry = () => store.getState().library.entries[1];
  /** Merges an edit of a phone that has not seen this phone's note. */
  function receiveEdit(edit: EntryEdit) {
    const context = {
      animeId: 1,
      episodesTotal: 12,
      nowMs: Date.now() + 10,
      clockOffsetMs: 0,
      writerId: 'other',
    };
    const entries = [mergeEntries(readEntry(), applyEntryEdit(ENTRY, edit, context)!)];
    act(() => void store.dispatch(entriesReconciled({ entries, purgedAnimeIds: [] })));
  }
  return { services, readEntry, receiveEdit };
}

it('moves a record to the day before, across a year boundary', async () => {
  await renderApp({ ...LIBRARY, path: '/history' });
  await pressButton(/^Change date/);
  await pressButton(/The day before/);
  await advanceTime(500);
  expect(screen.getByTestId('history-record-2025-12-31-1')).toHaveTextContent(/Episodes 1–2/);
});

it('saves the last keystroke of a note when its sheet closes', async () => {
  const { readEntry } = await openNote();
  typeNote('神', '神回');
  await pressButton('Done');
  expect(readEntry()?.note).toBe('神回');
});

it('stores the last keystroke of a note when the app enters the background', async () => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  addListener.mockClear();
  const { services } = await openNote();
  typeNote('神', '神回');
  act(() =>
    addListener.mock.calls.forEach(([type, listener]) => type === 'change' && listener('background')),
  );
  await advanceTime(0);
  expect((await openAppStore(services)).getState().library.entries[1]?.note).toBe('神回');
});

it('keeps the typed text and a note that arrives during typing', async () => {
  const { readEntry, receiveEdit } = await openNote();
  typeNote('かみ', 'かみかい');
  receiveEdit({ type: 'note', note: 'From the tablet' });
  await advanceTime(1_000);
  expect(getNoteInput()).toHaveDisplayValue('かみかい');
  expect(screen.getByText(/Both texts are kept/)).toBeOnTheScreen();
  typeNote('神回');
  await pressButton('Done');
  expect(readEntry()?.note).toBe('From the tablet\n\n---\n\n神回');
});

it('offers to add a title that is removed during typing', async () => {
  const { readEntry, receiveEdit } = await openNote();
  typeNote('神', '神回');
  receiveEdit({ type: 'remove' });
  await advanceTime(1_000);
  await pressButton('Add it again');
  expect(readEntry()).toMatchObject({ deleted: false, status: 'watching', note: '神回' });
});
