import { AuthRequest, ResponseType } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

const AUTHORIZATION_ENDPOINT = 'https://appleid.apple.com/auth/authorize';
/** The server's callback redirects here. */
const RETURN_URL = 'moonstep://auth/apple';

/** The body of `POST /auth/apple`. */
export interface AppleAuthorization {
  code: string;
  nonce: string;
}

export interface AppleSignIn {
  /** Resolves to null if the parent cancels. */
  authorize(): Promise<AppleAuthorization | null>;
}

async function authorize(apiUrl: string, clientId: string): Promise<AppleAuthorization | null> {
  const nonce = randomUUID();
  const request = new AuthRequest({
    clientId,
    redirectUri: `${apiUrl}/auth/apple/callback`,
    responseType: ResponseType.Code,
    scopes: ['email'],
    usePKCE: false,
    extraParams: {
      response_mode: 'form_post',
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    },
  });

  // `promptAsync` would wait for `redirectUri`, which Apple requires to be an HTTPS address.
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint: AUTHORIZATION_ENDPOINT });
  const browserResult = await openAuthSessionAsync(url, RETURN_URL);
  if (browserResult.type !== 'success') return null;

  const result = request.parseReturnUrl(browserResult.url);
  if (result.type === 'success' && result.params.code) return { code: result.params.code, nonce };
  if (result.type === 'error' && result.params.error === 'user_cancelled_authorize') return null;
  throw new Error('The return URL has no code, or its state does not match the request.');
}

export function createAppleSignIn(apiUrl: string, clientId?: string): AppleSignIn | null {
  return clientId ? { authorize: () => authorize(apiUrl, clientId) } : null;
}
