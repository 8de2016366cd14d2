import {routes} from '@samewhere/contract';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {ensureCitiesImported} from './importCities';
import {searchCities} from './searchCities';

export async function registerCitiesFeature({context, router}: FeatureHost) {
  const importResult = await ensureCitiesImported(context.database);
  if (importResult) {
    context.logger.info(importResult, 'imported cities');
  }
  router.handleRoute(routes.searchCities, ({query}) =>
    searchCities(context, query),
  );
}
