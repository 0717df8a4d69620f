import { hash } from 'node:crypto';

const SEED = 'laqta';

export interface Random {
  /** From `min` up to, but not including, `max`. */
  drawNumber(min: number, max: number): number;
  /** From `min` to `max`, both included. */
  drawInteger(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
}

/** Returns a source of up to 32 draws that depend only on `key`, not on any other source's use. */
export function createRandom(key: string): Random {
  const digest = hash('sha512', `${SEED}:${key}`, 'buffer');
  let drawCount = 0;
  const drawFraction = (): number => digest.readUInt16BE(2 * drawCount++) / 2 ** 16;
  const drawNumber = (min: number, max: number): number => min + drawFraction() * (max - min);
  const drawInteger = (min: number, max: number): number => Math.floor(drawNumber(min, max + 1));
  return {
    drawNumber,
    drawInteger,
    drawBoolean: (probability) => drawFraction() < probability,
    drawItem: (items) => {
      const item = items[drawInteger(0, items.length - 1)];
      if (item === undefined) throw new RangeError(`No item to draw for key "${key}"`);
      return item;
    },
  };
}

/** Returns `items` in a pseudorandom order that depends only on their keys. */
export function shuffleItems<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, rank: createRandom(`rank:${getKey(item)}`).drawNumber(0, 1) }))
    .sort((left, right) => left.rank - right.rank)
    .map(({ item }) => item);
}

/** Returns `digitCount` (at most 14) decimal digits that depend only on `key`. */
export function createDigits(key: string, digitCount: number): string {
  const value = hash('sha512', `${SEED}:${key}`, 'buffer').readUIntBE(0, 6);
  return String(value % 10 ** digitCount).padStart(digitCount, '0');
}
