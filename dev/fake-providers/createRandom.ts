import { createHash } from 'node:crypto';

export interface Random {
  /** Returns a number from `minimum` up to, but not including, `maximum`. */
  getNumber: (minimum: number, maximum: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** The same `seed` gives the same sequence, so generated sample data is stable between runs. */
export function createRandom(seed: string): Random {
  let callCount = 0;
  const getNumber = (minimum: number, maximum: number) => {
    const fraction = createHash('sha1').update(`${seed}:${callCount++}`).digest().readUInt32BE() / 2 ** 32;
    return minimum + fraction * (maximum - minimum);
  };
  return {
    getNumber,
    pickItem(items) {
      const item = items[Math.floor(getNumber(0, items.length))];
      if (item === undefined) throw new RangeError('items is empty');
      return item;
    },
  };
}
