import type { LibraryEntry } from '../library/libraryEntry';

export interface MalStatus {
  name: string;
  /** The numeric form and other writers' names. */
  aliases: string[];
  fields: Pick<LibraryEntry, 'status' | 'inactiveReason'>;
  /** On a title being watched, a finish date marks a rewatch. On a dropped one, it is not a completion. */
  hasFinishDate: boolean;
}

const MAL_STATUSES = {
  watching: { name: 'Watching', aliases: ['1'], fields: { status: 'watching' }, hasFinishDate: true },
  completed: {
    name: 'Completed',
    aliases: ['2', 'Rewatching'],
    fields: { status: 'completed' },
    hasFinishDate: true,
  },
  'on-hold': {
    name: 'On-Hold',
    aliases: ['3'],
    fields: { status: 'watching', inactiveReason: 'on-hold' },
    hasFinishDate: false,
  },
  dropped: {
    name: 'Dropped',
    aliases: ['4'],
    fields: { status: 'watching', inactiveReason: 'dropped' },
    hasFinishDate: false,
  },
  want: { name: 'Plan to Watch', aliases: ['6'], fields: { status: 'want' }, hasFinishDate: false },
} satisfies Record<string, MalStatus>;

function normalizeStatusName(name: string): string {
  return name.toLowerCase().replace(/[\s_-]/g, '');
}

const MAL_STATUS_BY_NAME = new Map(
  Object.values<MalStatus>(MAL_STATUSES).flatMap((status) =>
    [status.name, ...status.aliases].map((name) => [normalizeStatusName(name), status] as const),
  ),
);

export function parseMalStatus(text: string): MalStatus | undefined {
  return MAL_STATUS_BY_NAME.get(normalizeStatusName(text));
}

/** The format has no favourite status, so a favourite is Completed. */
export function getMalStatus({ status, inactiveReason }: LibraryEntry): MalStatus {
  return MAL_STATUSES[status === 'favourite' ? 'completed' : (inactiveReason ?? status)];
}
