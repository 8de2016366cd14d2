import {routes, type ExploreFilter, type Mode} from '@samewhere/contract';
import type {FeatureHost} from '../../infrastructure/featureHost';
import type {OnboardedViewer} from '../../infrastructure/viewer';
import type {ExploreScope} from './candidates';
import {listExploreCards} from './cards';
import {getRomanticPreferences, saveRomanticPreferences} from './preferences';
import {createSkip, deleteAllSkips, deleteSkip} from './skips';
import {getExploreSummary} from './summary';

export function registerDiscoveryRoutes({context, router}: FeatureHost) {
  const {database, getCurrentTime} = context;

  function createScope(
    {userId: viewerId, cityId}: OnboardedViewer,
    {mode, eventId, intent}: ExploreFilter & {mode: Mode},
  ): ExploreScope {
    return {viewerId, cityId, mode, eventId, intent, now: getCurrentTime()};
  }

  router.handleRoute(routes.listExploreCards, ({viewer, query}) =>
    listExploreCards(context, createScope(viewer, query), query),
  );
  router.handleRoute(routes.getExploreSummary, ({viewer, query}) =>
    getExploreSummary(context, createScope(viewer, query)),
  );
  router.handleRoute(routes.createSkip, ({viewer, params, query}) =>
    createSkip(database, {...params, ...query, viewerId: viewer.userId}),
  );
  router.handleRoute(routes.deleteSkip, ({viewer, params, query}) =>
    deleteSkip(database, {...params, ...query, viewerId: viewer.userId}),
  );
  router.handleRoute(routes.deleteAllSkips, ({viewer, query}) =>
    deleteAllSkips(database, {...query, viewerId: viewer.userId}),
  );
  router.handleRoute(routes.getRomanticPreferences, ({viewer}) =>
    getRomanticPreferences(database, viewer.userId, getCurrentTime()),
  );
  router.handleRoute(routes.saveRomanticPreferences, ({viewer, body}) =>
    saveRomanticPreferences(context, viewer.userId, body),
  );
}
