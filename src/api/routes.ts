import type { paths } from './schema.gen';

type Method = 'get' | 'put' | 'post' | 'patch' | 'delete';

/** A method and a path template of openapi.yaml, such as `PATCH /tasks/{id}`. */
export type Route = {
  [Path in keyof paths]: {
    [M in Method]: paths[Path][M] extends object
      ? `${Uppercase<M>} ${Path}`
      : never;
  }[Method];
}[keyof paths];

type Operation<R> = R extends `${infer M} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<M> & Method]
  : never;

interface Json<Value> {
  content: { 'application/json': Value };
}

export type RouteParameters<R extends Route> = R extends Route
  ? (R extends `${string}{id}${string}` ? { id: string } : { id?: never }) &
      (Operation<R> extends { requestBody: Json<infer Body> }
        ? { body: Body }
        : { body?: never }) &
      (Operation<R> extends { parameters: { query?: infer Query } }
        ? { query?: Query }
        : { query?: never })
  : never;

export type ApiRequest<R extends Route = Route> = R extends Route
  ? { route: R } & RouteParameters<R>
  : never;

export type ApiResponse<R extends Route> = Operation<R> extends {
  responses: { 200: Json<infer Body> } | { 202: Json<infer Body> };
}
  ? Body
  : void;

export function resolveRoute(route: Route, id = '') {
  const [method, template] = route.split(' ');
  return { method, path: template.replace('{id}', encodeURIComponent(id)) };
}
