import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export type Random = {
  sampleUniform: (min: number, max: number) => number;
  /** Zero mean. */
  sampleNormal: (standardDeviation: number) => number;
};

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Adjacent seeds give correlated first outputs without a jump.
  generator.jump();
  return {
    sampleUniform: (min, max) => min + (max - min) * uniformFloat64(generator),
    // Box-Muller transform.
    sampleNormal: (standardDeviation) =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(1 - uniformFloat64(generator))) *
      Math.cos(2 * Math.PI * uniformFloat64(generator)),
  };
}
