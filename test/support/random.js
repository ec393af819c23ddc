import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Returns a pseudo-random source whose values depend only on `seed`. */
export function createRandom(seed) {
  const generator = xoroshiro128plus(seed);
  const pickInteger = (minimum, maximum) => uniformInt(generator, minimum, maximum);
  return {
    pickInteger,
    pickItem: (items) => items[pickInteger(0, items.length - 1)],
    pickBoolean: (truePercent) => pickInteger(1, 100) <= truePercent,
    createId: () => Array.from({ length: 6 }, () => pickInteger(0x100000, 0xffffff).toString(16)).join(''),
  };
}
