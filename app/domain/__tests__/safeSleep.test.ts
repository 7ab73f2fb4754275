import { isInfant } from '../safeSleep';

test('a child is an infant on the eve of the first birthday', () => {
  expect(isInfant('2026-01-11', new Date('2027-01-10T23:59:00+01:00'))).toBe(true);
});

test('a child is no infant on the first birthday', () => {
  expect(isInfant('2026-01-11', new Date('2027-01-11T00:00:00+01:00'))).toBe(false);
});
