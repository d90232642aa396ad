import { createHash } from 'node:crypto';

/** Random choices that are the same for the same seed. */
export function seededRandom(seed) {
  let drawn = 0;
  const next = () =>
    createHash('sha256')
      .update(`${seed} ${(drawn += 1)}`)
      .digest()
      .readUInt32BE() /
    2 ** 32;
  const below = (count) => Math.floor(next() * count);
  return { below, chance: (odds) => next() < odds, pick: (list) => list[below(list.length)] };
}
