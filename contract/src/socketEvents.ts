import type {z} from 'zod';
import {ApiError, type ErrorBody} from './common/errors';
import {chatClientEvents, chatServerEvents} from './features/chat';
import {
  conversationClientEvents,
  conversationServerEvents,
  type DeliveryReceipt,
} from './features/conversations';
import {notificationServerEvents} from './features/notifications';
import {systemServerEvents} from './features/system';
import {tribeServerEvents} from './features/tribes';

/** Events that a client sends. `result` holds the fields of a successful acknowledgement. */
export const clientEvents = {
  ...chatClientEvents,
  ...conversationClientEvents,
} satisfies Record<string, {payload: z.ZodType; result: z.ZodType}>;

/** Events that the server sends, each with its payload. */
export const serverEvents = {
  ...chatServerEvents,
  ...conversationServerEvents,
  ...notificationServerEvents,
  ...systemServerEvents,
  ...tribeServerEvents,
} satisfies Record<string, z.ZodType>;

type ClientEvents = typeof clientEvents;
export type ClientEventName = keyof ClientEvents;
export type ClientEventInput<Name extends ClientEventName> = z.input<
  ClientEvents[Name]['payload']
>;
export type ClientEventPayload<Name extends ClientEventName> = z.output<
  ClientEvents[Name]['payload']
>;
export type ClientEventResult<Name extends ClientEventName> = z.output<
  ClientEvents[Name]['result']
>;

export type ServerEventName = keyof typeof serverEvents;
export type ServerEventPayload<Name extends ServerEventName> = z.output<
  (typeof serverEvents)[Name]
>;
export type ServerEventListeners = {
  [Name in ServerEventName]: Name extends 'dm:deliver'
    ? (
        payload: ServerEventPayload<Name>,
        acknowledge: (receipt: DeliveryReceipt) => void,
      ) => void
    : (payload: ServerEventPayload<Name>) => void;
};

export type Acknowledgement<Result = unknown> =
  ({ok: true} & Result) | ({ok: false} & ErrorBody);

/** Returns the result of a successful acknowledgement and throws an `ApiError` otherwise. */
export function unwrapAcknowledgement<Result>(
  acknowledgement: Acknowledgement<Result>,
): Result {
  const {ok, ...fields} = acknowledgement;
  if (!ok) {
    throw ApiError.fromBody(fields as ErrorBody);
  }
  return fields as Result;
}
