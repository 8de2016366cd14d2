import {z} from 'zod';

/** An id in a request. Lowercased so that it compares equal to PostgreSQL's output. */
export const idSchema = z.guid().toLowerCase();

/** ISO 8601 instant in UTC. */
export const instantSchema = z.iso.datetime();

/** Wall-clock time in a city's time zone, such as `2027-03-20T10:00`. */
export const localDateTimeSchema = z.iso
  .datetime({local: true, precision: -1})
  .regex(/^2\d{3}-.*\d$/, 'must be a local time such as 2027-03-20T10:00');

export const countSchema = z.int32().nonnegative();

/** Response of a route that returns no data; sent as status 204. */
export const emptySchema = z.void();

/** A query parameter of comma-separated values, such as `music,art`. */
export function createCommaListSchema<Item extends z.ZodType<string, string>>(
  itemSchema: Item,
  maxCount: number,
) {
  return z
    .string()
    .transform(text => text.split(',').filter(Boolean) as z.input<Item>[])
    .pipe(z.array(itemSchema).max(maxCount));
}

export const userParamsSchema = z.object({userId: idSchema});
export const eventParamsSchema = z.object({eventId: idSchema});
export const tribeParamsSchema = z.object({tribeId: idSchema});
