import { setTimeout as sleep } from 'node:timers/promises';

import {
  createRandom,
  type Random,
} from '../../server/bench/prediction/random.ts';

export type { Random };
export { createRandom };

/** Gives a concurrent task its own sequence, which the timing of other tasks cannot change. */
export function forkRandom(random: Random): Random {
  return createRandom(Math.floor(random.drawUniform(0, 2 ** 31)));
}

export function drawItem<Item>(random: Random, items: readonly Item[]): Item {
  const item = items[Math.floor(random.drawUniform(0, items.length))];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}

export function shuffleItems<Item>(
  random: Random,
  items: readonly Item[],
): Item[] {
  return items
    .map(item => ({ item, sortKey: random.drawUniform(0, 1) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

export function sleepBetween(
  random: Random,
  minMs: number,
  maxMs: number,
): Promise<void> {
  return sleep(random.drawUniform(minMs, maxMs));
}
