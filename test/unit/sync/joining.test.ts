import { listRestorePoints } from '@/storage/restorePoints/readRestorePoints';
import { importEntries, undoImport } from '@/store/backup/importEntries';
import { joinChoicesMade } from '@/store/sync/syncStatusSlice';
import { joinWithCode } from '@/sync/engine/syncAccount';
import { getFurtherSide } from '@mitacho/core/library/joinEntries';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

import { advanceTime, installFakeClock, startLinkedPhones, startPhone } from './syncHelpers';
import { buildEntry } from '../../fakes/builders';

const LATER_TIMESTAMP = '2026-05-31T00:00:00.000Z';

const buildWatchingEntry = (animeId: number, watchedEpisodes: number, fields: Partial<LibraryEntry> = {}) =>
  buildEntry(animeId, { status: 'watching', watchedEpisodes, ...fields });

async function joinLibrary(
  cloudEntries: LibraryEntry[],
  phoneEntries: LibraryEntry[],
  removedAnimeIds: number[] = [],
) {
  const { server, phoneA } = await startLinkedPhones(cloudEntries);
  for (const animeId of removedAnimeIds) phoneA.editEntry(animeId, { type: 'remove' });
  await advanceTime();
  const newPhone = await startPhone(server, phoneEntries);
  await newPhone.dispatch(joinWithCode(await phoneA.getCode()));
  await advanceTime();
  return { phoneA, newPhone };
}

installFakeClock();

it.each<[Partial<LibraryEntry>, Partial<LibraryEntry>]>([
  [
    { status: 'watching', watchedEpisodes: 9 },
    { status: 'watching', watchedEpisodes: 3 },
  ],
  [
    { status: 'completed', watchedEpisodes: 0 },
    { status: 'watching', watchedEpisodes: 11 },
  ],
  [{ status: 'favourite' }, { status: 'completed', watchedEpisodes: 12 }],
  [{ status: 'completed', rewatches: [{ state: 'active', watchedEpisodes: 2 }] }, { status: 'completed' }],
  [{ status: 'watching' }, { status: 'want' }],
])('preselects %j over a newer %j', (furtherFields, otherFields) => {
  const furtherEntry = buildEntry(1, furtherFields);
  const otherEntry = buildEntry(1, { ...otherFields, updatedAt: LATER_TIMESTAMP });
  expect([getFurtherSide(furtherEntry, otherEntry), getFurtherSide(otherEntry, furtherEntry)]).toEqual([
    'phone',
    'cloud',
  ]);
});

it('changes neither side until the viewer chooses, also after a restart', async () => {
  const cloudEntry = buildEntry(1, { status: 'completed' });
  const { phoneA, newPhone } = await joinLibrary(
    [cloudEntry, buildEntry(2)],
    [buildEntry(1), buildEntry(2), buildEntry(3)],
  );
  await newPhone.restartApp();
  await advanceTime();
  expect(newPhone.getStatus()).toEqual({ type: 'conflict', cloudEntries: [cloudEntry] });
  expect(newPhone.getLibrary()).toEqual({ 1: 'want', 2: 'want', 3: 'want' });
  expect(phoneA.getLibrary()).toEqual({ 1: 'completed', 2: 'want' });
});

it('applies the choice for each title whatever its time, and keeps the values of one side', async () => {
  const { phoneA, newPhone } = await joinLibrary(
    [
      buildWatchingEntry(1, 9, { note: 'cloud note', tags: ['cloud'] }),
      buildWatchingEntry(2, 2, {
        userScore: 7,
        watchLog: [['2026-05-01', 1, 2]],
        updatedAt: LATER_TIMESTAMP,
      }),
    ],
    [
      buildWatchingEntry(1, 3, {
        userScore: 9,
        startedOn: '2026-04',
        note: 'phone note',
        tags: ['phone'],
        updatedAt: LATER_TIMESTAMP,
      }),
      buildWatchingEntry(2, 8, { watchLog: [['2026-05-09', 8, 8]] }),
    ],
  );
  newPhone.dispatch(joinChoicesMade({ 1: 'cloud', 2: 'phone' }));
  await advanceTime();
  expect(phoneA.getEntries()).toMatchObject([
    {
      watchedEpisodes: 9,
      userScore: 9,
      startedOn: '2026-04',
      note: 'cloud note\n\n---\n\nphone note',
      tags: ['cloud', 'phone'],
    },
    {
      watchedEpisodes: 8,
      userScore: 7,
      watchLog: [
        ['2026-05-01', 1, 2],
        ['2026-05-09', 8, 8],
      ],
    },
  ]);
  expect(newPhone.getEntries()).toEqual(phoneA.getEntries());
  expect(newPhone.getStatus()).toEqual({ type: 'synced' });
  expect(await listRestorePoints(newPhone.services.storage)).toContainEqual(
    expect.objectContaining({ reason: 'join' }),
  );
});

it('removes nothing, whichever side has a tombstone', async () => {
  const favouriteFields = { status: 'favourite', userScore: 10, note: '神回' } as const;
  const { phoneA, newPhone } = await joinLibrary(
    [buildEntry(1), buildEntry(2)],
    [buildEntry(1, favouriteFields), buildEntry(2, { deleted: true, updatedAt: LATER_TIMESTAMP })],
    [1],
  );
  expect(newPhone.getEntries()).toMatchObject([favouriteFields, { animeId: 2 }]);
  expect(phoneA.getEntries()).toEqual(newPhone.getEntries());
});

it('sends no removal that was made while the choice was open', async () => {
  const { phoneA, newPhone } = await joinLibrary(
    [buildEntry(1, { status: 'completed' })],
    [buildEntry(1), buildEntry(2)],
  );
  phoneA.setOnline(false);
  phoneA.setStatus(2, 'favourite');
  await advanceTime();
  for (const animeId of [1, 2]) newPhone.editEntry(animeId, { type: 'remove' });
  newPhone.dispatch(joinChoicesMade({}));
  await advanceTime();
  phoneA.setOnline(true);
  await advanceTime();
  expect(newPhone.getLibrary()).toEqual({ 1: 'completed', 2: 'favourite' });
});

it('does not let the undo of an earlier import remove titles from the joined library', async () => {
  const { server, phoneA } = await startLinkedPhones([buildEntry(1)]);
  const newPhone = await startPhone(server);
  newPhone.dispatch(importEntries({ format: 'json', entries: phoneA.getEntries() }, 'merge'));
  await newPhone.dispatch(joinWithCode(await phoneA.getCode()));
  await advanceTime();
  newPhone.dispatch(undoImport());
  await advanceTime();
  expect(phoneA.getLibrary()).toEqual({ 1: 'want' });
});

it('sends nothing for a title that both sides have alike', async () => {
  const { newPhone } = await joinLibrary(
    [buildEntry(1)],
    [buildEntry(1, { addedAt: LATER_TIMESTAMP, updatedAt: LATER_TIMESTAMP })],
  );
  expect(newPhone.getEntries()).toEqual([buildEntry(1)]);
  expect(newPhone.sync.usage.requestNames).not.toContain('writeEntry');
});
