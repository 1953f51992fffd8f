import { restoreEntries } from '@/store/library/restoreEntries';
import { slicesReplaced } from '@/store/rootReducer';
import { joinWithCode } from '@/sync/engine/syncAccount';
import { MINUTE_MS } from '@mitacho/core/duration';
import { formatTimestamp } from '@mitacho/core/primitives';

import {
  advanceTime,
  installFakeClock,
  reconnectPhone,
  runWithClockSkew,
  startLinkedPhones,
  startPhone,
  WATCHING_ENTRY,
} from './syncHelpers';
import { buildEntry } from '../../fakes/builders';
import { undoLastEdit } from '../../fakes/undoLastEdit';

installFakeClock();

it.each([true, false])(
  'keeps a removal after an earlier edit with a fast clock, wasMeasured=%s',
  async (wasMeasured) => {
    const { server, phoneA } = await startLinkedPhones([WATCHING_ENTRY]);
    const fastPhone = await startPhone(server, [], 5 * MINUTE_MS);
    await fastPhone.dispatch(joinWithCode(await phoneA.getCode()));
    await advanceTime();
    fastPhone.setOnline(false);
    const { library } = fastPhone.getState();
    expect(library.syncProgress.clockOffsetMs).toBe(-5 * MINUTE_MS);
    if (!wasMeasured)
      fastPhone.dispatch(
        slicesReplaced({
          library: { ...library, syncProgress: { ...library.syncProgress, clockOffsetMs: undefined } },
        }),
      );

    runWithClockSkew(fastPhone, () => fastPhone.setStatus(1, 'completed'));
    await advanceTime();
    phoneA.editEntry(1, { type: 'remove' });
    jest.setSystemTime(Date.now() + 60 * MINUTE_MS);
    await reconnectPhone(fastPhone);
    expect([phoneA.getLibrary(), fastPhone.getLibrary()]).toEqual([{}, {}]);
  },
);

it('keeps a later edit when an undo restores a version from before a fast clock was measured', async () => {
  const { server, phoneA } = await startLinkedPhones([WATCHING_ENTRY]);
  const fastPhone = await startPhone(server, [], 5 * MINUTE_MS);
  runWithClockSkew(fastPhone, () => fastPhone.setStatus(2, 'want'));
  runWithClockSkew(fastPhone, () => fastPhone.editEntry(2, { type: 'remove' }));
  await fastPhone.dispatch(joinWithCode(await phoneA.getCode()));
  await advanceTime();
  fastPhone.setOnline(false);
  phoneA.setStatus(2, 'completed');
  await advanceTime();

  runWithClockSkew(fastPhone, () => fastPhone.dispatch(undoLastEdit()));
  expect(fastPhone.getState().library.entries[2]?.deleted).toBe(false);
  await reconnectPhone(fastPhone);
  expect(phoneA.getState().library.entries[2]?.status).toBe('completed');
});

it('keeps an offline edit against an older version with a future edit time that is restored over a later one', async () => {
  const { server, phoneA, phoneB } = await startLinkedPhones([WATCHING_ENTRY]);
  const entry = buildEntry(1, { updatedAt: formatTimestamp(Date.now() + 5 * MINUTE_MS) });
  const fastPhone = await startPhone(server, [], 5 * MINUTE_MS);
  await fastPhone.dispatch(joinWithCode(await phoneA.getCode()));
  await advanceTime();
  phoneB.setOnline(false);
  phoneB.setStatus(1, 'completed');
  await advanceTime();
  phoneA.setStatus(1, 'favourite');
  await advanceTime();

  runWithClockSkew(fastPhone, () => fastPhone.dispatch(restoreEntries([{ animeId: 1, entry }])));
  await advanceTime();
  expect(phoneA.getLibrary()).toEqual({ 1: 'want' });
  await reconnectPhone(phoneB);
  expect(phoneA.getLibrary()).toEqual({ 1: 'completed' });
});
