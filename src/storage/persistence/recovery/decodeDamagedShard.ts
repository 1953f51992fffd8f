import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';

import { createTombstone } from '@mitacho/core/library/fieldGroups';
import { type LibraryEntry, libraryEntrySchema } from '@mitacho/core/library/libraryEntry';

import { decodeShard, type Table } from '../../commits/shardCodec';

/** It cannot match inside a string, where quotes are escaped. */
const COLUMN_START = /(?="\w+":\{"values":\[)/;

const columnsSchema = z.record(
  z.string(),
  z.object({ values: z.array(z.unknown()), indexes: z.array(z.int()).optional() }),
);

/** Returns the rows of `text` that are valid entries. `text` can be any stored value, or a damaged one. */
export function decodeValidEntries(
  text: string | null,
  getDefaults?: (animeId: number) => Partial<LibraryEntry>,
): LibraryEntry[] {
  const rows: Table = {};
  attempt(() => decodeShard(text ?? '', rows));
  return Object.entries(rows).flatMap(([id, row]) => {
    const entry = getDefaults ? { ...getDefaults(Number(id)), ...(row as object) } : row;
    return libraryEntrySchema.safeParse(entry).data?.animeId === Number(id) ? [entry as LibraryEntry] : [];
  });
}

function parseColumn(text: string) {
  const json = text.endsWith(',') ? text.slice(0, -1) : text.slice(0, text.lastIndexOf(']') + 1) + '}';
  return Object.entries(attempt(() => columnsSchema.parse(JSON.parse(`{${json}}`)))[1] ?? {});
}

/**
 * Returns the entries of a shard that is no longer JSON, without the fields of its damaged columns. A lost
 * time becomes the oldest one, so any other copy of the title wins a merge. The ids and statuses are required.
 */
export function decodeIntactColumns(text: string): LibraryEntry[] {
  const columns = text.split(COLUMN_START).slice(1).flatMap(parseColumn);
  const ids = columns.find(([name]) => name === 'animeId')?.[1].values ?? [];
  const alignedColumns = columns.filter(([, { values, indexes }]) =>
    indexes ? indexes.length === ids.length : [1, ids.length].includes(values.length),
  );
  return decodeValidEntries(
    JSON.stringify({ ids, columns: Object.fromEntries(alignedColumns) }),
    (animeId) => ({
      ...createTombstone(animeId),
      deleted: false,
      status: undefined,
    }),
  );
}
