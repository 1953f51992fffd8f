// Hermes implements these methods of the compiler's ES2023.Array library, but not its `toSorted`.
interface Array<T> {
  findLast(predicate: (value: T, index: number) => unknown): T | undefined;
  findLastIndex(predicate: (value: T, index: number) => unknown): number;
  toReversed(): T[];
}
