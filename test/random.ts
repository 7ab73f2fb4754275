const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A seeded Lehmer generator, so that a randomised test has the same input on every run. */
export function createRandom(seed: number) {
  let state = seed;

  /** Returns a number between 0 and 1, both exclusive. */
  const drawUniform = (): number => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };

  return {
    drawUniform,

    /** `min` and `max` are inclusive. */
    drawInteger: (min: number, max: number) => min + Math.floor(drawUniform() * (max - min + 1)),

    /** `mean` and `standardDeviation` are those of the result, not of its logarithm. */
    drawLogNormal: (mean: number, standardDeviation: number): number => {
      const logVariance = Math.log(1 + (standardDeviation / mean) ** 2);
      const normal =
        Math.sqrt(-2 * Math.log(drawUniform())) * Math.cos(2 * Math.PI * drawUniform());
      return mean * Math.exp(Math.sqrt(logVariance) * normal - logVariance / 2);
    },
  };
}

export type Random = ReturnType<typeof createRandom>;
