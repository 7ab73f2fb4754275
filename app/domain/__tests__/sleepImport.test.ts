import { listSkipReasons, parseValidCsv, summarizeNights } from '@/test/sleepCsv';
import {
  BABY_BUDDY_CSV,
  BABY_CONNECT_CSV,
  buildLongTrackerCsv,
  buildTrackerCsv,
  HUCKLEBERRY_CSV,
} from '@/test/sleepCsvFixtures';

import { getTotalSleepMinutes } from '../nights';
import { parseSleepCsv, parseSleepCsvInChunks } from '../sleepImport';

describe('a Huckleberry export', () => {
  test('gives one night for the stretches of each evening', () => {
    expect(summarizeNights(HUCKLEBERRY_CSV)).toEqual([
      '2026-11-02 19:40-06:45 wakings=1',
      '2026-11-03 19:50-06:20 wakings=0',
    ]);
  });

  test('keeps the note of a duplicated row once', () => {
    expect(parseSleepCsv(HUCKLEBERRY_CSV).nights[1]?.note).toBe('One story, then "more!"');
  });

  test('reports each skipped row with its number and reason', () => {
    expect(parseValidCsv(HUCKLEBERRY_CSV).skippedRows).toEqual([
      { rowNumber: 2, reason: 'noEnd' },
      { rowNumber: 4, reason: 'duplicate' },
      { rowNumber: 5, reason: 'nap' },
      { rowNumber: 6, reason: 'otherActivity' },
    ]);
  });

  test('leaves bedtime and quality empty', () => {
    expect(parseSleepCsv(HUCKLEBERRY_CSV).nights[0]).toMatchObject({
      bedtime: null,
      quality: null,
    });
  });
});

describe('a Baby Buddy export', () => {
  const MIA = { childKey: '1' };

  test('asks which child to import', () => {
    const children = [
      { key: '2', name: 'Ömer Berg' },
      { key: '1', name: 'Mia Berg' },
    ];

    expect(parseSleepCsv(BABY_BUDDY_CSV)).toMatchObject({ question: { topic: 'child', children } });
  });

  test('tells children without a name apart by id', () => {
    const csvText = BABY_BUDDY_CSV.replace(/(Mia|Ömer),Berg/g, ',');

    expect(parseSleepCsv(csvText)).toMatchObject({
      question: { children: [{ name: '#2' }, { name: '#1' }] },
    });
  });

  test('asks nothing when it holds one child', () => {
    expect(parseSleepCsv(BABY_BUDDY_CSV.replace(/4,2,.*\n/, '')).status).toBe('parsed');
  });

  test('gives only the night of the chosen child', () => {
    expect(summarizeNights(BABY_BUDDY_CSV, MIA)).toEqual(['2026-10-24 20:25-06:30 wakings=0']);
  });

  test('counts the extra hour at the end of daylight saving time', () => {
    const { nights } = parseValidCsv(BABY_BUDDY_CSV, MIA);

    expect(nights.map(getTotalSleepMinutes)).toEqual([11 * 60 + 5]);
  });

  test('keeps a formula-like note as text', () => {
    expect(parseSleepCsv(BABY_BUDDY_CSV, MIA).nights[0]?.note).toBe('=1+1');
  });

  test('skips the rows flagged as naps', () => {
    expect(listSkipReasons(BABY_BUDDY_CSV, MIA)).toEqual(['nap', 'nap']);
  });

  test('skips a row whose nap flag is unreadable', () => {
    const csvText = BABY_BUDDY_CSV.replace(',0,=1+1', ',n/a,');

    expect(parseValidCsv(csvText, MIA).skippedRows).toContainEqual({
      rowNumber: 4,
      reason: 'invalidValue',
      value: 'n/a',
    });
  });
});

describe('a Baby Connect export', () => {
  test('gives a night with a waking for each gap', () => {
    expect(summarizeNights(BABY_CONNECT_CSV)).toEqual(['2026-11-12 19:15-07:05 wakings=2']);
  });

  test('skips the bottle', () => {
    expect(listSkipReasons(BABY_CONNECT_CSV)).toEqual(['otherActivity']);
  });
});

describe('the limits of the diary', () => {
  const buildNoteCsv = (note: string) =>
    buildTrackerCsv([['2026-11-02 19:40', '2026-11-03 06:45', note]]);

  test('a long note is cut to 500 code points, and counted', () => {
    expect(parseSleepCsv(buildNoteCsv('🌙'.repeat(501)))).toMatchObject({
      nights: [{ note: '🌙'.repeat(500) }],
      truncatedNightCount: 1,
    });
  });

  test('wakings are capped at 20', () => {
    const stretches = Array.from({ length: 25 }, (_, index): [string, string] => [
      `2026-11-02 22:${10 + 2 * index}:00`,
      `2026-11-02 22:${11 + 2 * index}:00`,
    ]);

    expect(parseSleepCsv(buildTrackerCsv(stretches)).nights[0]?.wakings).toBe(20);
  });

  test('a note loses its control characters', () => {
    expect(parseSleepCsv(buildNoteCsv('Calm\u0000')).nights[0]?.note).toBe('Calm');
  });
});

describe('a file of 10,000 rows', () => {
  const csvText = buildLongTrackerCsv(1000);

  test('gives every night', () => {
    expect(parseSleepCsv(csvText).nights).toHaveLength(1000);
  });

  test('is parsed in chunks with rising progress', () => {
    const fractions = [...parseSleepCsvInChunks(csvText, {})];

    expect(fractions.length).toBeGreaterThanOrEqual(10);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  });
});
