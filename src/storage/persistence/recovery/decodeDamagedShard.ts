import { uniq } from 'es-toolkit/array/uniq';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';

import {
  assembleEntry,
  createTombstone,
  hasGroupContent,
  OLDEST_EDIT_TIME,
  readGroup,
} from '@mitacho/core/library/fieldGroups';
import { type LibraryEntry, libraryEntrySchema } from '@mitacho/core/library/libraryEntry';

import { decodeShard } from '../../commits/shardCodec';

/** It cannot match inside a string, where quotes are escaped. */
const COLUMN_START = /(?="\w+":\{"values":\[)/;
/** The comma before the next column, or what remains of the two braces that close the shard. */
const COLUMN_END = /\]\}(?:,|\}{0,2})$/;

/** Strict, because a column that has lost its `indexes` would give its one value to every row. */
const columnSchema = z.strictObject({ values: z.array(z.unknown()), indexes: z.array(z.int()).optional() });
const shardSchema = z.object({ ids: z.array(z.unknown()), columns: z.record(z.string(), columnSchema) });

/** After a lost run of text, the later values or indexes would belong to other rows. */
function isAligned({ values, indexes }: z.infer<typeof columnSchema>, rowCount: number): boolean {
  if (!indexes) return [1, rowCount].includes(values.length);
  // The encoder lists the values in the order of their first use.
  const usedIndexes = uniq(indexes.filter((index) => index >= 0));
  return indexes.length === rowCount && isEqual(usedIndexes, [...values.keys()]);
}

function decodeRows(text: string) {
  const [, shard] = attempt(() => shardSchema.parse(JSON.parse(text)));
  const rows: Record<number, Partial<LibraryEntry>> = {};
  if (shard && Object.values(shard.columns).every((column) => isAligned(column, shard.ids.length)))
    attempt(() => decodeShard(text, rows));
  return Object.entries(rows).map(([id, row]) => ({ animeId: Number(id), row }));
}

function isValidEntry(row: unknown, animeId: number): row is LibraryEntry {
  return libraryEntrySchema.safeParse(row).data?.animeId === animeId;
}

/** Returns the rows of `text` that are valid entries. `text` can be any stored value, or a damaged one. */
export function decodeValidEntries(text: string | null): LibraryEntry[] {
  return decodeRows(text ?? '').flatMap(({ animeId, row }) => (isValidEntry(row, animeId) ? [row] : []));
}

function parseColumn(text: string) {
  const json = `{${text.replace(COLUMN_END, ']}')}}`;
  return Object.entries(attempt(() => shardSchema.shape.columns.parse(JSON.parse(json)))[1] ?? {});
}

/** A tombstone has only its removal time. An imported title without dates has no edit time, or has its name. */
function hasTombstoneValues({ status, addedAt, updatedAt, fallbackTitle }: Partial<LibraryEntry>): boolean {
  const hasEditTime = updatedAt !== undefined && updatedAt !== OLDEST_EDIT_TIME;
  return status === 'want' && addedAt === OLDEST_EDIT_TIME && hasEditTime && !fallbackTitle;
}

/** A group that may have lost its content takes the oldest edit time, so that any other copy wins a merge. */
function completeRow(animeId: number, row: Partial<LibraryEntry>): LibraryEntry[] {
  const defaults = { ...createTombstone(animeId), deleted: hasTombstoneValues(row), status: undefined };
  const entry: unknown = { ...defaults, ...row };
  if (!isValidEntry(entry, animeId)) return [];
  if (entry.deleted) return [entry];
  entry.watchedEpisodes = row.watchedEpisodes ?? entry.watchLog?.at(-1)?.[2] ?? 0;
  const hasProgress = row.watchedEpisodes !== undefined && row.completedAt !== undefined;
  return [
    assembleEntry(entry, (group) => {
      const version = readGroup(entry, group);
      const isIntact = group === 'viewing' ? hasProgress : hasGroupContent(entry, group);
      return isIntact
        ? version
        : { ...version, editTime: OLDEST_EDIT_TIME, originalEditTime: OLDEST_EDIT_TIME };
    }),
  ];
}

/** Returns the entries of a damaged shard, without the fields of its damaged columns. Ids and statuses are required. */
export function decodeIntactColumns(text: string): LibraryEntry[] {
  const columns = text.split(COLUMN_START).slice(1).flatMap(parseColumn);
  const ids = columns.find(([name]) => name === 'animeId')?.[1].values ?? [];
  const alignedColumns = columns.filter(([, column]) => isAligned(column, ids.length));
  const rows = decodeRows(JSON.stringify({ ids, columns: Object.fromEntries(alignedColumns) }));
  return rows.flatMap(({ animeId, row }) => completeRow(animeId, row));
}
