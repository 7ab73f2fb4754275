import { buildSession, buildToken, createFakeAdapter, type FakeServer } from '@/test/fakeHttp';

import { createAuthenticatedTransport } from '../authenticatedTransport';
import { createTransport } from '../client';

const NEW_ACCESS_TOKEN = buildToken({ jti: 'new' });

const buildError = (status: number, code: string) => ({ status, body: { code, message: '' } });

/** Sends one request to a server that refuses the stored access token. */
async function sendRequest(refreshResponse: ReturnType<FakeServer>) {
  const adapter = createFakeAdapter(({ url, authorization }) => {
    if (url === '/auth/refresh') return refreshResponse;
    const isAuthorized = authorization === `Bearer ${NEW_ACCESS_TOKEN}`;
    return isAuthorized ? { body: { isOk: true } } : buildError(401, 'token_not_valid');
  });
  const onUnauthorized = jest.fn();
  const transport = createAuthenticatedTransport(
    createTransport('http://api.invalid', adapter),
    buildSession(),
    onUnauthorized,
  );
  const result = await transport({ url: '/account' }).catch((error: unknown) => error);
  return { result, onUnauthorized };
}

test('repeats a refused request with a refreshed token', async () => {
  const { result } = await sendRequest({ body: { access: NEW_ACCESS_TOKEN } });

  expect(result).toEqual({ isOk: true });
});

test('reports the code of a refused refresh', async () => {
  const { onUnauthorized } = await sendRequest(buildError(401, 'account_deleted'));

  expect(onUnauthorized).toHaveBeenCalledWith('account_deleted');
});

test.each([
  ['no response', null],
  ['a 429', buildError(429, 'throttled')],
  ['a 500', buildError(500, 'internal_server_error')],
  ['the 401 of a proxy', { status: 401, body: '<html>' }],
])('keeps the session when the refresh gets %s', async (_, refreshResponse) => {
  const { onUnauthorized } = await sendRequest(refreshResponse);

  expect(onUnauthorized).not.toHaveBeenCalled();
});
