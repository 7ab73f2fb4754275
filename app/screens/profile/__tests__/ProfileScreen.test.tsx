import { screen } from '@testing-library/react-native';

import { createFakeAdapter } from '@/test/fakeHttp';
import { openTab } from '@/test/openTab';
import { enterText, pressControl, renderApp } from '@/test/renderApp';

test.each([
  ['basic', 'See what Pro adds'],
  ['pro', 'Active until 1 Jan 2100'],
  ['expired', 'Pro ended on 1 Jan 2027'],
] as const)('shows the status of the %s plan', async (accessLevel, expectedStatus) => {
  await renderApp({ accessLevel });

  await openTab('Profile');

  expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
});

test('deleting the account needs an acknowledgement', async () => {
  await renderApp();
  await openTab('Profile');

  await pressControl('Delete account');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('deleting the account offline asks for a connection', async () => {
  await renderApp();
  await openTab('Profile');
  await pressControl('Delete account');

  await pressControl('I know this can’t be undone', 'checkbox');
  await pressControl('Delete everything');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

test('a wrong current password keeps the form open with its error', async () => {
  const body = {
    code: 'invalid',
    message: '',
    fieldErrors: { currentPassword: ['password_incorrect'] },
  };
  const httpAdapter = createFakeAdapter(({ url }) =>
    url === '/auth/password/change' ? { status: 400, body } : null,
  );
  await renderApp({ services: { httpAdapter } });
  await openTab('Profile');
  await pressControl('Change password');

  await enterText('Current password', 'wrong');
  await enterText('New password', 'silver-pillow-77');
  await pressControl('Save password');

  expect(await screen.findByText('That is not your current password.')).toBeOnTheScreen();
});
