import {
  ApiError,
  createApi,
  errorBodySchema,
  hasErrorCode,
  routes,
  type HttpRequest,
  type Upload,
} from '@samewhere/contract';
import axios, {type AxiosRequestConfig} from 'axios';
import {getBackoffDelayMs, waitForDelay} from '../backoff';
import type {Credentials} from '../session/credentials';
import {NetworkError} from './NetworkError';

export type ApiClient = ReturnType<typeof createApiClient>;

interface RequestOptions {
  signal?: AbortSignal;
}

const REQUEST_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 15 * 60_000;
const MAX_SERVER_ERROR_RETRY_COUNT = 3;

function convertAxiosError(error: unknown) {
  if (!axios.isAxiosError(error) || error.code === 'ERR_CANCELED') {
    return error;
  }
  if (!error.response) {
    return new NetworkError(error.message);
  }
  const {data, status} = error.response;
  const body = errorBodySchema.safeParse(data).data;
  // A response without an error body comes from a proxy or a captive portal.
  return body
    ? ApiError.fromBody(body)
    : new ApiError(
        'service_unavailable',
        `unexpected response with status=${status}`,
      );
}

function isTransientServerError(error: unknown) {
  // A failed mail delivery has already waited for the SMTP timeout.
  return (
    error instanceof ApiError &&
    error.statusCode >= 500 &&
    error.details.rule !== 'mail_delivery'
  );
}

/** Rejects with an `ApiError` or a `NetworkError`. Without `credentials`, only public routes work. */
export function createApiClient(serverUrl: string, credentials?: Credentials) {
  const http = axios.create({baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS});

  async function sendWithBackoff(
    config: AxiosRequestConfig,
    failureCount = 0,
  ): Promise<unknown> {
    try {
      const response = await http.request(config);
      return response.status === 204 ? undefined : response.data;
    } catch (axiosError) {
      const error = convertAxiosError(axiosError);
      if (
        !isTransientServerError(error) ||
        failureCount === MAX_SERVER_ERROR_RETRY_COUNT
      ) {
        throw error;
      }
      await waitForDelay(getBackoffDelayMs(failureCount));
      return sendWithBackoff(config, failureCount + 1);
    }
  }

  async function sendWithCredentials(
    config: AxiosRequestConfig,
    {getAccessToken, renewAccessToken, reportRefusal}: Credentials,
  ) {
    const sendWithToken = (token: string) =>
      sendWithBackoff({...config, headers: {Authorization: `Bearer ${token}`}});
    const accessToken = getAccessToken();
    try {
      return await sendWithToken(accessToken).catch(async error => {
        if (!hasErrorCode(error, 'unauthenticated')) {
          throw error;
        }
        return sendWithToken(await renewAccessToken(accessToken));
      });
    } catch (error) {
      reportRefusal(error);
      throw error;
    }
  }

  function sendRequest(
    {route, url, body}: HttpRequest,
    options?: AxiosRequestConfig,
  ) {
    const config = {...options, method: route.method, url, data: body};
    return credentials && route.access !== 'public'
      ? sendWithCredentials(config, credentials)
      : sendWithBackoff(config);
  }

  return {
    // axios declares a form content type for a write without a body, which the server refuses.
    ...createApi<RequestOptions>((request, options) =>
      sendRequest(
        {
          ...request,
          body:
            request.route.method === 'GET' ? undefined : (request.body ?? {}),
        },
        options,
      ),
    ),
    /** `onProgress` receives the sent fraction, from 0 to 1. */
    uploadFile: (
      form: FormData,
      {
        signal,
        onProgress,
      }: RequestOptions & {onProgress?: (fraction: number) => void} = {},
    ) =>
      sendRequest(
        {route: routes.createUpload, url: routes.createUpload.path, body: form},
        {
          signal,
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({progress = 0}) => onProgress?.(progress),
        },
      ) as Promise<Upload>,
  };
}
