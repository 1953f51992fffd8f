import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

export interface CalendarEvent {
  /** The same in every export, even after the slot has moved, so that a second import adds no duplicate. */
  uid: string;
  summary: string;
  location: string;
  startMs: number;
  endMs: number;
  alarmLeadMinutes: number;
}

export interface CalendarService {
  /** Opens the system's form for a new event, filled with `event`. Resolves when it closes. */
  openEventDialog: (event: CalendarEvent) => Promise<void>;
}

/** Earlier versions show the dialog only to an app that may read every calendar. */
const MIN_IOS_VERSION = 17;

// The current API's `addEventWithForm` starts from a calendar object, and reading one needs a permission.
async function openEventDialog({ summary, location, startMs, endMs, alarmLeadMinutes }: CalendarEvent) {
  await createEventInCalendarAsync({
    title: summary,
    location,
    startDate: new Date(startMs),
    endDate: new Date(endMs),
    // Android's intent has no alarm field, so the calendar's default applies there.
    alarms: [{ relativeOffset: -alarmLeadMinutes }],
  });
}

/** Returns null where the dialog would need a calendar permission. */
export function createCalendarService(): CalendarService | null {
  return Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < MIN_IOS_VERSION
    ? null
    : { openEventDialog };
}
