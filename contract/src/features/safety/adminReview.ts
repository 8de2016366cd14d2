import {z} from 'zod';
import {
  holdReasonSchema,
  reportReasonSchema,
  type ReportReason,
} from '../../common/enums';
import {createPageSchema, pageQuerySchema} from '../../common/pagination';
import {
  countSchema,
  emptySchema,
  idSchema,
  instantSchema,
} from '../../common/primitives';
import type {RouteTable} from '../../common/route';
import {
  imageSchema,
  userSummarySchema,
  videoSchema,
} from '../../common/summaries';
import {loggedActionSchema, suspensionInputSchema} from './adminSanctions';
import {reportTargetSchema} from './reports';

/** What a suspended user reads unless the admin writes a reason. */
export const DEFAULT_SUSPENSION_REASONS: Record<ReportReason, string> = {
  spam: 'Sending spam or scams.',
  harassment: 'Harassing other people.',
  inappropriate: 'Sharing inappropriate content.',
  fake: 'Using a fake profile or misleading other people.',
  other: 'Breaking the community rules.',
};

const reviewedUserSchema = userSummarySchema.extend({
  isSuspended: z.boolean(),
  isAdmin: z.boolean(),
});
export type ReviewedUser = z.infer<typeof reviewedUserSchema>;

/** The target as it was when a report was made. */
const reportedContentSchema = z.object({
  /** A display name, an event's title, or the name of the tribe or of the message's tribe. */
  title: z.string(),
  text: z.string(),
  images: z.array(imageSchema),
  video: videoSchema.nullable(),
});
export type ReportedContent = z.infer<typeof reportedContentSchema>;

/** The open reports about one target. `id`, `content` and `createdAt` are those of the oldest. */
const reportGroupSchema = reportTargetSchema.extend({
  id: idSchema,
  /** The reported user, or the author, host or owner. Null for a deleted account and for a small group. */
  targetUser: reviewedUserSchema.nullable(),
  /** Also true for a deleted account, whose suspension applies when its identity signs up again. */
  canSuspend: z.boolean(),
  content: reportedContentSchema,
  /** `removed` is a deleted message, a cancelled event, a closed tribe or a deleted account. */
  contentStatus: z.enum(['visible', 'hidden', 'removed']),
  reportCount: countSchema,
  /** The most frequent reason. */
  reason: reportReasonSchema,
  /** The earliest description by a reporter; empty when nobody wrote one. */
  text: z.string(),
  createdAt: instantSchema,
});
export type ReportGroup = z.infer<typeof reportGroupSchema>;

const contextMessageSchema = z.object({
  id: idSchema,
  author: userSummarySchema.nullable(),
  text: z.string(),
  hasImage: z.boolean(),
  createdAt: instantSchema,
});
export type ContextMessage = z.infer<typeof contextMessageSchema>;

const userRecordSchema = z.object({
  createdAt: instantSchema,
  actionedReportCount: countSchema,
  dismissedReportCount: countSchema,
  suspensionCount: countSchema,
  /** The latest sanctions, by admins and by tribe moderators. */
  actions: z.array(loggedActionSchema),
});
export type UserRecord = z.infer<typeof userRecordSchema>;

const reportDetailSchema = reportGroupSchema.extend({
  /** The tribe of a reported message. */
  tribeId: idSchema.nullable(),
  earlierMessages: z.array(contextMessageSchema),
  laterMessages: z.array(contextMessageSchema),
  reports: z.array(
    z.object({
      id: idSchema,
      /** Null for a deleted account, and when the report is about the caller. */
      reporter: userSummarySchema.nullable(),
      reason: reportReasonSchema,
      text: z.string(),
      /** Set when the target had changed since the previous report. */
      changedContent: reportedContentSchema.nullable(),
      createdAt: instantSchema,
    }),
  ),
  userRecord: userRecordSchema.nullable(),
});
export type ReportDetail = z.infer<typeof reportDetailSchema>;

const reportResolutionSchema = z.object({
  action: z.enum(['dismiss', 'remove_content', 'suspend_user']),
  /** For `suspend_user`. */
  reason: suspensionInputSchema.shape.reason.optional(),
  /** For `suspend_user`: also applies `remove_content`. A reported message is always removed. */
  removeContent: z.boolean().optional(),
});
export type ReportResolution = z.infer<typeof reportResolutionSchema>;

const escalatedMessageSchema = z.object({
  id: idSchema,
  tribeId: idSchema,
  tribeName: z.string(),
  isSmallGroup: z.boolean(),
  author: reviewedUserSchema.nullable(),
  text: z.string(),
  image: imageSchema.nullable(),
  holdReason: holdReasonSchema,
  createdAt: instantSchema,
});
export type EscalatedMessage = z.infer<typeof escalatedMessageSchema>;

/** `suspend_user` also removes the message. */
const heldMessageResolutionSchema = z.discriminatedUnion('action', [
  z.object({action: z.enum(['approve', 'remove_content'])}),
  suspensionInputSchema.extend({action: z.literal('suspend_user')}),
]);
export type HeldMessageResolution = z.infer<typeof heldMessageResolutionSchema>;

const adminQueueCountsSchema = z.object({
  events: countSchema,
  reports: countSchema,
  heldMessages: countSchema,
});
export type AdminQueueCounts = z.infer<typeof adminQueueCountsSchema>;

const reportParamsSchema = z.object({reportId: idSchema});

export const adminReviewRoutes = {
  getAdminQueueCounts: {
    method: 'GET',
    path: '/admin/queue-counts',
    summary: 'Count the items that wait for an admin',
    access: 'admin',
    response: adminQueueCountsSchema,
  },
  listReports: {
    method: 'GET',
    path: '/admin/reports',
    summary: 'List open reports, grouped by target, oldest first',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(reportGroupSchema),
  },
  getReport: {
    method: 'GET',
    path: '/admin/reports/:reportId',
    summary: "Read a target's open reports, its context and the user's record",
    access: 'admin',
    params: reportParamsSchema,
    response: reportDetailSchema,
  },
  resolveReport: {
    method: 'POST',
    path: '/admin/reports/:reportId/resolve',
    summary: "Decide every open report about this report's target",
    access: 'admin',
    params: reportParamsSchema,
    body: reportResolutionSchema,
    response: emptySchema,
  },
  listEscalatedMessages: {
    method: 'GET',
    path: '/admin/held-messages',
    summary: 'List the held messages that admins review, oldest first',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(escalatedMessageSchema),
  },
  resolveHeldMessage: {
    method: 'POST',
    path: '/admin/held-messages/:messageId/resolve',
    summary: 'Approve or remove a held message, or suspend its author',
    access: 'admin',
    params: z.object({messageId: idSchema}),
    body: heldMessageResolutionSchema,
    response: emptySchema,
  },
} as const satisfies RouteTable;
