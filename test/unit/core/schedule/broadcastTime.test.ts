import fc from 'fast-check';

import { MINUTE_MS } from '@mitacho/core/duration';
import {
  addWeeks,
  formatBroadcastTime,
  getBroadcastDate,
  getBroadcastTime,
  getStartMs,
  getWeekStartMs,
} from '@mitacho/core/schedule/broadcastTime';

import { parseJapanTime } from '../../../fakes/scheduleBuilders';

test.each([
  ['Saturday evening', '2027-01-09 23:00', '2027-01-04', 5, '23:00'],
  ['00:30 on Sunday', '2027-01-10 00:30', '2027-01-04', 5, '24:30'],
  ['01:30 on Sunday', '2027-01-10 01:30', '2027-01-04', 5, '25:30'],
  ['04:59', '2027-01-10 04:59:59', '2027-01-04', 5, '28:59'],
  ['05:00', '2027-01-10 05:00', '2027-01-04', 6, '05:00'],
  ['the end of Sunday night', '2027-01-11 04:59', '2027-01-04', 6, '28:59'],
  ['the start of Monday', '2027-01-11 05:00', '2027-01-11', 0, '05:00'],
  ["the night of New Year's Eve", '2027-01-01 00:30', '2026-12-28', 3, '24:30'],
  ['a Sunday night that ends in a new year', '2029-01-01 04:59', '2028-12-25', 6, '28:59'],
  ['the night of a leap day', '2028-03-01 02:00', '2028-02-28', 1, '26:00'],
])('getBroadcastTime converts %s', (_name, japanTime, weekStart, weekday, expectedTime) => {
  const time = getBroadcastTime(parseJapanTime(japanTime));
  expect(time).toMatchObject({ weekStart, weekday });
  expect(formatBroadcastTime(time.startMinutes)).toBe(expectedTime);
});

test('getStartMs inverts getBroadcastTime, and startMinutes stays within 05:00 and 28:59', () => {
  fc.assert(
    fc.property(fc.integer({ min: 20_000_000, max: 60_000_000 }), (epochMinutes) => {
      const time = getBroadcastTime(epochMinutes * MINUTE_MS);
      expect(getStartMs(time)).toBe(epochMinutes * MINUTE_MS);
      expect(time.startMinutes).toBeGreaterThanOrEqual(300);
      expect(time.startMinutes).toBeLessThanOrEqual(1739);
    }),
  );
});

test('week arithmetic crosses the new year', () => {
  expect(addWeeks('2026-12-28', 1)).toBe('2027-01-04');
  expect(getBroadcastDate({ weekStart: '2026-12-28', weekday: 4 })).toBe('2027-01-01');
  expect(getWeekStartMs('2027-01-04')).toBe(Date.parse('2027-01-03T20:00Z'));
});
