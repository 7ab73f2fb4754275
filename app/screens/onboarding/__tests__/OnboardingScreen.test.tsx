import { screen } from '@testing-library/react-native';

import { openTab } from '@/test/openTab';
import { enterText, launchApp, pickValue, pressControl, renderApp } from '@/test/renderApp';

const renderOnboarding = () => renderApp({ records: { child: [] } });

async function enterName(): Promise<void> {
  await enterText('Child’s name', 'Mia');
  await pressControl('Continue');
}

test('does not continue without a name', async () => {
  await renderOnboarding();

  await pressControl('Continue');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
});

test('resumes at the same slide after a quit', async () => {
  const { services } = await renderOnboarding();
  await enterName();

  screen.unmount();
  await launchApp(services);

  expect(await screen.findByText('When was Mia born?')).toBeOnTheScreen();
});

test('starts empty again after the first child was deleted', async () => {
  await renderOnboarding();
  await enterName();
  await pickValue(/^Birth date/, '2023-05-01');
  await pressControl('Continue');
  await pressControl('Let’s begin');

  await openTab('Profile');
  await pressControl(/years · bed at/);
  await pressControl('Delete this profile');
  await pressControl('Delete');

  expect(await screen.findByLabelText('Child’s name')).toHaveDisplayValue('');
});

test('offers to sign out', async () => {
  await renderOnboarding();

  await pressControl('Sign out');

  expect(await screen.findByText('Sign out?')).toBeOnTheScreen();
});
