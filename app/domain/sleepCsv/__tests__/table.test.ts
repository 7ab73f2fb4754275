import Papa from 'papaparse';

import { parseSleepCsv } from '@/app/domain/sleepImport';
import { listSkipReasons } from '@/test/sleepCsv';
import { buildTrackerCsv, HUCKLEBERRY_CSV } from '@/test/sleepCsvFixtures';

const ROWS = Papa.parse<string[]>(HUCKLEBERRY_CSV, { skipEmptyLines: true }).data;

test.each([
  ['semicolons', Papa.unparse(ROWS, { delimiter: ';' })],
  ['tabs', Papa.unparse(ROWS, { delimiter: '\t' })],
  ['a space after each comma', Papa.unparse(ROWS, { delimiter: ', ', quotes: true })],
  ['a space after the commas of the header', HUCKLEBERRY_CSV.replace(/","(?=[A-Z])/g, '", "')],
  ['a byte order mark', `\uFEFF${HUCKLEBERRY_CSV}`],
  ['mixed line ends', HUCKLEBERRY_CSV.replace('\n', '\r\n').replace(',\n', ',\r')],
  ['other letter case', HUCKLEBERRY_CSV.replace(/Sleep|Type|Start/g, (word) => word.toUpperCase())],
  ['empty rows', HUCKLEBERRY_CSV.replace(/\n/g, '\n,,,\n  \n')],
  ['a title row', `Sleep log, November\n\n${HUCKLEBERRY_CSV}`],
  ['a separator hint', `sep=;\n${Papa.unparse(ROWS, { delimiter: ';' })}`],
  ['reversed columns', Papa.unparse(ROWS.map((cells) => [...cells].reverse()))],
  ['a total row', `${HUCKLEBERRY_CSV}Total,,,33:09`],
])('a file saved with %s gives the same nights', (_, csvText) => {
  const { nights } = parseSleepCsv(csvText);

  expect(nights).toHaveLength(2);
  expect(nights).toEqual(parseSleepCsv(HUCKLEBERRY_CSV).nights);
});

test.each([
  ['an empty file', ' \n', { code: 'emptyFile' }],
  ['a header without rows', buildTrackerCsv([]), { code: 'noRows' }],
  ['another kind of table', 'Date,Payee,Amount\n2026-11-02,Bakery,4', { code: 'unknownFormat' }],
  [
    'a missing column',
    'Type,Start,Notes\nSleep,2026-11-02 19:40,',
    { code: 'missingColumn', format: 'huckleberry', column: 'End' },
  ],
  [
    'the feedings of Baby Buddy',
    'child_id,child_first_name,start,end,type,method,notes\n1,Mia,,,formula,bottle,',
    { code: 'missingColumn', format: 'babyBuddy', column: 'nap' },
  ],
  [
    'an unbalanced quote',
    buildTrackerCsv([['2026-11-02 19:40', '2026-11-03 06:45', '"Calm']]),
    { code: 'brokenQuotes', rowNumber: 2 },
  ],
])('%s is refused with its cause', (_, csvText, error) => {
  expect(parseSleepCsv(csvText)).toEqual({ status: 'failed', nights: [], error });
});

test('a row with more values than columns is skipped', () => {
  const csvText = buildTrackerCsv([['2026-11-02 19:40', '2026-11-03 06:45', 'Calm, then cross']]);

  expect(listSkipReasons(csvText)).toEqual(['extraCells']);
});
