const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a uniformly distributed number in (0, 1). */
export type RandomGenerator = () => number;

/** Creates a deterministic Lehmer generator. `seed` is a positive integer. */
export function createRandomGenerator(seed: number): RandomGenerator {
  let state = seed % MODULUS;
  function generateRandom(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  // The first outputs of small seeds are correlated.
  generateRandom();
  generateRandom();
  return generateRandom;
}

/** Returns a normally distributed number with mean 0, by the Box–Muller transform. */
export function sampleNormal(generateRandom: RandomGenerator, standardDeviation: number): number {
  const radius = Math.sqrt(-2 * Math.log(generateRandom()));
  return standardDeviation * radius * Math.cos(2 * Math.PI * generateRandom());
}
