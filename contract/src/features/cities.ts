import {z} from 'zod';
import {createPageSchema, pageQuerySchema} from '../common/pagination';
import {countSchema} from '../common/primitives';
import type {RouteTable} from '../common/route';
import {createTextSchema} from '../common/text';

/** A GeoNames id. */
export const cityIdSchema = z.string().regex(/^\d{1,9}$/, 'must be a city id');

export const citySchema = z
  .object({
    id: cityIdSchema,
    name: z.string(),
    region: z.string(),
    country: z.string(),
    timezone: z.string(),
  })
  .meta({id: 'City'});
export type City = z.infer<typeof citySchema>;

const citySearchResultSchema = citySchema.extend({
  upcomingEventCount: countSchema,
});
export type CitySearchResult = z.infer<typeof citySearchResultSchema>;

export const cityRoutes = {
  searchCities: {
    method: 'GET',
    path: '/cities',
    summary: 'Search cities by name',
    access: 'public',
    query: pageQuerySchema.extend({query: createTextSchema(100).default('')}),
    response: createPageSchema(citySearchResultSchema),
  },
} as const satisfies RouteTable;
