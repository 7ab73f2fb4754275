import { screen } from '@testing-library/react-native';

import type { AccessLevel } from '@/app/domain/entitlement';
import { buildRoutine, buildRun } from '@/test/records';
import { pressControl, renderApp } from '@/test/renderApp';

const routine = buildRoutine();
const weekend = buildRoutine({ name: 'Weekend', createdAt: '2027-01-09T11:00:00.000Z' });

async function openRoutines(accessLevel: AccessLevel, routines = [routine]): Promise<void> {
  const routineRun = [buildRun({ routineId: routine.id })];
  await renderApp({ accessLevel, records: { routine: routines, routineRun } });
  await pressControl(/All routines/);
}

test('a second routine opens the Store in the Basic tier', async () => {
  await openRoutines('basic');

  await pressControl(/New routine/);

  expect(await screen.findByRole('heading', { name: 'Moonstep Pro' })).toBeOnTheScreen();
});

test('duplicates a routine', async () => {
  await openRoutines('pro');
  await pressControl('More for School night');

  await pressControl(/Duplicate/);

  expect(await screen.findByText('School night (copy)')).toBeOnTheScreen();
});

test("archiving tonight's routine puts the next one on Home", async () => {
  await openRoutines('pro', [routine, weekend]);
  await pressControl('More for School night');

  await pressControl(/Archive/);
  await pressControl('Back');

  expect(await screen.findByText('Weekend')).toBeOnTheScreen();
});

test('the history labels the runs of a deleted routine', async () => {
  await openRoutines('basic');
  await pressControl('More for School night');
  await pressControl(/Delete/);
  await pressControl('Delete routine');

  await pressControl('Past evenings');

  expect(await screen.findByText('Deleted routine')).toBeOnTheScreen();
});

test('a newer routine opens read-only after Pro has expired', async () => {
  await openRoutines('expired', [routine, weekend]);

  await pressControl('View');

  expect(await screen.findByText('Pyjamas')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save routine' })).toBeNull();
});
