import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';

import { createAppleSignIn } from '../appleSignIn';

jest.mock('expo-web-browser');
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm: string, text: string) =>
      crypto.createHash(algorithm).update(text).digest('hex'),
  };
});

/** Runs a sign-in whose browser returns to the app with the query that `buildQuery` returns. */
async function authorize(buildQuery: (state: string | null) => string) {
  let sentParameters = new URLSearchParams();
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, returnUrl) => {
    sentParameters = new URL(url).searchParams;
    return { type: 'success', url: `${returnUrl}?${buildQuery(sentParameters.get('state'))}` };
  });
  const authorization = await createAppleSignIn('https://api.invalid', 'client')?.authorize();
  return { authorization, sentParameters };
}

test('is unavailable without a client id', () => {
  expect(createAppleSignIn('https://api.invalid', undefined)).toBeNull();
});

test('returns the code from the callback', async () => {
  const { authorization } = await authorize((state) => `state=${state}&code=c1`);

  expect(authorization?.code).toBe('c1');
});

test('sends Apple the SHA-256 of the nonce', async () => {
  const { authorization, sentParameters } = await authorize((state) => `state=${state}&code=c1`);

  const expectedHash = createHash('sha256').update(String(authorization?.nonce)).digest('hex');
  expect(sentParameters.get('nonce')).toBe(expectedHash);
});

test('returns null when the parent cancels on Apple’s page', async () => {
  const { authorization } = await authorize(
    (state) => `state=${state}&error=user_cancelled_authorize`,
  );

  expect(authorization).toBeNull();
});

test('refuses a callback with another state', async () => {
  await expect(authorize(() => 'state=other&code=c1')).rejects.toThrow('state');
});
