import { buildFileName } from '../exportFiles';

test.each([
  ['Şükrü Ömer', 'moonstep-board-sukru-omer-2027-01-10.pdf'],
  ['../a/b', 'moonstep-board-a-b-2027-01-10.pdf'],
  ['美 🌙', 'moonstep-board-2027-01-10.pdf'],
])('the file name for %s is %s', (name, expected) => {
  expect(buildFileName(['board', name], 'pdf', new Date(2027, 0, 10))).toBe(expected);
});
