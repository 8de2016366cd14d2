import {routes} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {FeatureHost} from '../../infrastructure/featureHost';

export function registerSystemRoutes({context, router, fastify}: FeatureHost) {
  router.handleRoute(routes.checkHealth, async () => {
    await context.database.execute(sql`SELECT 1`);
    return {status: 'ok' as const};
  });

  router.handleRoute(routes.getServerInfo, () => ({
    supportEmail: context.config.supportEmail,
    supportsAppleSignIn: context.appleClient !== null,
  }));

  fastify.get('/openapi.json', {schema: {hide: true}}, () => fastify.swagger());
}
