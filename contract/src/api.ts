import type {RouteDefinition, RouteInput, RouteResponse} from './common/route';
import {routes, type RouteName} from './routes';

export interface HttpRequest {
  route: RouteDefinition;
  /** Path and query string. */
  url: string;
  body?: unknown;
}

interface UntypedInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
}

type ApiMethod<Route extends RouteDefinition, Options> =
  Record<never, never> extends RouteInput<Route>
    ? (
        input?: RouteInput<Route>,
        options?: Options,
      ) => Promise<RouteResponse<Route>>
    : (
        input: RouteInput<Route>,
        options?: Options,
      ) => Promise<RouteResponse<Route>>;

export type Api<Options = never> = {
  [Name in RouteName]: ApiMethod<(typeof routes)[Name], Options>;
};

function buildRouteUrl(
  route: RouteDefinition,
  {params = {}, query = {}}: UntypedInput,
) {
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const queryString = Object.entries(query)
    .flatMap(([name, value]) =>
      value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
    )
    .join('&');
  return queryString ? `${path}?${queryString}` : path;
}

/** Builds one typed method per route on top of any HTTP transport. */
export function createApi<Options = never>(
  sendRequest: (request: HttpRequest, options?: Options) => Promise<unknown>,
) {
  const methods = Object.entries(routes).map(([name, route]) => [
    name,
    async (input: UntypedInput = {}, options?: Options) =>
      sendRequest(
        {route, url: buildRouteUrl(route, input), body: input.body},
        options,
      ),
  ]);
  return Object.fromEntries(methods) as Api<Options>;
}
