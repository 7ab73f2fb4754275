import type { AxiosAdapter } from 'axios';

import { ApiClient, createTransport } from '../client';
import { NetworkError } from '../errors';

function createApi(status: number, contentType: string, body: string): ApiClient {
  const adapter: AxiosAdapter = async (config) => ({
    status,
    statusText: '',
    headers: { 'content-type': contentType },
    config,
    data: config.responseType === 'arraybuffer' ? Uint8Array.from(Buffer.from(body)).buffer : body,
  });
  return new ApiClient(createTransport('http://api.invalid', adapter));
}

test('every request has a 15 s timeout', async () => {
  const adapter = jest.fn().mockRejectedValue(new Error('The fake network is offline.'));

  await createTransport('http://api.invalid', adapter)({ url: '/health' }).catch(() => undefined);

  expect(adapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 15_000 }));
});

test('the page of a captive portal is a network error', async () => {
  await expect(createApi(200, 'text/html', '<html>').get('/account')).rejects.toThrow(NetworkError);
});

describe('getBytes', () => {
  test('returns the bytes of the file', async () => {
    const bytes = await createApi(200, 'application/pdf', '%PDF').getBytes('/course/certificate');

    expect([...bytes]).toEqual([...Buffer.from('%PDF')]);
  });

  test('turns an error body into an ApiError', async () => {
    const api = createApi(404, 'application/json', '{"code":"not_found","message":"Missing."}');

    await expect(api.getBytes('/course/certificate')).rejects.toMatchObject({
      status: 404,
      code: 'not_found',
    });
  });

  test('does not take the page of a captive portal for the file', async () => {
    const api = createApi(200, 'text/html; charset=utf-8', '<html>');

    await expect(api.getBytes('/course/certificate')).rejects.toThrow(NetworkError);
  });
});
