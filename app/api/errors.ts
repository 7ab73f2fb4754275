import type { Schemas } from './types';

/** The API refused a request with its own error body. */
export class ApiError extends Error {
  readonly code: string;
  readonly fieldErrors: Record<string, string[]>;

  constructor(
    readonly status: number,
    body: Schemas['Error'],
  ) {
    super(body.message);
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? {};
  }
}

/** No usable response arrived: no connection, a timeout, or a reply that is not the API's own. */
export class NetworkError extends Error {}
