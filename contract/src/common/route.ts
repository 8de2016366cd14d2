import type {z} from 'zod';

/** Who may call a route. `onboarded` is a signed-in user who has a profile. */
export type RouteAccess = 'public' | 'signedIn' | 'onboarded' | 'admin';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: RouteAccess;
  allowsSuspended?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

export type RouteTable = Record<string, RouteDefinition>;

type RequestPart<Route> = keyof Route & ('params' | 'query' | 'body');

type OptionalRequestPart<Route> = {
  [Part in RequestPart<Route>]: Record<never, never> extends z.input<
    Route[Part]
  >
    ? Part
    : never;
}[RequestPart<Route>];

/** What a client passes. A part whose fields are all optional may be omitted. */
export type RouteInput<Route> = {
  [Part in Exclude<RequestPart<Route>, OptionalRequestPart<Route>>]: z.input<
    Route[Part]
  >;
} & {[Part in OptionalRequestPart<Route>]?: z.input<Route[Part]>};

/** What a handler receives after validation. */
export type ParsedRouteInput<Route> = {
  [Part in RequestPart<Route>]: z.output<Route[Part]>;
};

export type RouteResponse<Route extends RouteDefinition> = z.output<
  Route['response']
>;
