import {routes} from '@samewhere/contract';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {searchCities} from './searchCities';

export function registerCityRoutes({context, router}: FeatureHost) {
  router.handleRoute(routes.searchCities, ({query}) =>
    searchCities(context, query),
  );
}
