import {ApiError, type EventInput} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {Queryable} from '../../infrastructure/database/database';
import {createValidationError} from '../../infrastructure/errors';

type LocalTimes = Pick<EventInput, 'cityId' | 'startLocal' | 'endLocal'>;

/** A local time that occurs twice, when clocks go back, converts to the later instant. */
async function convertLocalTime(
  queryable: Queryable,
  times: LocalTimes,
  field: 'startLocal' | 'endLocal',
) {
  const row = await queryable.queryOptionalRow<{
    instant: string;
    timezone: string;
    isValid: boolean;
  }>(sql`
    SELECT instant, timezone, instant AT TIME ZONE timezone = local_time AS is_valid
      FROM cities, CAST(${times[field]} AS timestamp) local_time, timezone(timezone, local_time) instant
     WHERE id = ${times.cityId}`);
  if (!row) {
    throw createValidationError(
      'cityId',
      `${times.cityId} is not a known city`,
    );
  }
  if (!row.isValid) {
    throw new ApiError(
      'nonexistent_local_time',
      `${field}: ${times[field]} is skipped by a clock change in ${row.timezone}`,
      {field},
    );
  }
  return row.instant;
}

/** Converts wall-clock times in the city to instants. An event may be in progress, but not over. */
export async function convertEventTimes(
  queryable: Queryable,
  times: LocalTimes,
  now: Date,
) {
  const startAt = await convertLocalTime(queryable, times, 'startLocal');
  const endAt = await convertLocalTime(queryable, times, 'endLocal');
  if (new Date(endAt) <= now) {
    throw new ApiError(
      'end_in_past',
      `endLocal: ${times.endLocal} is in the past`,
      {field: 'endLocal'},
    );
  }
  return {startAt, endAt};
}
