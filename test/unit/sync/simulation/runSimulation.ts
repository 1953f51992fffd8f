import { isEqual, omit, range } from 'es-toolkit';
import fc from 'fast-check';

import { importEntries, undoImport } from '@/store/backup/importEntries';
import { editEntries } from '@/store/library/editEntries';
import { selectIsOnline } from '@/store/network/networkSlice';
import type { AppThunk } from '@/store/storeTypes';
import { selectIsCloudMode } from '@/store/sync/syncSelectors';
import { joinChoicesMade } from '@/store/sync/syncStatusSlice';
import { removeMissingTitles } from '@/sync/engine/readWholeLibrary';
import { joinWithCode, pauseSync, resumeSync } from '@/sync/engine/syncAccount';
import { SyncError } from '@/sync/SyncClient';
import { DAY_MS, MINUTE_MS } from '@mitacho/core/duration';
import type { EntryEdit } from '@mitacho/core/library/entryRules';
import { assignFields, OLDEST_EDIT_TIME } from '@mitacho/core/library/fieldGroups';
import { FIELD_GROUPS, type LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { formatTimestamp } from '@mitacho/core/primitives';
import { TOMBSTONE_RETENTION_MS } from '@mitacho/core/sync/syncProtocol';

import { createEditModel, getContent } from './createEditModel';
import { createRandom } from '../../../../dev/fake-providers/createRandom';
import { arbitraryEntryEdit } from '../../../fakes/arbitraryEntryEdit';
import { buildEntry } from '../../../fakes/builders';
import { createFakeSyncServer } from '../../../fakes/createFakeSyncServer';
import { undoLastEdit } from '../../../fakes/undoLastEdit';
import { advanceTime, type FakePhone, runWithClockSkew, START_TIME_MS, startPhone } from '../syncHelpers';

const STEP_COUNT = 50;
const ANIME_IDS = range(1, 6);
const MAX_LATENCY_MS = 200;
const CLOCK_SKEWS_MS = [-DAY_MS, 5 * MINUTE_MS, DAY_MS];

const getStoredEntries = (phone: FakePhone) => phone.getState().library.entries;
const hasJoined = (phone: FakePhone) => phone.getState().library.syncProgress.lastReadAt !== null;
const isConnected = (phone: FakePhone) =>
  selectIsOnline(phone.getState()) && selectIsCloudMode(phone.getState());

/** Runs the app's store, persistence and sync engine on three phones. Only the server and release 1.0 are fakes. */
export async function runSimulation(seed: number) {
  jest.setSystemTime(START_TIME_MS);
  const { getNumber, pickItem } = createRandom(`sync-${seed}`);
  const entryEdits = fc.sample(arbitraryEntryEdit, { seed, numRuns: STEP_COUNT / 2 });
  const model = createEditModel();
  const server = createFakeSyncServer();
  const { signIn, code } = server.createAccount();
  const getServerEntry = (animeId: number) =>
    server.getEntries(signIn.uid).find((entry) => entry.animeId === animeId);
  const backups: LibraryEntry[][] = [[]];
  const version1Histories: Record<number, (LibraryEntry | undefined)[]> = {};
  const removedByJoining: number[] = [];

  for (const animeId of ANIME_IDS.slice(2))
    server.writeAsOtherRelease(signIn.uid, buildEntry(animeId, { userScore: 5 }));
  const phones = await Promise.all(CLOCK_SKEWS_MS.map((clockSkewMs) => startPhone(server, [], clockSkewMs)));

  function observePhone(phone: FakePhone) {
    let previousEntries = getStoredEntries(phone);
    let wasJoined = hasJoined(phone);
    phone.subscribe(() => {
      const entries = getStoredEntries(phone);
      if (isConnected(phone)) model.markConnected(phone);
      if (!wasJoined && hasJoined(phone)) recordJoin(phone);
      for (const entry of Object.values(entries))
        if (entry !== previousEntries[entry.animeId]) model.markShown(phone, entry);
      previousEntries = entries;
      wasJoined = hasJoined(phone);
    });
  }

  const ownAnimeIds = new Map<FakePhone, number[]>();
  function recordJoin(phone: FakePhone) {
    for (const animeId of ownAnimeIds.get(phone) ?? []) {
      const entry = getStoredEntries(phone)[animeId];
      if (entry?.deleted !== false) removedByJoining.push(animeId);
      for (const group of FIELD_GROUPS)
        model.addEdit({
          animeId,
          group,
          content: getContent(entry, group),
          author: phone,
          maybeSent: true,
          state: 'optional',
        });
    }
  }

  /** Returns each group of the titles that `thunk` changed. */
  function changeEntries(phone: FakePhone, thunk: AppThunk<unknown>) {
    const previousEntries = getStoredEntries(phone);
    runWithClockSkew(phone, () => phone.dispatch(thunk));
    const entries = getStoredEntries(phone);
    if (!hasJoined(phone)) {
      ownAnimeIds.set(
        phone,
        phone.getEntries().map(({ animeId }) => animeId),
      );
      return [];
    }
    return ANIME_IDS.filter((animeId) => entries[animeId] !== previousEntries[animeId]).flatMap((animeId) =>
      FIELD_GROUPS.map((group) => {
        const content = getContent(entries[animeId], group);
        return {
          animeId,
          group,
          content,
          wasRemoved: previousEntries[animeId]?.deleted !== false,
          hasChanged: !isEqual(content, getContent(previousEntries[animeId], group)),
        };
      }),
    );
  }

  function editTitles(phone: FakePhone, animeIds: number[], edit: EntryEdit) {
    for (const { hasChanged, ...change } of changeEntries(
      phone,
      editEntries(
        animeIds.map((animeId) => ({ animeId })),
        edit,
      ),
    ))
      if (hasChanged || edit.type === 'remove')
        model.addEdit({ ...change, author: phone, maybeSent: isConnected(phone), state: 'required' });
  }

  function undoChanges(phone: FakePhone, thunk: AppThunk) {
    for (const { animeId, group, content, hasChanged, wasRemoved } of changeEntries(phone, thunk))
      if (hasChanged) model.addRestore(phone, animeId, group, content, wasRemoved);
  }

  function importFile(phone: FakePhone) {
    const trackerEntry = buildEntry(pickItem(ANIME_IDS), {
      status: 'watching',
      watchedEpisodes: 30,
      userScore: 4,
      updatedAt: OLDEST_EDIT_TIME,
    });
    const [source, mode] = pickItem<Parameters<typeof importEntries>>([
      [{ format: 'json', entries: pickItem(backups) }, 'replace'],
      [{ format: 'json', entries: pickItem(backups) }, 'merge'],
      [{ format: 'mal', entries: [trackerEntry] }, 'merge'],
    ]);
    const thunk = importEntries(source, mode);
    for (const { animeId, group, content, hasChanged, wasRemoved } of changeEntries(phone, thunk)) {
      // Replacing a removed title also replaces the values that the phone showed before the removal.
      if (hasChanged || (mode === 'replace' && wasRemoved))
        model.addRestore(phone, animeId, group, content, wasRemoved);
      if (mode === 'replace') model.markOverwritten(phone, animeId, group);
    }
  }

  function editAsOlderClient() {
    const animeId = pickItem(ANIME_IDS);
    const previousEntry = getServerEntry(animeId);
    const fields = pickItem<Partial<LibraryEntry>>([
      { status: 'watching', watchedEpisodes: pickItem([20, 21, 22]) },
      { userScore: pickItem([null, null, 1, 2]) ?? undefined },
      { deleted: true },
    ]);
    const isAdding = previousEntry?.deleted !== false;
    const entry = {
      ...(isAdding
        ? buildEntry(animeId, { addedAt: formatTimestamp(Date.now()) })
        : assignFields(previousEntry, fields)),
      updatedAt: formatTimestamp(Date.now()),
    };
    if (!server.writeAsOtherRelease(signIn.uid, entry)) return;
    const earlierVersions = (version1Histories[animeId] ??= []);
    earlierVersions.push(previousEntry);
    for (const group of FIELD_GROUPS) {
      const content = getContent(entry, group);
      const edit = { animeId, group, content, author: server, maybeSent: true, isVersion1: true };
      // Release 1.0 writes all of its fields, so only a value that the title never had is certain to be an edit.
      const isNewValue = earlierVersions.every((version) => !isEqual(content, getContent(version, group)));
      if (entry.deleted || isNewValue) model.addEdit({ ...edit, state: 'required' });
      else if (isAdding || group === 'viewing' || group === 'rating')
        model.addEdit({ ...edit, state: 'reverted' });
    }
  }

  async function purgeAfterDays() {
    await advanceTime(5 * MAX_LATENCY_MS);
    jest.setSystemTime(Date.now() + Math.floor(getNumber(1, 35)) * DAY_MS);
    const purgedAnimeIds = server.purgeTombstones().map(({ animeId }) => animeId);
    model.expireEdits(({ animeId, content, timeMs, maybeSent }) => {
      const isEmpty = content.deleted ?? Object.keys(content).length === 0;
      return (
        (maybeSent && purgedAnimeIds.includes(animeId)) ||
        (isEmpty && timeMs <= Date.now() - TOMBSTONE_RETENTION_MS)
      );
    });
  }

  async function turnSyncOn(phone: FakePhone) {
    phone.setOnline(true);
    const status = phone.getStatus();
    if (!phone.getUid()) await phone.dispatch(joinWithCode(code));
    else if (status.type === 'conflict')
      phone.dispatch(
        joinChoicesMade(
          Object.fromEntries(
            status.cloudEntries.map(({ animeId }) => [animeId, pickItem(['phone', 'cloud'] as const)]),
          ),
        ),
      );
    else if (status.type === 'missing' && status.mayBeRemoved)
      phone.dispatch(removeMissingTitles(status.animeIds));
    else if (status.type !== 'synced') phone.dispatch(resumeSync());
  }

  const editTitle = (phone: FakePhone, edit = pickItem(entryEdits)) =>
    editTitles(phone, [pickItem(ANIME_IDS)], edit.type === 'note' && edit.note ? createNoteEdit() : edit);
  const createNoteEdit = (): EntryEdit => ({ type: 'note', note: `Written at ${Date.now()}.` });
  const steps: ((phone: FakePhone) => unknown)[] = [
    ...range(4).map(() => (phone: FakePhone) => editTitle(phone)),
    (phone) => editTitle(phone, pickItem([{ type: 'remove' }, createNoteEdit()])),
    (phone) => editTitle(phone, { type: 'score', userScore: pickItem([null, 6, 7, 8]) }),
    (phone) =>
      editTitles(
        phone,
        ANIME_IDS.slice(0, pickItem([3, 5])),
        pickItem(entryEdits.filter(({ type }) => type !== 'note')),
      ),
    (phone) => undoChanges(phone, pickItem([undoLastEdit, undoLastEdit, undoImport])()),
    importFile,
    editAsOlderClient,
    (phone) => hasJoined(phone) && backups.push(phone.getEntries()),
    (phone) => phone.setOnline(false),
    (phone) =>
      pickItem([
        () => phone.dispatch(pauseSync()),
        purgeAfterDays,
        () => phone.restartApp().then(() => observePhone(phone)),
      ])(),
    turnSyncOn,
    turnSyncOn,
  ];

  // The third phone joins during the run, with the titles that it has by then.
  phones.forEach(observePhone);
  for (const phone of phones.slice(0, 2)) await turnSyncOn(phone);
  await advanceTime(0);
  for (const { sync } of phones) {
    sync.hooks.beforeRequest = sync.hooks.beforeResponse = (name) => {
      // Latency would blur the measured clock offset, and with it the order of two close edits.
      if (name === 'unlockLibrary' || name === 'redeemSyncCode') return undefined;
      if (getNumber(0, 1) < 0.03) throw new SyncError('unreachable');
      return new Promise((resolve) => setTimeout(resolve, getNumber(0, MAX_LATENCY_MS)));
    };
  }

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    jest.setSystemTime(Date.now() + 100);
    await pickItem(steps)(pickItem(phones));
    await advanceTime(pickItem([0, 0, 100, 400]));
  }

  for (const { sync } of phones) sync.hooks.beforeRequest = sync.hooks.beforeResponse = undefined;
  // A joining phone is asked again when another title has come to differ.
  for (let roundIndex = 0; roundIndex < 3; roundIndex += 1) {
    for (const phone of phones) await turnSyncOn(phone);
    await advanceTime(1_000);
  }
  phones.forEach((phone) => phone.stopApp());
  jest.clearAllTimers();

  // Each phone infers the other edit times of a version 1 document from the versions that it saw.
  const omitInferredTimes = (entry: LibraryEntry) =>
    server.readEntry(signIn, entry.id)?.schemaVersion === 1
      ? omit(entry, ['ratingUpdatedAt', 'noteUpdatedAt', 'tagsUpdatedAt', 'originalEditTimes'])
      : entry;
  return {
    phoneResults: phones.map((phone) => ({
      status: phone.getStatus().type,
      entries: phone.getEntries().map(omitInferredTimes),
    })),
    batchCount: phones
      .flatMap(({ sync }) => sync.usage.requestNames)
      .filter((name) => name === 'writeEntries').length,
    removedByJoining,
    serverEntries: ANIME_IDS.flatMap((animeId) => getServerEntry(animeId) ?? [])
      .filter(({ deleted }) => !deleted)
      .map(omitInferredTimes),
    checkedEdits: ANIME_IDS.flatMap((animeId) => model.checkEntry(animeId, getServerEntry(animeId))),
    purgedCount: server.verifySession(signIn).purgedCount,
  };
}
