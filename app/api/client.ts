import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ApiError, NetworkError } from './errors';
import type { PathOf, QueryOf, RequestBody, ResponseBody, Schemas } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

/** Sends one request. Rejects with `ApiError` or `NetworkError`. */
export type Transport = (config: AxiosRequestConfig) => Promise<unknown>;

function isObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

function isErrorBody(body: unknown): body is Schemas['Error'] {
  return isObject(body) && 'code' in body && 'message' in body;
}

function parseResponse({ status, data }: AxiosResponse<unknown>): unknown {
  if (status === 204) return undefined;
  if (status < 300 && isObject(data)) return data;
  if (isErrorBody(data)) throw new ApiError(status, data);
  throw new NetworkError(`The response with status ${status} did not come from the API.`);
}

function parseBinaryResponse(response: AxiosResponse<ArrayBuffer>): unknown {
  const contentType = String(response.headers['content-type']);
  if (contentType.startsWith('application/json')) {
    const data: unknown = JSON.parse(new TextDecoder().decode(response.data));
    return parseResponse({ ...response, data });
  }
  // A captive portal answers 200 with its own page.
  if (response.status === 200 && !contentType.startsWith('text/html')) {
    return new Uint8Array(response.data);
  }
  throw new NetworkError(`The response with status ${response.status} is not a file of the API.`);
}

export function createTransport(baseURL: string, adapter: AxiosAdapter): Transport {
  const http = axios.create({
    baseURL,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });
  return async (config) => {
    const response = await http.request(config).catch((cause: unknown) => {
      throw new NetworkError(`The request to ${config.url} got no response.`, { cause });
    });
    const isBinary = config.responseType === 'arraybuffer';
    return isBinary ? parseBinaryResponse(response) : parseResponse(response);
  };
}

/** The HTTP API, typed from the server's OpenAPI file. */
export class ApiClient {
  constructor(private readonly sendRequest: Transport) {}

  get<P extends PathOf<'get'>>(url: P, params?: QueryOf<P>) {
    return this.sendRequest({ method: 'get', url, params }) as Promise<ResponseBody<P, 'get'>>;
  }

  /** Downloads a file. */
  getBytes(url: PathOf<'get'>) {
    const config = { method: 'get', url, responseType: 'arraybuffer' } as const;
    return this.sendRequest(config) as Promise<Uint8Array>;
  }

  post<P extends PathOf<'post'>>(url: P, data: RequestBody<P>) {
    return this.sendRequest({ method: 'post', url, data }) as Promise<ResponseBody<P, 'post'>>;
  }

  delete<P extends PathOf<'delete'>>(url: P) {
    return this.sendRequest({ method: 'delete', url }) as Promise<ResponseBody<P, 'delete'>>;
  }
}
