import ICAL from 'ical.js';

import type { CalendarEvent } from '@/services/calendar';
import type { OutputFile } from '@/services/files';
import { MINUTE_MS } from '@mitacho/core/duration';

function createComponent(
  name: string,
  properties: Record<string, string | number | ICAL.Time | ICAL.Duration>,
  children: ICAL.Component[] = [],
): ICAL.Component {
  const component = new ICAL.Component(name);
  for (const [propertyName, value] of Object.entries(properties)) {
    // RFC 5545 forbids control characters in text, and ical.js does not escape a carriage return.
    component.addPropertyWithValue(
      propertyName,
      typeof value === 'string' ? value.replace(/\p{Cc}+/gu, ' ') : value,
    );
  }
  children.forEach((child) => component.addSubcomponent(child));
  return component;
}

/** Times are in UTC, so the calendar app shows them in its own time zone. */
function createUtcTime(epochMs: number): ICAL.Time {
  return ICAL.Time.fromJSDate(new Date(epochMs), true);
}

export function createCalendarFile(events: CalendarEvent[], nowMs: number): OutputFile {
  const eventComponents = events.map(({ uid, summary, location, startMs, endMs, alarmLeadMinutes }) =>
    createComponent(
      'vevent',
      {
        uid,
        // A calendar replaces an imported event only with a higher sequence number.
        sequence: Math.floor(nowMs / MINUTE_MS),
        dtstamp: createUtcTime(nowMs),
        dtstart: createUtcTime(startMs),
        dtend: createUtcTime(endMs),
        summary,
        location,
      },
      [
        createComponent('valarm', {
          action: 'DISPLAY',
          description: summary,
          trigger: ICAL.Duration.fromSeconds(-60 * alarmLeadMinutes),
        }),
      ],
    ),
  );
  const calendar = createComponent(
    'vcalendar',
    { version: '2.0', prodid: '-//Mitacho//Schedule//EN' },
    eventComponents,
  );
  return { name: 'mitacho-schedule.ics', mimeType: 'text/calendar', contents: `${calendar.toString()}\r\n` };
}
