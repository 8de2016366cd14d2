import type {RouteTable} from '../common/route';

export const conversationRoutes = {} as const satisfies RouteTable;

export const conversationClientEvents = {};

export const conversationServerEvents = {};

/** What the recipient's phone answers to `dm:deliver`. */
export type DeliveryReceipt =
  {ok: true; unreadCount: number} | {ok: false; code: 'undecryptable'};
