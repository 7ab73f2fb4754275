import { deriveReminders, type ReminderSources } from '@/app/domain/reminders';
import { createRun } from '@/app/domain/runs';
import { startTimer, togglePause } from '@/app/domain/timer';
import { buildChild, buildRoutine, buildStep } from '@/test/records';

const NOW = new Date('2027-01-10T18:00:00+01:00');
const NO_SOURCES: ReminderSources = {
  children: [],
  activeRuns: [],
  standaloneTimer: null,
  courseDeadline: null,
};

function deriveTriggers(sources: Partial<ReminderSources>, now = NOW) {
  return deriveReminders({ ...NO_SOURCES, ...sources }, now).map(({ trigger }) => trigger);
}

const buildOnceTrigger = (instant: string) => ({ type: 'once', atMs: Date.parse(instant) });

test.each(['2027-03-27T12:00:00+01:00', '2027-03-28T12:00:00+02:00'])(
  'a bedtime of 19:30 is announced at 19:00 around a clock change (%s)',
  (now) => {
    expect(deriveTriggers({ children: [buildChild()] }, new Date(now))).toEqual([
      { type: 'daily', time: '19:00' },
    ]);
  },
);

test('a bedtime of 00:15 is announced at 23:45', () => {
  const children = [buildChild({ targetBedtime: '00:15' })];

  expect(deriveTriggers({ children })).toEqual([{ type: 'daily', time: '23:45' }]);
});

test('siblings with the same bedtime have separate reminders', () => {
  const children = [buildChild(), buildChild({ id: 'sibling' })];

  const [first, second] = deriveReminders({ ...NO_SOURCES, children }, NOW);

  expect(first?.id).not.toBe(second?.id);
});

test('a 1-minute timer is announced after 60 s', () => {
  expect(deriveTriggers({ standaloneTimer: startTimer(1, NOW.getTime()) })).toEqual([
    buildOnceTrigger('2027-01-10T18:01:00+01:00'),
  ]);
});

test('a paused timer is not announced', () => {
  const standaloneTimer = togglePause(startTimer(1, NOW.getTime()), NOW.getTime());

  expect(deriveTriggers({ standaloneTimer })).toEqual([]);
});

test('a timer that ended 30 s ago is not announced again', () => {
  expect(deriveTriggers({ standaloneTimer: startTimer(1, NOW.getTime() - 90_000) })).toEqual([]);
});

test('a running step timer is announced at its zero', () => {
  const routine = buildRoutine({ steps: [buildStep('bath', { timerMinutes: 10 })] });

  expect(deriveTriggers({ activeRuns: [createRun('run', routine, NOW, 'play')] })).toEqual([
    buildOnceTrigger('2027-01-10T18:10:00+01:00'),
  ]);
});

test('a course deadline at night is announced in the morning, 21 and 7 days before', () => {
  expect(deriveTriggers({ courseDeadline: '2027-04-09T23:30:00.000Z' })).toEqual([
    buildOnceTrigger('2027-03-20T10:00:00+01:00'),
    buildOnceTrigger('2027-04-03T10:00:00+02:00'),
  ]);
});

test('a course with 10 days left has only the second reminder', () => {
  expect(deriveTriggers({ courseDeadline: '2027-01-20T17:00:00.000Z' })).toEqual([
    buildOnceTrigger('2027-01-13T10:00:00+01:00'),
  ]);
});
