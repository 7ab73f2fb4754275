import { ApiClient, type Transport } from './client';
import { ApiError } from './errors';
import { isAccessTokenExpired, type Session } from './sessionStore';

function isUnauthorized(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 401;
}

/**
 * Adds the access token to each request, and refreshes it when it has expired or is refused.
 * `onUnauthorized` receives the error code when the server refuses the refresh token itself.
 */
export function createAuthenticatedTransport(
  sendRequest: Transport,
  initialSession: Session,
  onUnauthorized: (code: string) => void,
): Transport {
  const publicApi = new ApiClient(sendRequest);
  let session = initialSession;

  async function refreshAccessToken(): Promise<void> {
    try {
      const { access } = await publicApi.post('/auth/refresh', { refresh: session.refresh });
      session = { ...session, access };
    } catch (error) {
      if (isUnauthorized(error)) onUnauthorized(error.code);
      throw error;
    }
  }

  const sendWithToken: Transport = (config) =>
    sendRequest({ ...config, headers: { Authorization: `Bearer ${session.access}` } });

  return async (config) => {
    if (!isAccessTokenExpired(session, new Date())) {
      try {
        return await sendWithToken(config);
      } catch (error) {
        if (!isUnauthorized(error)) throw error;
      }
    }
    await refreshAccessToken();
    return sendWithToken(config);
  };
}
