import { screen } from '@testing-library/react-native';

import { saveActiveRun } from '@/app/db/activeRunRepository';
import type { Database } from '@/app/db/database';
import { listAllRecords } from '@/app/db/recordStore';
import type { AccessLevel } from '@/app/domain/entitlement';
import { createRun, moveToStep } from '@/app/domain/runs';
import { suspendApp } from '@/test/appState';
import { buildRoutine } from '@/test/records';
import { advanceTime, pressControl, renderApp } from '@/test/renderApp';

const TAP_INTERVAL_MS = 1000;
const routine = buildRoutine();

async function startRoutine(accessLevel: AccessLevel) {
  const app = await renderApp({ accessLevel, records: { routine: [routine] } });
  await pressControl('Start');
  return app;
}

async function pressDone(): Promise<void> {
  await advanceTime(TAP_INTERVAL_MS);
  await pressControl('Done');
}

function listRuns(database: Database) {
  return database.read((db) => listAllRecords(db, 'routineRun'));
}

describe('play mode', () => {
  test('records a completed run after the last step', async () => {
    const { database } = await startRoutine('pro');

    await pressDone();
    await pressDone();
    await pressDone();

    expect(screen.getByText('Well done, Mia!')).toBeOnTheScreen();
    expect(await listRuns(database)).toMatchObject([{ status: 'completed', stepsDone: 3 }]);
  });

  test('advances one step on a double tap', async () => {
    await startRoutine('pro');

    await pressDone();
    await pressControl('Done');

    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  });

  test('goes back one step', async () => {
    await startRoutine('pro');
    await pressDone();

    await pressControl('Back one step');

    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });

  test('waits for Done at zero', async () => {
    await startRoutine('pro');

    await suspendApp(11 * 60_000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:00');
    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });

  test("chimes when a step's timer reaches zero", async () => {
    const { services } = await startRoutine('pro');
    await suspendApp(598_000);

    await advanceTime(3000);

    expect(services.cues.playChime).toHaveBeenCalledTimes(1);
  });

  test('records an aborted run after a confirmed exit', async () => {
    const { database } = await startRoutine('pro');
    await pressDone();

    await pressControl('Close');
    await pressControl('End routine');

    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
    expect(await listRuns(database)).toMatchObject([{ status: 'aborted', stepsDone: 1 }]);
  });

  test('speaks the steps only after speech is turned on', async () => {
    const { services } = await startRoutine('pro');
    await pressDone();

    await pressControl('Say the steps aloud');

    expect(jest.mocked(services.cues.speakText).mock.calls).toEqual([['Pyjamas', 'en']]);
  });

  test('does not speak when muted', async () => {
    const { services } = await startRoutine('pro');
    await pressControl('Turn sound off');

    await pressControl('Say the steps aloud');

    expect(services.cues.speakText).not.toHaveBeenCalled();
  });

  test('asks whether the routine was finished when it is left open overnight', async () => {
    await startRoutine('pro');

    await suspendApp(12 * 60 * 60_000);

    expect(screen.getByText('Did you finish the routine?')).toBeOnTheScreen();
  });
});

describe('the checklist', () => {
  test('records a completed run when every step is checked', async () => {
    const { database } = await startRoutine('basic');

    for (const title of ['Story', 'Bath', 'Pyjamas']) await pressControl(title, 'checkbox');

    expect(await listRuns(database)).toMatchObject([{ status: 'completed', stepsDone: 3 }]);
  });

  test('opens the timer of a timed step', async () => {
    await startRoutine('basic');

    await pressControl('Timer for Bath, 10 min');

    expect(screen.getByRole('timer')).toHaveTextContent('10:00');
  });

  test('replaces play mode after Pro has expired', async () => {
    await startRoutine('expired');

    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  });
});

describe('on Home', () => {
  test.each([
    ['Yes, we finished', 'completed'],
    ['No, we stopped early', 'aborted'],
  ])('"%s" ends a stale run as %s at its last step', async (answer, status) => {
    const lastStepAt = new Date('2027-01-09T19:20:00+01:00');
    const run = moveToStep(
      createRun('run', routine, new Date('2027-01-09T19:00'), 'play'),
      2,
      lastStepAt,
    );
    const { database } = await renderApp({ seedDatabase: (db) => saveActiveRun(db, run) });

    await pressControl(answer);

    expect(await listRuns(database)).toMatchObject([{ status, endedAt: lastStepAt.toISOString() }]);
  });

  test('"Done with the board" records a completed run', async () => {
    const { database } = await renderApp({ records: { routine: [routine] } });

    await pressControl('Done with the board');
    await pressControl('Save as finished');

    expect(await screen.findByText('Finished at 18:00')).toBeOnTheScreen();
    expect(await listRuns(database)).toMatchObject([{ status: 'completed', stepsDone: 3 }]);
  });
});
