import { createChildFormSchema } from '../children';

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
