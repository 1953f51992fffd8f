import { migrateSyncProgress } from '@/storage/migrations/migrateSyncProgress';
import { slicesReplaced } from '@/store/rootReducer';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { formatTimestamp } from '@mitacho/core/primitives';

import {
  advanceTime,
  installFakeClock,
  reconnectPhone,
  startLinkedPhones,
  WATCHING_ENTRY,
} from './syncHelpers';

installFakeClock();

describe('release 1.0', () => {
  async function startWithVersion1Document() {
    const phones = await startLinkedPhones();
    async function writeVersion1(fields: Partial<LibraryEntry>) {
      await advanceTime();
      const entry = { ...WATCHING_ENTRY, ...fields, updatedAt: formatTimestamp(Date.now()) };
      expect(phones.server.writeAsOtherRelease(phones.phoneA.getUid(), entry)).toBe(true);
      await advanceTime();
    }
    await writeVersion1({ userScore: 5 });
    return { ...phones, writeVersion1 };
  }

  it('clears a score, also for a phone that was away until the document was upgraded', async () => {
    const { phoneA, phoneB, writeVersion1 } = await startWithVersion1Document();
    phoneB.setOnline(false);
    await writeVersion1({});
    phoneA.editEntry(1, { type: 'progress', watchedEpisodes: 4 });
    await reconnectPhone(phoneB);
    expect(phoneB.getEntries().map(({ watchedEpisodes, userScore }) => [watchedEpisodes, userScore])).toEqual(
      [[4, undefined]],
    );
    expect(phoneA.getEntries()).toEqual(phoneB.getEntries());
  });

  it.each([
    [{ userScore: 2 }, { watchedEpisodes: 4, userScore: 2 }],
    [
      { userScore: 5, watchedEpisodes: 6 },
      { watchedEpisodes: 6, userScore: 9 },
    ],
  ])('changes only what it edited with %j', async (fields, expectedFields) => {
    const { phoneA, phoneB, writeVersion1 } = await startWithVersion1Document();
    phoneB.setOnline(false);
    phoneB.editEntry(1, { type: 'progress', watchedEpisodes: 4, isDated: true });
    phoneB.editEntry(1, { type: 'score', userScore: 9 });
    phoneB.editEntry(1, { type: 'note', note: '神回' });
    await writeVersion1(fields);
    await reconnectPhone(phoneB);
    expect(phoneA.getEntries()).toMatchObject([
      { ...expectedFields, note: '神回', watchLog: [[expect.any(String), 4, 4]] },
    ]);
    expect(phoneB.getEntries()).toEqual(phoneA.getEntries());
  });

  it('keeps a title that it wrote again unchanged, after an earlier offline removal', async () => {
    const { phoneB, writeVersion1 } = await startWithVersion1Document();
    phoneB.setOnline(false);
    phoneB.editEntry(1, { type: 'remove' });
    await writeVersion1({ userScore: 5 });
    await reconnectPhone(phoneB);
    expect(phoneB.getLibrary()).toEqual({ 1: 'watching' });
  });

  it('sends an edit that was refused once the app is updated, and erases no date or note', async () => {
    const { phoneA, phoneB } = await startWithVersion1Document();
    phoneB.setOnline(false);
    phoneA.editEntry(1, { type: 'startDate', date: { year: 2020 } });
    phoneA.editEntry(1, { type: 'note', note: '神回' });
    await advanceTime();
    const updatedAt = formatTimestamp(Date.now());
    const { uid, cursor, lastReadAt } = phoneB.getState().library.syncProgress;
    const library = migrateSyncProgress({
      entries: { 1: { ...WATCHING_ENTRY, watchedEpisodes: 7, updatedAt } },
      syncProgress: { uid, cursor, lastReadAt, pendingVersions: { 1: updatedAt } },
    });
    phoneB.dispatch(slicesReplaced({ library }));
    await reconnectPhone(phoneB);
    expect(phoneA.getEntries()).toMatchObject([{ watchedEpisodes: 7, startedOn: '2020', note: '神回' }]);
  });
});
