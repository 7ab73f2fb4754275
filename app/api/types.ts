import type { components, paths } from './schema.generated';

export type Schemas = components['schemas'];

type Method = 'get' | 'post' | 'delete';
type Json<T> = { content: { 'application/json': T } };

/** The paths that accept `M`. */
export type PathOf<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

export type RequestBody<P extends keyof paths> = paths[P]['post'] extends {
  requestBody: Json<infer Body>;
}
  ? Body
  : Record<string, unknown>;

export type QueryOf<P extends keyof paths> = paths[P]['get'] extends {
  parameters: { query?: infer Query };
}
  ? Query
  : never;

export type ResponseBody<P extends keyof paths, M extends Method> = paths[P][M] extends {
  responses: { 200: Json<infer Body> } | { 201: Json<infer Body> } | { 202: Json<infer Body> };
}
  ? Body
  : void;
