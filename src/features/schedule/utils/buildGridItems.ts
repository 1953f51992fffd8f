import { LATE_NIGHT_START_MINUTES } from '@mitacho/core/schedule/broadcastTime';
import type { EpisodeRow } from '@mitacho/core/schedule/buildScheduleWeek';

import { EVENING_START_MINUTES } from './createScheduleFormatters';

const DAY_PARTS = ['daytime', 'evening', 'lateNight'] as const;

type DayPart = (typeof DAY_PARTS)[number];
export type GridItem = { key: string } & (
  { type: DayPart } | { type: 'cells'; rowsByWeekday: (EpisodeRow | undefined)[] }
);

function getDayPart(startMinutes: number): DayPart {
  if (startMinutes >= LATE_NIGHT_START_MINUTES) return 'lateNight';
  return startMinutes >= EVENING_START_MINUTES ? 'evening' : 'daytime';
}

/** Returns the lines of the week grid. Each part of the day starts on the same line in all seven columns. */
export function buildGridItems(rowsByWeekday: EpisodeRow[][]): GridItem[] {
  return DAY_PARTS.flatMap((dayPart): GridItem[] => {
    const columns = rowsByWeekday.map((rows) =>
      rows.filter(({ airing }) => getDayPart(airing.startMinutes) === dayPart),
    );
    const lines = Array.from(
      { length: Math.max(...columns.map(({ length }) => length)) },
      (_, index): GridItem => ({
        key: `${dayPart}-${index}`,
        type: 'cells',
        rowsByWeekday: columns.map((rows) => rows[index]),
      }),
    );
    return lines.length > 0 ? [{ key: dayPart, type: dayPart }, ...lines] : [];
  });
}
