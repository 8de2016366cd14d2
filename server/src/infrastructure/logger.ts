import type {FastifyRequest} from 'fastify';
import {pino, type DestinationStream} from 'pino';
import type {Config} from './config';

export function createLogger(
  level: Config['logLevel'],
  destination?: DestinationStream,
) {
  return pino(
    {
      level,
      // At level trace, @fastify/multipart logs the request's headers, which hold the access token.
      redact: ['headers', '*.headers'],
      serializers: {
        // A URL can hold an invite code, a media signature or search text; the route pattern cannot.
        req: (request: FastifyRequest) => ({
          method: request.method,
          route: request.routeOptions.url,
        }),
        // Other properties can hold user content: pg puts the failing row in `detail`.
        err: (error: NodeJS.ErrnoException) => ({
          type: error.name,
          code: error.code,
          message: error.message,
          stack: error.stack,
        }),
      },
    },
    destination,
  );
}
