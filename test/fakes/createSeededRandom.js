import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {mersenne} from 'pure-rand/generator/mersenne';

/** The `random` service, repeatable for a given integer `seed`. */
export const createSeededRandom = seed => {
  const generator = mersenne(seed);
  return {
    getFloat: () => uniformFloat64(generator),
    getBytes: byteCount =>
      Uint8Array.from({length: byteCount}, () => generator.next()),
  };
};
