import {routes} from '@samewhere/contract';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {createCitySearch} from './searchCities';

export function registerCityRoutes({context, router}: FeatureHost) {
  const searchCities = createCitySearch(context);
  router.handleRoute(routes.searchCities, ({query}) => searchCities(query));
}
