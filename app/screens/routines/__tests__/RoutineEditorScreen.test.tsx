import { screen } from '@testing-library/react-native';

import { buildRoutine } from '@/test/records';
import { enterText, pressControl, renderApp } from '@/test/renderApp';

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
