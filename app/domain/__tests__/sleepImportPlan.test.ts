import { buildSleepEntry } from '@/test/records';

import { planImport } from '../sleepImportPlan';

const NOW = new Date('2027-01-10T18:00:00+01:00');
const DIARY = { loggedNights: ['2027-01-08'], birthDate: '2023-05-01' };

test('a night that the diary lacks is new', () => {
  const night = buildSleepEntry({ night: '2027-01-09' });

  expect(planImport([night], DIARY, NOW).newNights).toEqual([night]);
});

test.each([
  ['2027-01-08', 'alreadyLogged'],
  ['2023-04-20', 'beforeBirth'],
  ['2027-01-10', 'inFuture'],
])('the night of %s is excluded as %s', (night, reason) => {
  expect(planImport([buildSleepEntry({ night })], DIARY, NOW)).toMatchObject({
    newNights: [],
    excludedCounts: { [reason]: 1 },
  });
});
