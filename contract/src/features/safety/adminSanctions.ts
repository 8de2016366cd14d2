import {z} from 'zod';
import {createPageSchema, pageQuerySchema} from '../../common/pagination';
import {
  emptySchema,
  idSchema,
  instantSchema,
  userParamsSchema,
} from '../../common/primitives';
import type {RouteTable} from '../../common/route';
import {userSummarySchema} from '../../common/summaries';
import {createRequiredTextSchema} from '../../common/text';
import {moderationActionTypeSchema} from '../tribeModeration';

export const MAX_SUSPENSION_REASON_LENGTH = 300;

export const suspensionInputSchema = z.object({
  /** Shown to the suspended user. */
  reason: createRequiredTextSchema(MAX_SUSPENSION_REASON_LENGTH),
});

const suspensionSchema = z.object({
  userId: idSchema,
  /** Null for an account that was deleted while suspended. */
  user: userSummarySchema.nullable(),
  reason: z.string(),
  suspendedAt: instantSchema,
});
export type Suspension = z.infer<typeof suspensionSchema>;

export const loggedActionSchema = z.object({
  id: idSchema,
  action: moderationActionTypeSchema,
  /** Null for an automatic action and for a deleted account. */
  actor: userSummarySchema.nullable(),
  targetUser: userSummarySchema.nullable(),
  tribeName: z.string().nullable(),
  detail: z.string(),
  createdAt: instantSchema,
});
export type LoggedAction = z.infer<typeof loggedActionSchema>;

/** `all` adds automatic actions and those of tribe moderators. */
const actionLogScopeSchema = z.enum(['admins', 'all']);
export type ActionLogScope = z.infer<typeof actionLogScopeSchema>;

export const adminSanctionRoutes = {
  listSuspensions: {
    method: 'GET',
    path: '/admin/suspensions',
    summary: 'List suspended accounts, newest first',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(suspensionSchema),
  },
  suspendUser: {
    method: 'PUT',
    path: '/admin/suspensions/:userId',
    summary: 'Suspend a user without a report',
    access: 'admin',
    params: userParamsSchema,
    body: suspensionInputSchema,
    response: emptySchema,
  },
  liftSuspension: {
    method: 'DELETE',
    path: '/admin/suspensions/:userId',
    summary: 'Lift a suspension',
    access: 'admin',
    params: userParamsSchema,
    response: emptySchema,
  },
  listLoggedActions: {
    method: 'GET',
    path: '/admin/action-log',
    summary: 'List moderation actions, newest first',
    access: 'admin',
    query: pageQuerySchema.extend({scope: actionLogScopeSchema.default('all')}),
    response: createPageSchema(loggedActionSchema),
  },
} as const satisfies RouteTable;
