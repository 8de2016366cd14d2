import type {City} from '@samewhere/contract';

/** "Maine, United States", which tells namesakes apart; only the country when the region has the city's name. */
export function formatCityArea({
  name,
  region,
  country,
}: Pick<City, 'name' | 'region' | 'country'>) {
  return region && region !== name ? `${region}, ${country}` : country;
}
