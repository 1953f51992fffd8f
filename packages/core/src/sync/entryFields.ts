import { normalizeEntry } from '../library/fieldGroups';
import type { LibraryEntry } from '../library/libraryEntry';

/** The fields that a cloud document holds unencrypted. Mirrors `isValidEntry` in firestore.rules. */
export const PLAIN_FIELD_NAMES: readonly string[] = [
  'id',
  'animeId',
  'status',
  'watchedEpisodes',
  'addedAt',
  'statusChangedAt',
  'completedAt',
  'updatedAt',
  'deleted',
  'userScore',
  'inactiveReason',
  'completedAtPrecision',
] satisfies (keyof LibraryEntry)[];

const MIN_PADDED_SIZE_BYTES = 256;
const MAX_PADDING_STEP_BYTES = 65_536;

/** Divides `entry` into what the server can read and what is encrypted, which includes any unknown field. */
export function splitEntry(entry: LibraryEntry) {
  const plainFields: Record<string, unknown> = {};
  const privateFields: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(entry.deleted ? normalizeEntry(entry) : entry)) {
    // A normalized tombstone has a score only if another phone set it after the removal.
    const isPlain = PLAIN_FIELD_NAMES.includes(name) && !(entry.deleted && name === 'userScore');
    if (value !== undefined) (isPlain ? plainFields : privateFields)[name] = value;
  }
  return { plainFields, privateFields };
}

/** The size class of `byteCount`: a power of two from 256 bytes to 64 KiB, then a multiple of 64 KiB. */
export function getPaddedSize(byteCount: number): number {
  let size = MIN_PADDED_SIZE_BYTES;
  while (size < byteCount) size += Math.min(size, MAX_PADDING_STEP_BYTES);
  return size;
}
