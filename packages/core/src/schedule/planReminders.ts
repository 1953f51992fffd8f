import type { Airing } from './airings';
import { JAPAN_UTC_OFFSET_MS } from './broadcastTime';
import { isFollowedEntry, listNewEpisodes } from './buildScheduleWeek';
import { isUnwatchedAiring, type ViewerSchedule } from './unwatchedAirings';
import { MINUTE_MS } from '../duration';

/** iOS keeps 64 pending notifications, and the notification library is tested with 50 on Android. */
export const MAX_REMINDER_COUNT = 50;
const PREMIERE_REMINDER_HOUR = 18;

export interface ReminderSettings {
  isEnabled: boolean;
  leadMinutes: number;
  /** The switch position of a title that is not in `exceptionAnimeIds`. */
  isOnByDefault: boolean;
  exceptionAnimeIds: number[];
}

export type Reminder = { animeId: number; triggerMs: number } & (
  | { type: 'episode'; airing: Airing }
  /** For a title that the schedule does not list yet, so only its date in Japan is known. */
  | { type: 'premiere'; date: string }
);

export function isTitleReminderOn(settings: ReminderSettings, animeId: number): boolean {
  return settings.isEnabled && settings.isOnByDefault !== settings.exceptionAnimeIds.includes(animeId);
}

/** Returns the last local 18:00 before `date` starts in Japan, which also precedes a late-night slot. */
function getPremiereTriggerMs(date: string): number {
  const dayStartMs = Date.parse(date) - JAPAN_UTC_OFFSET_MS;
  const trigger = new Date(dayStartMs);
  trigger.setHours(PREMIERE_REMINDER_HOUR, 0, 0, 0);
  if (trigger.getTime() >= dayStartMs) trigger.setDate(trigger.getDate() - 1);
  return trigger.getTime();
}

function listEpisodeReminders(schedule: ViewerSchedule, leadMinutes: number): Reminder[] {
  const airings = schedule.airings.filter((airing) => isUnwatchedAiring(airing, schedule));
  return listNewEpisodes(airings, schedule.filter).flatMap(({ airing }) =>
    airing.animeId === null
      ? []
      : {
          type: 'episode',
          animeId: airing.animeId,
          airing,
          triggerMs: airing.startMs - leadMinutes * MINUTE_MS,
        },
  );
}

function listPremiereReminders({ airings, entries, metadata }: ViewerSchedule, nowMs: number): Reminder[] {
  const scheduledIds = new Set(
    airings.flatMap(({ animeId, episodeNumber }) => (episodeNumber ? [animeId] : [])),
  );
  const todayDate = new Date(nowMs).toISOString().slice(0, 10);
  return Object.values(metadata).flatMap((anime) => {
    if (!anime?.airedFrom || anime.airedFrom < todayDate) return [];
    const { animeId, airedFrom: date } = anime;
    if (scheduledIds.has(animeId) || !isFollowedEntry(entries[animeId])) return [];
    return { type: 'premiere', animeId, date, triggerMs: getPremiereTriggerMs(date) };
  });
}

/** Returns every future reminder that the library can have, in time order. */
export function listPossibleReminders(
  schedule: ViewerSchedule,
  leadMinutes: number,
  nowMs: number,
): Reminder[] {
  return [...listEpisodeReminders(schedule, leadMinutes), ...listPremiereReminders(schedule, nowMs)]
    .filter(({ triggerMs }) => triggerMs > nowMs)
    .sort((left, right) => left.triggerMs - right.triggerMs);
}

/** Returns the earliest `MAX_REMINDER_COUNT` reminders that `settings` allow. */
export function planReminders(
  schedule: ViewerSchedule,
  settings: ReminderSettings,
  nowMs: number,
): Reminder[] {
  return listPossibleReminders(schedule, settings.leadMinutes, nowMs)
    .filter(({ animeId }) => isTitleReminderOn(settings, animeId))
    .slice(0, MAX_REMINDER_COUNT);
}
