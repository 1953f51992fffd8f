import ICAL from 'ical.js';

import { createCalendarFile } from '@/features/schedule/utils/createCalendarFile';

import { parseJapanTime } from '../../../fakes/scheduleBuilders';

const EVENT = {
  uid: 'event-1',
  summary: '星の港 第5話',
  location: 'TOKYO MX',
  startMs: parseJapanTime('2027-01-10 01:30'),
  endMs: parseJapanTime('2027-01-10 02:00'),
  alarmLeadMinutes: 10,
};

const formatCalendar = (summary: string) =>
  createCalendarFile([{ ...EVENT, summary }], Date.parse('2027-01-08T00:00Z')).contents as string;

test('writes an event in UTC with an alarm', () => {
  expect(formatCalendar(EVENT.summary).split('\r\n')).toEqual([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Mitacho//Schedule//EN',
    'BEGIN:VEVENT',
    'UID:event-1',
    `SEQUENCE:${Date.parse('2027-01-08T00:00Z') / 60_000}`,
    'DTSTAMP:20270108T000000Z',
    'DTSTART:20270109T163000Z',
    'DTEND:20270109T170000Z',
    'SUMMARY:星の港 第5話',
    'LOCATION:TOKYO MX',
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    'DESCRIPTION:星の港 第5話',
    'TRIGGER:-PT10M',
    'END:VALARM',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]);
});

test('keeps separators and line breaks of a title inside its property', () => {
  expect(formatCalendar('A;B,C\\D\rEND:VEVENT\r\nX')).toContain(
    '\r\nSUMMARY:A\\;B\\,C\\\\D END:VEVENT X\r\n',
  );
});

test('folds a long Japanese title by octets without splitting a character', () => {
  const summary = '転生したら𠮷野家の店長だった件'.repeat(6);
  const contents = formatCalendar(summary);
  // The space that starts a continuation line is not counted.
  expect(Math.max(...contents.split(/\r\n ?/).map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(
    75,
  );
  const calendar = ICAL.Component.fromString(Buffer.from(contents).toString());
  expect(calendar.getFirstSubcomponent('vevent')?.getFirstPropertyValue('summary')).toBe(summary);
});
