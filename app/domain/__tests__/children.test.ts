import { buildChild } from '@/test/records';

import { createChildFormSchema, editChild, getDisplayedAge } from '../children';

const NOW = new Date('2027-01-10T12:00:00+01:00');
const VALUES = { name: 'Mia', birthDate: '2023-05-01', targetBedtime: '19:30' };

test.each([
  [{ name: ` ${'🌙'.repeat(30)} ` }, true],
  [{ name: '🌙'.repeat(31) }, false],
  [{ name: '  ' }, false],
  [{ birthDate: '2027-01-10' }, true],
  [{ birthDate: '2027-01-11' }, false],
  [{ birthDate: '2014-01-11' }, true],
  [{ birthDate: '2014-01-10' }, false],
])('%j is valid: %s', (overrides, expected) => {
  expect(createChildFormSchema(NOW).safeParse({ ...VALUES, ...overrides }).success).toBe(expected);
});

test('a child who has turned 13 keeps the saved birth date', () => {
  const schema = createChildFormSchema(NOW, '2013-06-01');

  expect(schema.safeParse({ ...VALUES, birthDate: '2013-06-01' }).success).toBe(true);
});

describe('editing a child with a running bedtime plan', () => {
  const child = buildChild({ planGoalBedtime: '19:00', planStepStartedOn: '2027-01-08' });

  test('ends the plan when the bedtime changes', () => {
    expect(editChild(child, { ...child, targetBedtime: '20:00' })).toMatchObject({
      planGoalBedtime: null,
      planStepStartedOn: null,
    });
  });

  test('keeps the plan when only the name changes', () => {
    expect(editChild(child, { ...child, name: 'Mila' }).planGoalBedtime).toBe('19:00');
  });
});

test.each([
  ['2027-01-01', 0, 'months'],
  ['2025-01-11', 23, 'months'],
  ['2025-01-10', 2, 'years'],
])('a child born on %s is %i %s old on 2027-01-10', (birthDate, count, unit) => {
  expect(getDisplayedAge(birthDate, new Date('2027-01-10T18:00'))).toEqual({ count, unit });
});
