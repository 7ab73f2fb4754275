import { screen } from '@testing-library/react-native';

import { createFakeAdapter } from '@/test/fakeHttp';
import { createFakeServices } from '@/test/fakeServices';
import { launchApp, pressControl } from '@/test/renderApp';

const APPLE_BUTTON = 'Continue with Apple';

test('hides the Apple button where it is not configured', async () => {
  await launchApp(createFakeServices());

  await screen.findByRole('button', { name: 'Create an account' });

  expect(screen.queryByRole('button', { name: APPLE_BUTTON })).toBeNull();
});

test('shows no error when the parent cancels Apple sign-in', async () => {
  await launchApp({ ...createFakeServices(), appleSignIn: { authorize: async () => null } });

  await pressControl(APPLE_BUTTON);

  expect(screen.queryByText(/try again/)).toBeNull();
});

test('points to the password when the Apple address has another account', async () => {
  await launchApp({
    ...createFakeServices(),
    appleSignIn: { authorize: async () => ({ code: 'code', nonce: 'nonce' }) },
    httpAdapter: createFakeAdapter(() => ({
      status: 409,
      body: { code: 'apple_email_taken', message: '' },
    })),
  });

  await pressControl(APPLE_BUTTON);

  expect(await screen.findByText(/Sign in with your password/)).toBeOnTheScreen();
});
