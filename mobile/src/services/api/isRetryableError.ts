import {ApiError} from '@samewhere/contract';

/** False for a refusal that the same request would meet again. */
export function isRetryableError(error: unknown) {
  return (
    !(error instanceof ApiError) ||
    error.statusCode >= 500 ||
    error.code === 'rate_limited'
  );
}
