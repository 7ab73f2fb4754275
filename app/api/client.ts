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

export function createTransport(baseURL: string, adapter: AxiosAdapter): Transport {
  const http = axios.create({
    baseURL,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });
  return (config) =>
    http.request(config).then(parseResponse, (cause: unknown) => {
      throw new NetworkError(`The request to ${config.url} got no response.`, { cause });
    });
}

/** The HTTP API, typed from the server's OpenAPI file. */
export class ApiClient {
  constructor(private readonly sendRequest: Transport) {}

  get<P extends PathOf<'get'>>(url: P, params?: QueryOf<P>) {
    return this.sendRequest({ method: 'get', url, params }) as Promise<ResponseBody<P, 'get'>>;
  }

  post<P extends PathOf<'post'>>(url: P, data: RequestBody<P>) {
    return this.sendRequest({ method: 'post', url, data }) as Promise<ResponseBody<P, 'post'>>;
  }
}
