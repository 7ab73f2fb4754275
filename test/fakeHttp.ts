import type { AxiosAdapter } from 'axios';

import type { Session } from '@/app/api/sessionStore';

export interface FakeRequest {
  method: string;
  url: string;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- Tests read arbitrary JSON.
  body: any;
  authorization: unknown;
}

/** Returns the response to `request`, or null to fail like a missing connection. */
export type FakeServer = (request: FakeRequest) => { status?: number; body?: unknown } | null;

export function createFakeAdapter(handleRequest: FakeServer): AxiosAdapter {
  return async (config) => {
    const response = handleRequest({
      method: config.method ?? 'get',
      url: config.url ?? '',
      body: config.data && JSON.parse(config.data),
      authorization: config.headers.Authorization,
    });
    if (!response) throw new Error('The fake network is offline.');
    const { status = 200, body } = response;
    return { status, statusText: '', headers: {}, config, data: body };
  };
}

export function buildToken(claims: object = {}): string {
  const payload = { user_id: 'user-1', exp: Date.parse('2100-01-01') / 1000, ...claims };
  return `header.${Buffer.from(JSON.stringify(payload)).toString('base64url')}.signature`;
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return { access: buildToken(), refresh: buildToken(), email: 'ada@example.com', ...overrides };
}
