import {messageContentSchema, planSchema} from '@samewhere/contract';
import {z} from 'zod';

const entryFields = {
  /** The entry's position in the conversation on this phone. */
  index: z.int(),
  /** Milliseconds since the epoch. */
  createdAt: z.number(),
};

const localMessageSchema = messageContentSchema.extend({
  ...entryFields,
  kind: z.literal('message'),
  id: z.string(),
  isOwn: z.boolean(),
});
export type LocalMessage = z.infer<typeof localMessageSchema>;

/** One immutable row of a conversation. */
export const historyEntrySchema = z.discriminatedUnion('kind', [
  localMessageSchema,
  z.object({...entryFields, kind: z.literal('key_change')}),
]);
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

const sendFailureSchema = z.enum([
  'offline',
  'expired',
  'undecryptable',
  'refused',
  'daily_limit',
]);
export type SendFailure = z.infer<typeof sendFailureSchema>;

/** An own message that the peer's phone has not stored. A message without an entry is sent. */
const outboxEntrySchema = z.object({
  index: z.int(),
  queuedAt: z.number(),
  /** True from the user's Send or Retry until the server first answers. */
  isFirstAttempt: z.boolean(),
  failure: sendFailureSchema.nullable(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

const planStateSchema = z.object({
  /** Each side's latest unanswered proposal. */
  ownProposalId: z.string().nullable().default(null),
  peerProposalId: z.string().nullable().default(null),
  acceptedPlan: planSchema
    .extend({proposalId: z.string(), revision: z.int()})
    .nullable()
    .default(null),
});
export type PlanState = z.infer<typeof planStateSchema>;

/** Everything mutable about one conversation. It is one row, so each change is atomic. */
export const peerRecordSchema = z.object({
  conversationId: z.string().nullable().default(null),
  pinnedKey: z.string().nullable().default(null),
  /** Nothing is sent while it is `changed`. */
  keyTrust: z.enum(['pinned', 'changed', 'verified']).default('pinned'),
  /** The history is the entries from `startIndex` up to, but excluding, `endIndex`. */
  startIndex: z.int().default(0),
  endIndex: z.int().default(0),
  lastMessage: localMessageSchema.nullable().default(null),
  /** When this phone last stored a message from the peer. */
  lastReceivedAt: z.number().nullable().default(null),
  unreadCount: z.int().default(0),
  outbox: z.array(outboxEntrySchema).default([]),
  plans: planStateSchema.prefault({}),
  draft: z.string().default(''),
});
export type PeerRecord = z.infer<typeof peerRecordSchema>;

export const EMPTY_PEER_RECORD = peerRecordSchema.parse({});

export function getDeliveryState(
  {outbox}: Pick<PeerRecord, 'outbox'>,
  {index}: HistoryEntry,
) {
  const entry = outbox.find(candidate => candidate.index === index);
  if (!entry) {
    return {status: 'sent', failure: null} as const;
  }
  return {
    status: entry.failure ? 'failed' : 'sending',
    failure: entry.failure,
  } as const;
}
