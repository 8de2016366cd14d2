import type {FeatureHost} from '../../infrastructure/featureHost';
import {ensureCitiesImported} from './importCities';
import {registerCityRoutes} from './routes';

export async function registerCitiesFeature(host: FeatureHost) {
  const {context} = host;
  const importResult = await ensureCitiesImported(context.database);
  if (importResult) {
    context.logger.info(importResult, 'imported cities');
  }
  registerCityRoutes(host);
}
