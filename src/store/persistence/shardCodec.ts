import { z } from 'zod/v3';

/** A record by `animeId`, or an array. */
export type Table = Record<number, unknown>;

type Row = Record<string, unknown>;

/** Dictionary encoding: the distinct `values`, and for each row the index of its value. */
interface Column {
  values: unknown[];
  indexes: number[];
}

interface EncodedShard {
  ids: number[];
  columns: Record<string, Column>;
}

const ABSENT_INDEX = -1;
/** The only column of a table whose rows are not objects. */
const SCALAR_COLUMN = '';

function encodeColumn(cells: unknown[]): Column {
  const values: unknown[] = [];
  const indexByJson = new Map<string, number>();
  const indexes = cells.map((cell) => {
    if (cell === undefined) return ABSENT_INDEX;
    const json = JSON.stringify(cell);
    const index = indexByJson.get(json) ?? values.push(cell) - 1;
    indexByJson.set(json, index);
    return index;
  });
  return { values, indexes };
}

export function encodeShard(table: Table, ids: number[]): string {
  const rows = ids.map((id) =>
    typeof table[id] === 'object' && table[id] ? (table[id] as Row) : { [SCALAR_COLUMN]: table[id] },
  );
  const columns: EncodedShard['columns'] = {};
  for (const row of rows) {
    for (const name in row) columns[name] ??= encodeColumn(rows.map((otherRow: Row) => otherRow[name]));
  }
  return JSON.stringify({ ids, columns } satisfies EncodedShard);
}

function getColumnSchemas(shard: EncodedShard, rowSchema: z.ZodTypeAny | undefined): z.ZodRawShape {
  if (!rowSchema) return Object.fromEntries(Object.keys(shard.columns).map((name) => [name, z.unknown()]));
  return rowSchema instanceof z.ZodObject
    ? (rowSchema.shape as z.ZodRawShape)
    : { [SCALAR_COLUMN]: rowSchema };
}

/**
 * Adds the rows of `text` to `table`, and throws if they do not match `rowSchema`. Each distinct value is
 * validated once and shared by its rows, which is what keeps launch time and heap size low.
 */
export function decodeShard(text: string, table: Table, rowSchema?: z.ZodTypeAny): void {
  const shard = JSON.parse(text) as EncodedShard;
  const rows = shard.ids.map((): Row => ({}));

  for (const [name, schema] of Object.entries(getColumnSchemas(shard, rowSchema))) {
    const column = shard.columns[name];
    const isOptional = schema.isOptional();
    if (!column && isOptional) continue;
    if (column?.indexes.length !== rows.length) throw new Error(`Column name=${name} is incomplete`);
    const values: unknown[] = schema.array().parse(column.values);
    rows.forEach((row, rowIndex) => {
      const index = column.indexes[rowIndex] as number;
      const value = values[index];
      if (value !== undefined) row[name] = value;
      else if (!isOptional || index !== ABSENT_INDEX)
        throw new Error(`Column name=${name} has no index=${index}`);
    });
  }

  // Immer skips frozen rows when it freezes the table on the first edit.
  shard.ids.forEach((id, rowIndex) => {
    if (!Number.isInteger(id) || id < 0) throw new Error(`Row id=${id} is not a non-negative integer`);
    const row = rows[rowIndex] as Row;
    table[id] = SCALAR_COLUMN in row ? row[SCALAR_COLUMN] : Object.freeze(row);
  });
}
