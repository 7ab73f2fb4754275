/** Descriptive statistics and Welch's interval. An empty sample yields NaN. */

/** The 97.5th percentile of the standard normal distribution. */
const Z_975 = 1.959964;

export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function getMedian(values: number[]): number {
  const sorted = [...values].sort((left, right) => left - right);
  const middleIndex = (sorted.length - 1) / 2;
  return getMean(sorted.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

export function getSampleVariance(values: number[]): number {
  const mean = getMean(values);
  return values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / (values.length - 1);
}

/**
 * Returns the 97.5th percentile of Student's t distribution by its Cornish-Fisher expansion. The
 * error is below 0.001 from 4 degrees of freedom.
 */
export function getCriticalT(degreesOfFreedom: number): number {
  const z = Z_975;
  const coefficients = [
    z,
    (z ** 3 + z) / 4,
    (5 * z ** 5 + 16 * z ** 3 + 3 * z) / 96,
    (3 * z ** 7 + 19 * z ** 5 + 17 * z ** 3 - 15 * z) / 384,
    (79 * z ** 9 + 776 * z ** 7 + 1482 * z ** 5 - 1920 * z ** 3 - 945 * z) / 92160,
  ];
  return coefficients.reduce((sum, term, order) => sum + term / degreesOfFreedom ** order, 0);
}

/**
 * Returns the 95 % confidence interval of the mean of `first` minus the mean of `second`. Each
 * sample needs at least 5 values for `getCriticalT` to be accurate.
 */
export function getWelchInterval(first: number[], second: number[]) {
  const difference = getMean(first) - getMean(second);
  const firstVariance = getSampleVariance(first) / first.length;
  const secondVariance = getSampleVariance(second) / second.length;
  const variance = firstVariance + secondVariance;
  // Two constant samples have no defined degrees of freedom.
  if (variance === 0) return { lower: difference, upper: difference };

  const degreesOfFreedom =
    variance ** 2 /
    (firstVariance ** 2 / (first.length - 1) + secondVariance ** 2 / (second.length - 1));
  const margin = getCriticalT(degreesOfFreedom) * Math.sqrt(variance);
  return { lower: difference - margin, upper: difference + margin };
}
