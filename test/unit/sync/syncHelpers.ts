import { setImmediate } from 'node:timers/promises';

import { joinWithCode, startSyncing } from '@/sync/engine/syncAccount';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

import { buildEntry } from '../../fakes/builders';
import { createFakeSyncServer, type FakeSyncServer } from '../../fakes/createFakeSyncServer';
import { createFakeSyncService } from '../../fakes/createFakeSyncService';
import { startSyncPhone } from '../../fakes/startSyncPhone';

const TIME_STEP_MS = 100;

export const START_TIME_MS = Date.parse('2026-06-01T00:00:00.000Z');
export const WATCHING_ENTRY = buildEntry(1, { status: 'watching', watchedEpisodes: 3 });

export function installFakeClock(): void {
  beforeEach(() => jest.useFakeTimers({ now: START_TIME_MS, doNotFake: ['nextTick', 'queueMicrotask'] }));
  afterEach(() => jest.useRealTimers());
}

/** Unlike `advanceTimersByTimeAsync`, this does not wait a real millisecond for every timer. */
export async function advanceTime(durationMs = 900): Promise<void> {
  await setImmediate();
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    jest.advanceTimersByTime(TIME_STEP_MS);
    await setImmediate();
  }
}

/** All phones share one clock, so a phone with `clockSkewMs` sees the server's clock skewed the other way. */
export async function startPhone(server: FakeSyncServer, entries: LibraryEntry[] = [], clockSkewMs = 0) {
  const sync = createFakeSyncService({
    ...server,
    unlockLibrary(...parameters) {
      const { code, status } = server.unlockLibrary(...parameters);
      return { code, status: { ...status, serverTimeMs: status.serverTimeMs - clockSkewMs } };
    },
  });
  return Object.assign(await startSyncPhone({ sync }, entries), { sync, clockSkewMs });
}

export function runWithClockSkew({ clockSkewMs }: FakePhone, operation: () => unknown): void {
  const nowMs = Date.now();
  jest.setSystemTime(nowMs + clockSkewMs);
  operation();
  jest.setSystemTime(nowMs);
}

export type FakePhone = Awaited<ReturnType<typeof startPhone>>;

export async function reconnectPhone(phone: FakePhone): Promise<void> {
  await advanceTime();
  phone.setOnline(true);
  await advanceTime();
}

/** Returns two phones that have synced `entries`. */
export async function startLinkedPhones(entries: LibraryEntry[] = []) {
  const server = createFakeSyncServer();
  const phoneA = await startPhone(server, entries);
  const phoneB = await startPhone(server);
  await phoneA.dispatch(startSyncing());
  await phoneB.dispatch(joinWithCode(await phoneA.getCode()));
  await advanceTime();
  return { server, phoneA, phoneB };
}
