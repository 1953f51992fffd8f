import { importEntries, undoImport } from '@/store/backup/importEntries';
import { startSyncing } from '@/sync/engine/syncAccount';
import { createBackupFile, formatBackupJson } from '@mitacho/core/backup/backupFile';
import type { ImportMode } from '@mitacho/core/backup/planImport';

import { parseValidFile } from './importHelpers';
import { buildBackupJson, buildMalAnime, buildMalXml } from '../../../fakes/backupBuilders';
import { buildEntry } from '../../../fakes/builders';
import { createFakeSyncServer } from '../../../fakes/createFakeSyncServer';
import {
  advanceTime,
  type FakePhone,
  installFakeClock,
  startLinkedPhones,
  startPhone,
} from '../../sync/syncHelpers';

installFakeClock();

const oldMalXml = buildMalXml([buildMalAnime(1, { my_status: 'Plan to Watch', my_comments: 'A note' })]);

function exportBackup(phone: FakePhone): string {
  return formatBackupJson(createBackupFile(phone.getEntries(), Date.now()));
}

async function importFile(phone: FakePhone, text: string, mode: ImportMode) {
  const plan = phone.dispatch(importEntries(parseValidFile(text), mode));
  await advanceTime();
  return plan;
}

async function undoLastImport(phone: FakePhone) {
  await phone.restartApp();
  await advanceTime();
  phone.dispatch(undoImport());
  await advanceTime();
}

describe.each(['local mode', 'a linked account'])('with %s', (storageMode) => {
  async function startSeparatePhone() {
    const phone = await startPhone(createFakeSyncServer());
    if (storageMode !== 'local mode') await phone.dispatch(startSyncing());
    await advanceTime();
    return phone;
  }

  test('a backup that passed through Replace on another phone does not outrank later edits', async () => {
    const [phoneA, phoneB] = [await startSeparatePhone(), await startSeparatePhone()];
    phoneA.setStatus(1, 'want');
    const backup = exportBackup(phoneA);
    await advanceTime();
    phoneA.setStatus(1, 'favourite');
    phoneA.editEntry(1, { type: 'score', userScore: 10 });
    await advanceTime();

    await importFile(phoneB, backup, 'replace');
    await importFile(phoneA, exportBackup(phoneB), 'merge');
    expect(phoneA.getEntries()).toMatchObject([{ status: 'favourite', userScore: 10 }]);
  });

  test.each(['replace', 'merge'] as const)(
    'after %s and Undo, Merge applies the same file again',
    async (mode) => {
      const phone = await startSeparatePhone();
      await importFile(phone, buildBackupJson([buildEntry(1), buildEntry(20)]), 'merge');
      const fields = { status: 'completed', userScore: 7, updatedAt: '2026-05-20T00:00:00.000Z' } as const;
      const backup = buildBackupJson(Array.from({ length: 10 }, (_, index) => buildEntry(index + 1, fields)));
      await importFile(phone, backup, mode);
      await undoLastImport(phone);
      expect(phone.getLibrary()).toEqual({ 1: 'want', 20: 'want' });

      expect(await importFile(phone, backup, 'merge')).toMatchObject({ addedCount: 9, updatedCount: 1 });
      expect(
        phone.getEntries().filter(({ status, userScore }) => status === 'completed' && userScore === 7),
      ).toHaveLength(10);
    },
  );

  test('after Merge and Undo, a MyAnimeList file is added again', async () => {
    const phone = await startSeparatePhone();
    await importFile(phone, oldMalXml, 'merge');
    await undoLastImport(phone);
    expect(phone.getEntries()).toEqual([]);
    await importFile(phone, oldMalXml, 'merge');
    expect(phone.getEntries()).toMatchObject([{ status: 'want', note: 'A note' }]);
  });

  test('a MyAnimeList import does not outrank a backup that was edited before it', async () => {
    const phone = await startSeparatePhone();
    await importFile(phone, oldMalXml, 'merge');
    await importFile(phone, buildBackupJson([buildEntry(1, { status: 'favourite' })]), 'merge');
    expect(phone.getEntries()).toMatchObject([{ status: 'favourite', note: 'A note' }]);
  });
});

test.each([
  ['lacks the title', []],
  ['has the title', [buildEntry(1, { status: 'watching', watchedEpisodes: 3 })]],
])('an old list merged on an offline phone that %s does not reverse a completion', async (_name, entries) => {
  const { phoneA, phoneB } = await startLinkedPhones(entries);
  phoneB.setOnline(false);
  await advanceTime();
  phoneA.setStatus(1, 'completed');
  await advanceTime();
  await importFile(phoneB, oldMalXml, 'merge');
  phoneB.setOnline(true);
  await advanceTime(5_000);
  for (const phone of [phoneA, phoneB])
    expect(phone.getEntries()).toMatchObject([{ status: 'completed', note: 'A note' }]);

  await undoLastImport(phoneB);
  expect(phoneA.getEntries().map(({ status, note }) => [status, note])).toEqual([['completed', undefined]]);
});

test('Replace with an older backup, and its undo, reach the other phone', async () => {
  const { phoneA, phoneB } = await startLinkedPhones([buildEntry(1, { status: 'completed' }), buildEntry(2)]);
  await importFile(
    phoneA,
    buildBackupJson([buildEntry(1, { updatedAt: '2020-01-01T00:00:00.000Z' })]),
    'replace',
  );
  expect(phoneB.getLibrary()).toEqual({ 1: 'want' });
  await undoLastImport(phoneA);
  expect(phoneB.getLibrary()).toEqual({ 1: 'completed', 2: 'want' });
});
