import { getCriticalT, getMedian, getWelchInterval } from '../statistics';

test.each([
  [[30, 10, 20], 20],
  [[40, 5, 10, 20], 15],
])('the median of %j is %i', (values, expected) => {
  expect(getMedian(values)).toBe(expected);
});

test.each([
  [4, 2.7764],
  [5, 2.5706],
  [10, 2.2281],
  [30, 2.0423],
  [80, 1.9901],
])('the critical t at %i degrees of freedom is within 0.001 of %f', (degrees, expected) => {
  expect(Math.abs(getCriticalT(degrees) - expected)).toBeLessThan(0.001);
});

test('the interval of samples with unequal variances uses Welch’s degrees of freedom', () => {
  // The standard error is √50 and the degrees of freedom are 4: 20 ± 2.776 × 7.071.
  const { lower, upper } = getWelchInterval([10, 20, 30, 40, 50], [10, 10, 10, 10, 10, 10]);

  expect([lower, upper]).toEqual([expect.closeTo(0.37, 1), expect.closeTo(39.63, 1)]);
});

test('the interval of two constant samples is their difference', () => {
  expect(getWelchInterval([30, 30, 30, 30, 30], [15, 15, 15, 15, 15])).toEqual({
    lower: 15,
    upper: 15,
  });
});
