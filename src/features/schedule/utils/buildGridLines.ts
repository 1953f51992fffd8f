import { unzip } from 'es-toolkit/array/unzip';

import type { EpisodeRow } from '@mitacho/core/schedule/buildScheduleWeek';

/** One cell for each weekday. */
export type GridLine = (EpisodeRow | undefined)[];

/** Transposes the week, so that one virtualized list can render its seven columns. */
export function buildGridLines(rowsByWeekday: EpisodeRow[][]): GridLine[] {
  return unzip(rowsByWeekday);
}
