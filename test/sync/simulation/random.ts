import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** The same `seed` yields the same sequence. */
export function createRandom(seed: string) {
  let drawCount = 0;

  function drawInteger(exclusiveMax: number) {
    drawCount += 1;
    return createHash('sha1').update(`${seed}:${drawCount}`).digest().readUInt32BE() % exclusiveMax;
  }

  return {
    drawInteger,
    drawBoolean: () => drawInteger(2) === 0,
    drawItem: <Item>(items: readonly Item[]) => items[drawInteger(items.length)],
  };
}
