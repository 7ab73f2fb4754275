import { screen } from '@testing-library/react-native';

import { listChildren } from '@/app/db/childRepository';
import { openTab } from '@/test/openTab';
import { buildChild } from '@/test/records';
import { enterText, pickValue, pressControl, renderApp } from '@/test/renderApp';

async function openForm(): Promise<void> {
  await openTab('Profile');
  await pressControl(/years · bed at/);
}

test('a child added from the switcher is selected', async () => {
  await renderApp();

  await pressControl('Mia, switch child');
  await pressControl('Add a child');
  await enterText('Child’s name', 'Noah');
  await pickValue(/^Birth date/, '2025-02-01');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Noah, switch child' })).toBeOnTheScreen();
});

test('warns that a new bedtime ends the running plan', async () => {
  const child = buildChild({ planGoalBedtime: '19:00', planStepStartedOn: '2027-01-08' });
  await renderApp({ records: { child: [child] } });
  await openForm();

  await pickValue(/^Target bedtime/, '20:00');

  expect(await screen.findByText('This ends the bedtime plan')).toBeOnTheScreen();
});

test('a child who has turned 13 can still be renamed', async () => {
  const { database } = await renderApp({
    records: { child: [buildChild({ birthDate: '2013-05-01' })] },
  });
  await openForm();

  await enterText('Child’s name', 'Mila');
  await pressControl('Save');

  expect(await database.read(listChildren)).toMatchObject([{ name: 'Mila' }]);
});

test('deleting the last child leads to Onboarding', async () => {
  await renderApp();
  await openForm();

  await pressControl('Delete this profile');
  await pressControl('Delete');

  expect(await screen.findByText('Who’s going to bed?')).toBeOnTheScreen();
});
