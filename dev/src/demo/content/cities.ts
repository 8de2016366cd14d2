/** GeoNames ids. */
export const CITY_IDS = {
  lisbon: '2267057',
  porto: '2735943',
  berlin: '2950159',
  london: '2643743',
  newYork: '5128581',
} as const;

export type CityKey = keyof typeof CITY_IDS;
