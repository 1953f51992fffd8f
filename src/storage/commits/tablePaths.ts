import type { Table } from './shardCodec';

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
