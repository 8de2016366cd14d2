import {z} from 'zod';
import {reportReasonSchema} from '../../common/enums';
import {emptySchema, idSchema} from '../../common/primitives';
import type {RouteTable} from '../../common/route';
import {createTextSchema} from '../../common/text';

export const REPORT_LIMITS = {
  maxTextLength: 500,
  maxReportsPerHour: 30,
  /** Open reports from this many current members hide a tribe message. */
  autoHideReporterCount: 3,
  /** Copied content and the reporter's description are erased this long after the decision. */
  evidenceRetentionDays: 90,
} as const;

export const reportTargetTypeSchema = z.enum([
  'user',
  'tribe_message',
  'event',
  'tribe',
]);
export type ReportTargetType = z.infer<typeof reportTargetTypeSchema>;

export const reportTargetSchema = z.object({
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const reportFormSchema = z.object({
  reason: reportReasonSchema,
  text: createTextSchema(REPORT_LIMITS.maxTextLength).default(''),
});

const reportInputSchema = reportTargetSchema.extend(reportFormSchema.shape);
export type ReportInput = z.infer<typeof reportInputSchema>;

export const reportRoutes = {
  createReport: {
    method: 'POST',
    path: '/reports',
    summary: 'Report a user, tribe message, event or tribe',
    access: 'onboarded',
    body: reportInputSchema,
    response: emptySchema,
  },
} as const satisfies RouteTable;
