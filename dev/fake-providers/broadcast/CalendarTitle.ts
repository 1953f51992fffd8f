import { uniqBy } from 'es-toolkit';

import type { SampleData, SampleWork } from '../samples/loadSampleData';
import type { SampleShow } from '../samples/loadSampleShows';

const FIRST_UNMATCHED_CALENDAR_ID = 90_001;

export interface CalendarTitle {
  calendarId: number;
  show?: SampleShow;
  work?: SampleWork;
}

export function listCalendarTitles({ works, unmatchedShows }: SampleData): CalendarTitle[] {
  // Several seasons can share one calendar id. The season that airs has priority.
  const calendarWorks = uniqBy(
    [...works.filter(({ show }) => show), ...works],
    ({ calendarId }) => calendarId,
  );
  return [
    ...calendarWorks.map((work) => ({ calendarId: work.calendarId, show: work.show, work })),
    ...unmatchedShows.map((show, index) => ({ calendarId: FIRST_UNMATCHED_CALENDAR_ID + index, show })),
  ];
}
