import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Database } from '@/app/db/database';
import { listAllRecords, storeRecords } from '@/app/db/recordStore';
import { buildRoutine, buildStep } from '@/test/records';
import { enterText, pressControl, renderApp } from '@/test/renderApp';

async function saveAndListSteps(database: Database) {
  await pressControl('Save routine');
  const [routine] = await database.read((db) => listAllRecords(db, 'routine'));
  return routine?.steps;
}

function listStepTitles(): string[] {
  return screen.getAllByTestId('step-title').map((title) => title.props.children);
}

test('refuses a routine without steps', async () => {
  await renderApp();
  await pressControl('Create your first routine');

  await pressControl('Save routine');

  expect(screen.getByText('Add at least one step.')).toBeOnTheScreen();
});

test('asks before unsaved changes are lost', async () => {
  await renderApp({ records: { routine: [buildRoutine()] } });
  await pressControl('Edit routine');
  await enterText('Name', 'Weekend');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('adds catalog steps in the order in which they were tapped', async () => {
  await renderApp();
  await pressControl('Create your first routine');
  await pressControl('Add a step');

  await pressControl('Story', 'checkbox');
  await pressControl('Bath', 'checkbox');
  await pressControl('Add 2 steps');

  expect(listStepTitles()).toEqual(['Story', 'Bath']);
});

test('offers no further catalog step when 20 are reached', async () => {
  const steps = Array.from({ length: 19 }, () => buildStep('story'));
  await renderApp({ records: { routine: [buildRoutine({ steps })] } });
  await pressControl('Edit routine');
  await pressControl('Add a step');

  await pressControl('Bath', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Cuddle' })).toBeDisabled();
});

test("a Basic user changes a catalog step's timer", async () => {
  const { database } = await renderApp({ records: { routine: [buildRoutine()] } });
  await pressControl('Edit routine');
  await pressControl('Bath, 10 min');

  await pressControl('15', 'radio');
  await pressControl('Done');

  expect((await saveAndListSteps(database))?.[0]?.timerMinutes).toBe(15);
});

test('a Pro user adds a custom step with a title and an icon', async () => {
  const { database } = await renderApp({ accessLevel: 'pro' });
  await pressControl('Create your first routine');
  await pressControl('Add a step');
  await pressControl(/Your own step/);

  await enterText('Title', ' Lullaby ');
  await pressControl('Music', 'radio');
  await pressControl('Done');

  expect(await saveAndListSteps(database)).toMatchObject([
    { title: 'Lullaby', icon: 'music', catalogKey: null, timerMinutes: null },
  ]);
});

test("asks before a custom step's typed title is lost", async () => {
  await renderApp({ accessLevel: 'pro' });
  await pressControl('Create your first routine');
  await pressControl('Add a step');
  await pressControl(/Your own step/);
  await enterText('Title', 'Lullaby');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('the oldest routine keeps its custom steps when it is saved after Pro has expired', async () => {
  const steps = [buildStep('story', { catalogKey: null, title: 'Lullaby' })];
  const { database } = await renderApp({
    accessLevel: 'expired',
    records: { routine: [buildRoutine({ steps })] },
  });
  await pressControl('Edit routine');

  await enterText('Name', 'Weekend');

  expect(await saveAndListSteps(database)).toEqual(steps);
});

test('a screen reader moves a step with an accessibility action', async () => {
  await renderApp({ records: { routine: [buildRoutine()] } });
  await pressControl('Edit routine');

  fireEvent(await screen.findByRole('button', { name: 'Story, 10 min' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  expect(listStepTitles()).toEqual(['Bath', 'Story', 'Pyjamas']);
});

test('removes a step', async () => {
  await renderApp({ records: { routine: [buildRoutine()] } });
  await pressControl('Edit routine');
  await pressControl('Bath, 10 min');

  await pressControl('Remove step');

  expect(listStepTitles()).toEqual(['Pyjamas', 'Story']);
});

test('reopens with the saved steps, not with those of an earlier read', async () => {
  const routine = buildRoutine();
  const { database } = await renderApp({ records: { routine: [routine] } });
  await screen.findByRole('button', { name: 'Edit routine' });
  // The app's queries are not notified of this connection's commit, so their cache stays outdated.
  await act(() =>
    database.write((db) =>
      storeRecords(db, 'routine', [{ ...routine, steps: [buildStep('cuddle')] }]),
    ),
  );

  await pressControl('Edit routine');

  expect(listStepTitles()).toEqual(['Cuddle']);
});
