import {
  createClockAxis,
  createValueAxis,
  findNearestValueIndex,
  listAxisTicks,
} from '../chartAxes';

test.each([
  [0, 1, [0, 1, 2]],
  [20, 1, [0, 5, 10, 15, 20]],
  [665, 120, [0, 240, 480, 720]],
])('the axis for a maximum of %i in units of %i has the ticks %j', (max, unit, expected) => {
  expect(listAxisTicks(createValueAxis(max, unit))).toEqual(expected);
});

test('the clock axis covers the earliest bedtime and the latest wake time in whole hours', () => {
  const axis = createClockAxis([
    { bedtime: 19.5 * 60, onset: 20 * 60, wake: 30 * 60 },
    { bedtime: null, onset: 21 * 60, wake: 30.75 * 60 },
  ]);

  expect(listAxisTicks(axis).map((minutes) => minutes / 60)).toEqual([19, 21, 23, 25, 27, 29, 31]);
});

test('a position on a gap finds the nearest value', () => {
  expect(findNearestValueIndex([5, null, null, 0], 2)).toBe(3);
});
