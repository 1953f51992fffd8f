import { buf as computeCrc32 } from 'crc-32';

import { setOwnProperty } from '@mitacho/core/ownProperties';

/** A record by `animeId`, or an array. */
export type Table = Record<number, unknown>;

type Row = Record<string, unknown>;

/** Dictionary encoding: the distinct `values`, and for each row the index of its value. */
interface Column {
  values: unknown[];
  /** Omitted when all rows have the same value, or each row has its own. */
  indexes?: number[];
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
  const indexByPrimitive = new Map<unknown, number>();
  const indexByJson = new Map<unknown, number>();
  const indexes = cells.map((cell) => {
    if (cell === undefined) return ABSENT_INDEX;
    const isObject = typeof cell === 'object' && cell !== null;
    const indexByKey = isObject ? indexByJson : indexByPrimitive;
    const key = isObject ? JSON.stringify(cell) : cell;
    const index = indexByKey.get(key) ?? values.push(cell) - 1;
    indexByKey.set(key, index);
    return index;
  });
  const isImplied = values.length === cells.length || indexes.every((index) => index === 0);
  return isImplied ? { values } : { values, indexes };
}

export function encodeShard(table: Table, ids: number[]): string {
  const rows = ids.map((id): Row =>
    typeof table[id] === 'object' && table[id] ? (table[id] as Row) : { [SCALAR_COLUMN]: table[id] },
  );
  // A field of a later release can have any name, such as `constructor` or `__proto__`.
  const columns = Object.create(null) as EncodedShard['columns'];
  const readCells = (name: string) =>
    name in Object.prototype
      ? rows.map((row) => (Object.hasOwn(row, name) ? row[name] : undefined))
      : rows.map((row) => row[name]);
  for (const row of rows) {
    for (const name in row) columns[name] ??= encodeColumn(readCells(name));
  }
  return JSON.stringify({ ids, columns } satisfies EncodedShard);
}

/** Adds the rows of `text` to `table`. Rows share their equal values, which keeps the heap small. */
export function decodeShard(text: string, table: Table): void {
  const { ids, columns } = JSON.parse(text) as EncodedShard;
  const rows = ids.map((): Row => ({}));

  for (const [name, { values, indexes }] of Object.entries(columns)) {
    const impliedStep = values.length > 1 ? 1 : 0;
    if (name === '__proto__') {
      // Once the property exists, the assignment below no longer reaches the prototype's setter.
      rows.forEach(
        (row, rowIndex) => indexes?.[rowIndex] !== ABSENT_INDEX && setOwnProperty(row, name, null),
      );
    }
    rows.forEach((row, rowIndex) => {
      const index = indexes?.[rowIndex] ?? rowIndex * impliedStep;
      if (index !== ABSENT_INDEX) row[name] = values[index];
    });
  }

  // Immer skips frozen rows when it freezes the table on the first edit.
  const isScalar = SCALAR_COLUMN in columns && Object.keys(columns).length === 1;
  ids.forEach((id, rowIndex) => {
    table[id] = isScalar ? rows[rowIndex]?.[SCALAR_COLUMN] : Object.freeze(rows[rowIndex]);
  });
}

export function computeChecksum(text: string): number {
  return computeCrc32(new TextEncoder().encode(text));
}

type State = Record<string, unknown>;

/** `path` is a dot-separated list of property names. */
export function getTable(state: object, path: string): Table {
  return path.split('.').reduce((parent, name) => parent[name] as State, state as State);
}

function clearTable(state: object, path: string): State {
  const [name = '', ...innerNames] = path.split('.');
  const child = getTable(state, name);
  const emptyTable = Array.isArray(child) ? [] : {};
  return { ...state, [name]: innerNames.length > 0 ? clearTable(child, innerNames.join('.')) : emptyTable };
}

/** Returns a copy of `state` in which the table at each of `paths` is new and empty. */
export function clearTables(state: object, paths: string[]): State {
  return paths.reduce<State>(clearTable, { ...state });
}
