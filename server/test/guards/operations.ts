import {
  ApiError,
  clientEvents,
  errorBodySchema,
  routes,
  type ErrorBody,
  type RouteDefinition,
} from '@samewhere/contract';
import {z} from 'zod';
import {createPhotoFile} from '../mediaFiles';
import {connectTestSocket, type TestSocket} from '../testSocket';
import {WAIT_TIMEOUT_MS} from '../waitTimeout';

type InputPart = 'params' | 'query' | 'body' | 'form' | 'file' | 'payload';

/** The input of an operation: a route, named `METHOD /path`, or a socket event. */
export type OperationInput = Partial<
  Record<InputPart, Record<string, unknown>>
>;

interface OperationResult {
  /** `ok`, an error code, or `status_404` and the like for a refusal that has no JSON body. */
  outcome: string;
  error?: ErrorBody;
  /** The response body or the acknowledgement. */
  text: string;
}

const PHOTO = new Uint8Array(await createPhotoFile({width: 8, height: 8}));

/** The input schemas of every operation in the contract. */
export const CONTRACT_OPERATIONS = new Map<
  string,
  Partial<Record<InputPart, z.ZodType>>
>([
  ...Object.values<RouteDefinition>(routes).map(
    ({method, path, params, query, body}) =>
      [`${method} ${path}`, {params, query, body}] as const,
  ),
  ...Object.entries(clientEvents).map(
    ([name, {payload}]) => [name, {payload}] as const,
  ),
]);

/** Every top-level field that the contract declares for the operation, optional ones included. */
export function listContractFields(operationName: string) {
  return Object.entries(CONTRACT_OPERATIONS.get(operationName) ?? {}).flatMap(
    ([part, schema]) =>
      Object.entries(
        (schema && z.toJSONSchema(schema, {io: 'input'}).properties) ?? {},
      ).map(([name, definition]) => ({
        part: part as InputPart,
        name,
        enumValues:
          typeof definition === 'object' ? definition.enum : undefined,
      })),
  );
}

export const isSocketEvent = (operationName: string) =>
  !operationName.includes(' ');
export const isRead = (operationName: string) =>
  operationName.startsWith('GET ');

/** Unlike `encodeURIComponent`, writes a lone surrogate as invalid UTF-8 instead of throwing. */
function encodeComponent(value: unknown) {
  return (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''))
    .split(/\p{Cs}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

/** An array becomes a repeated parameter. */
function encodeFields(fields: Record<string, unknown> = {}) {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) =>
      [value].flat().map(item => `${name}=${encodeComponent(item)}`),
    )
    .join('&');
}

function encodeBody({body, form, file}: OperationInput) {
  if (file) {
    const formData = new FormData();
    formData.append(
      'file',
      new Blob([PHOTO], {type: encodeComponent(file.type)}),
      encodeComponent(file.name),
    );
    return formData;
  }
  if (form) {
    return new Blob([encodeFields(form)], {
      type: 'application/x-www-form-urlencoded',
    });
  }
  return body === undefined
    ? undefined
    : new Blob([JSON.stringify(body)], {type: 'application/json'});
}

function parseError(text: string) {
  return text.startsWith('{')
    ? errorBodySchema.safeParse(JSON.parse(text)).data
    : undefined;
}

/** Returns a function that sends any operation, with any input, as `caller`. */
export function createOperationSender(
  serverUrl: string,
  caller: {email: string; getAccessToken?: () => Promise<string>},
) {
  let connection: TestSocket | undefined;

  async function sendRequest(
    operationName: string,
    input: OperationInput,
  ): Promise<OperationResult> {
    const [method, pathPattern = ''] = operationName.split(' ');
    const path = pathPattern.replace(/:(\w+)/g, (_match, name: string) =>
      encodeComponent(input.params?.[name]),
    );
    const accessToken = await caller.getAccessToken?.();
    const response = await fetch(
      `${serverUrl}${path}?${encodeFields(input.query)}`,
      {
        method,
        body: encodeBody(input),
        headers: accessToken ? {authorization: `Bearer ${accessToken}`} : {},
      },
    );
    const text = await response.text();
    if (response.ok) {
      return {outcome: 'ok', text};
    }
    const error = parseError(text);
    return {outcome: error?.code ?? `status_${response.status}`, error, text};
  }

  async function emitEvent(
    eventName: string,
    payload: unknown,
  ): Promise<{ok?: boolean}> {
    try {
      if (!connection?.socket.connected) {
        connection = await connectTestSocket(
          serverUrl,
          (await caller.getAccessToken?.()) ?? '',
        );
      }
      return await connection.socket
        .timeout(WAIT_TIMEOUT_MS)
        .emitWithAck(eventName, payload);
    } catch (error) {
      if (error instanceof ApiError) {
        return {ok: false, ...error.toBody()};
      }
      throw error;
    }
  }

  return async function sendOperation(
    operationName: string,
    input: OperationInput,
  ): Promise<OperationResult> {
    if (!isSocketEvent(operationName)) {
      return sendRequest(operationName, input);
    }
    const acknowledgement = await emitEvent(operationName, input.payload);
    const text = JSON.stringify(acknowledgement);
    const error = acknowledgement.ok
      ? undefined
      : errorBodySchema.parse(acknowledgement);
    return {outcome: error?.code ?? 'ok', error, text};
  };
}
