import type { LibraryEntry } from '../../library/libraryEntry';

/** The first name of each status is MyAnimeList's. The others are its number and other writers' names. */
const STATUS_NAMES = {
  watching: ['Watching', '1', 'Current', 'Currently Watching'],
  completed: ['Completed', '2', 'Complete', 'Finished', 'Watched'],
  'on-hold': ['On-Hold', '3', 'Paused', 'Hold'],
  dropped: ['Dropped', '4'],
  want: ['Plan to Watch', '6', 'Planning', 'Planned', 'Want to Watch'],
  rewatching: ['Rewatching', 'Repeating'],
} as const;

export type TrackerStatus = keyof typeof STATUS_NAMES;

function normalizeStatusName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_-]/g, '');
}

const STATUS_BY_NAME = new Map(
  Object.entries(STATUS_NAMES).flatMap(([status, names]) =>
    names.map((name) => [normalizeStatusName(name), status as TrackerStatus] as const),
  ),
);

export function parseTrackerStatus(text: string): TrackerStatus | undefined {
  return STATUS_BY_NAME.get(normalizeStatusName(text));
}

/** MyAnimeList has no favourite status, so a favourite is Completed. */
export function formatMalStatus({ status, inactiveReason }: LibraryEntry): string {
  return STATUS_NAMES[status === 'favourite' ? 'completed' : (inactiveReason ?? status)][0];
}
