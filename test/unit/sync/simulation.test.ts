import { range } from 'es-toolkit';

import { importEntries, undoImport } from '@/store/backup/importEntries';
import { undoLastEdit } from '../../fakes/undoLastEdit';
import { isPending } from '@/sync/engine/reconcileEntries';
import { joinWithCode, pauseSync, resumeSync } from '@/sync/engine/syncAccount';
import { SyncError } from '@/sync/SyncClient';
import { DAY_MS } from '@mitacho/core/duration';
import { LIBRARY_STATUSES, type LibraryEntry } from '@mitacho/core/library/libraryEntry';

import {
  advanceTime,
  type FakePhone,
  installFakeClock,
  START_TIME_MS,
  startLinkedPhones,
  startPhone,
} from './syncHelpers';
import { createRandom } from '../../../dev/fake-providers/createRandom';

const RUN_COUNT = 500;
const RUNS_PER_TEST = 50;
const STEP_COUNT = 60;
const ANIME_IDS = range(1, 6);
const MAX_LATENCY_MS = 200;

const getStoredEntries = (phone: FakePhone) => phone.getState().library.entries;

/** Runs the app's store, persistence and sync engine on three phones. Only the server is a fake. */
async function runSimulation(seed: number) {
  jest.setSystemTime(START_TIME_MS);
  const { getNumber, pickItem } = createRandom(`sync-${seed}`);
  const { server, phoneA, phoneB } = await startLinkedPhones();
  const phoneC = await startPhone(server);
  await phoneC.dispatch(joinWithCode(await phoneA.getCode()));
  await advanceTime();
  const phones = [phoneA, phoneB, phoneC];
  const backups: LibraryEntry[][] = [[]];
  const purgedAnimeIds = new Set<number>();
  const reinsertedEntries: LibraryEntry[] = [];
  /** Every version that a viewer created and that can still be the merge result. */
  let versions: LibraryEntry[] = [];

  function delayMessage() {
    return new Promise((resolve) => setTimeout(resolve, getNumber(0, MAX_LATENCY_MS)));
  }
  for (const { sync } of phones) {
    sync.hooks.beforeRequest = sync.hooks.beforeResponse = () =>
      getNumber(0, 1) < 0.03 ? Promise.reject(new SyncError('unreachable')) : delayMessage();
  }

  /** The phones' clock offsets are -1, 0 and +1 day. */
  function editOnPhone(phone: FakePhone, edit: () => unknown) {
    const previousEntries = getStoredEntries(phone);
    const nowMs = Date.now();
    jest.setSystemTime(nowMs + (phones.indexOf(phone) - 1) * DAY_MS);
    edit();
    jest.setSystemTime(nowMs);
    versions.push(
      ...Object.values(getStoredEntries(phone)).filter((entry) => entry !== previousEntries[entry.animeId]),
    );
  }

  async function purgeAfterDays() {
    await advanceTime(5 * MAX_LATENCY_MS);
    jest.setSystemTime(Date.now() + Math.floor(getNumber(1, 35)) * DAY_MS);
    for (const { animeId } of server.purgeTombstones()) {
      purgedAnimeIds.add(animeId);
      // The server has purged the title, so only pending versions remain merge candidates.
      const unsentVersions = phones
        .filter((phone) => isPending(phone.getState(), animeId))
        .flatMap((phone) => getStoredEntries(phone)[animeId] ?? []);
      versions = [...versions.filter((version) => version.animeId !== animeId), ...unsentVersions];
    }
  }

  const edits: ((phone: FakePhone) => unknown)[] = [
    (phone) => phone.setStatus(pickItem(ANIME_IDS), pickItem(LIBRARY_STATUSES)),
    (phone) => phone.editEntry(pickItem(ANIME_IDS), { type: 'progress', watchedEpisodes: getNumber(1, 25) }),
    (phone) => phone.editEntry(pickItem(ANIME_IDS), { type: 'score', userScore: pickItem([null, 3, 10]) }),
    (phone) => phone.editEntry(pickItem(ANIME_IDS), { type: 'remove' }),
    (phone) => phone.dispatch(pickItem([undoLastEdit, undoImport])()),
    (phone) =>
      phone.dispatch(
        importEntries({ format: 'json', entries: pickItem(backups) }, pickItem(['merge', 'replace'])),
      ),
  ];
  const events: ((phone: FakePhone) => unknown)[] = [
    (phone) => backups.push(phone.getEntries()),
    (phone) => phone.setOnline(false),
    (phone) => phone.setOnline(true),
    (phone) => (getNumber(0, 1) < 0.3 ? phone.dispatch(pauseSync()) : phone.dispatch(resumeSync())),
    (phone) => phone.restartApp(),
    purgeAfterDays,
  ];

  /** Records a title that `operation` reinserts with a version older than its tombstone. */
  async function watchTombstones(operation: () => unknown) {
    const previousEntries = phones.map(getStoredEntries);
    await operation();
    phones.forEach((phone, index) => {
      const isReinserted = ({ animeId, updatedAt }: LibraryEntry) => {
        const previousEntry = previousEntries[index]?.[animeId];
        return previousEntry?.deleted && updatedAt < previousEntry.updatedAt && !purgedAnimeIds.has(animeId);
      };
      reinsertedEntries.push(...phone.getEntries().filter(isReinserted));
    });
  }

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const phone = pickItem(phones);
    if (getNumber(0, 1) < 0.6) editOnPhone(phone, () => pickItem(edits)(phone));
    else await watchTombstones(() => pickItem(events)(phone));
    await watchTombstones(() => advanceTime(pickItem([0, 0, 100, 400])));
  }

  for (const phone of phones) {
    phone.sync.hooks.beforeRequest = phone.sync.hooks.beforeResponse = undefined;
    phone.setOnline(true);
    if (phone.getStatus().type !== 'synced') phone.dispatch(resumeSync());
  }
  await watchTombstones(() => advanceTime(1_500));
  phones.forEach((phone) => phone.stopApp());
  return {
    phones,
    versions,
    reinsertedEntries,
    purgedAnimeIds,
    serverEntries: server.getEntries(phoneA.getUid()),
  };
}

installFakeClock();

it.each(range(0, RUN_COUNT, RUNS_PER_TEST))(
  `three phones converge in ${RUNS_PER_TEST} runs from seed %i`,
  async (firstSeed) => {
    let purgedCount = 0;
    for (const seed of range(firstSeed, firstSeed + RUNS_PER_TEST)) {
      const { phones, versions, reinsertedEntries, purgedAnimeIds, serverEntries } =
        await runSimulation(seed);
      purgedCount += purgedAnimeIds.size;
      const sortedEntries = serverEntries.sort((left, right) => left.animeId - right.animeId);
      const newestVersions = ANIME_IDS.flatMap((animeId) => {
        const timestamps = versions
          .filter((version) => version.animeId === animeId)
          .map(({ updatedAt }) => updatedAt);
        return timestamps.length > 0 ? [{ animeId, updatedAt: timestamps.sort().at(-1) }] : [];
      });

      expect({ seed, entries: sortedEntries, reinsertedEntries }).toMatchObject({
        seed,
        entries: newestVersions,
        reinsertedEntries: [],
      });
      expect({ seed, versions }).toEqual({
        seed,
        versions: expect.arrayContaining(sortedEntries) as unknown,
      });
      for (const phone of phones) {
        expect({ seed, status: phone.getStatus().type, entries: phone.getEntries() }).toEqual({
          seed,
          status: 'synced',
          entries: sortedEntries.filter(({ deleted }) => !deleted),
        });
      }
    }
    expect(purgedCount).toBeGreaterThan(10);
  },
);
