import { getAccessLevel } from '../entitlement';

const NOW = new Date('2027-01-10T12:00:00Z');

test.each([
  ['basic', null, 'basic'],
  ['pro', '2027-01-10T12:00:01.000Z', 'pro'],
  ['pro', '2027-01-10T12:00:00.000Z', 'expired'],
  ['basic', '2027-01-01T00:00:00.000Z', 'expired'],
] as const)('tier %s with expiry %s has the access level %s', (tier, expiresAt, expected) => {
  expect(getAccessLevel({ tier, source: 'none', expiresAt }, NOW)).toBe(expected);
});
