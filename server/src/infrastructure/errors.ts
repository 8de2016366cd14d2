import {ApiError, type ErrorCode} from '@samewhere/contract';
import type {FastifyBaseLogger, FastifyError} from 'fastify';
import type {z} from 'zod';
import {DatabaseUnavailableError} from './database/database';

const FOREIGN_KEY_VIOLATION = '23503';
const URL_ERROR_CODES = ['FST_ERR_BAD_URL', 'FST_ERR_MAX_PARAM_LENGTH'];

const ERROR_CODE_BY_STATUS_CODE: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

export function createValidationError(field: string, problem: string) {
  return new ApiError('validation_failed', `${field}: ${problem}`, {field});
}

/** Describes the first issue. `inputName` names an issue with the input as a whole. */
export function convertZodError(
  {issues: [issue]}: z.ZodError,
  inputName: string,
) {
  return createValidationError(
    String(issue?.path[0] ?? inputName),
    issue?.message ?? 'is invalid',
  );
}

/** Converts any thrown value to what a client may see, and logs faults of the server. */
export function convertToApiError(error: unknown, logger: FastifyBaseLogger) {
  if (error instanceof ApiError) {
    return error;
  }
  const {statusCode = 500, code, message} = error as FastifyError;
  if (code === FOREIGN_KEY_VIOLATION) {
    logger.warn({err: error}, 'write raced a deletion');
    return new ApiError('not_found', 'a referenced record no longer exists');
  }
  if (statusCode < 500) {
    const errorCode = ERROR_CODE_BY_STATUS_CODE[statusCode];
    const inputName = URL_ERROR_CODES.includes(code) ? 'url' : 'body';
    return errorCode
      ? new ApiError(errorCode, message)
      : createValidationError(inputName, message);
  }
  logger.error({err: error}, 'request failed');
  return error instanceof DatabaseUnavailableError
    ? new ApiError('service_unavailable', 'the database is unavailable')
    : new ApiError('internal_error', 'unexpected server error');
}
