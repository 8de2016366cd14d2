import {
  ApiError,
  emptySchema,
  errorBodySchema,
  type ParsedRouteInput,
  type RouteAccess,
  type RouteDefinition,
  type RouteResponse,
} from '@samewhere/contract';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {OnboardedViewer, TokenAuthenticator, Viewer} from '../viewer';

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

interface ViewerByAccess {
  public: null;
  signedIn: Viewer;
  onboarded: OnboardedViewer;
  admin: Viewer;
}

type RouteHandler<Route extends RouteDefinition> = (
  input: ParsedRouteInput<Route> & {
    viewer: ViewerByAccess[Route['access']];
    request: FastifyRequest;
  },
) => RouteResponse<Route> | Promise<RouteResponse<Route>>;

export type Router = ReturnType<typeof createRouter>;

function assertAccess(viewer: Viewer, access: RouteAccess) {
  if (access === 'admin' && !viewer.isAdmin) {
    throw new ApiError('forbidden', 'this route requires role=admin');
  }
  if (access === 'onboarded' && viewer.cityId === null) {
    throw new ApiError(
      'profile_required',
      'this route requires a profile; create one with PUT /me/profile',
    );
  }
}

function buildRouteSchema({
  summary,
  access,
  params,
  query,
  body,
  response,
}: RouteDefinition) {
  return {
    summary,
    security: access === 'public' ? [] : [{accessToken: []}],
    ...(params && {params}),
    ...(query && {querystring: query}),
    ...(body && {body}),
    response: {
      [response === emptySchema ? 204 : 200]: response,
      default: errorBodySchema,
    },
  };
}

/** Registers contract routes. A route's `access` is enforced before its body is read. */
export function createRouter(
  fastify: FastifyInstance,
  authenticateToken: TokenAuthenticator,
) {
  fastify.decorateRequest('viewer', null);

  async function authorizeRequest(
    request: FastifyRequest,
    {access, allowsSuspended}: RouteDefinition,
  ) {
    if (access !== 'public') {
      const accessToken =
        request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
      request.viewer = await authenticateToken(accessToken, {allowsSuspended});
      assertAccess(request.viewer, access);
    }
  }

  return {
    handleRoute<Route extends RouteDefinition>(
      route: Route,
      handleRequest: RouteHandler<Route>,
    ) {
      fastify.route({
        method: route.method,
        url: route.path,
        schema: buildRouteSchema(route),
        onRequest: request => authorizeRequest(request, route),
        async handler(request, reply) {
          const {params, query, body, viewer} = request;
          // The schema and the hook above have established these types.
          const input = {params, query, body, viewer, request} as Parameters<
            RouteHandler<Route>
          >[0];
          const response = await handleRequest(input);
          return route.response === emptySchema
            ? reply.code(204).send()
            : response;
        },
      });
    },
  };
}
