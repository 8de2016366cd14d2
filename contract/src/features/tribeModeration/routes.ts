import {z} from 'zod';
import {tribeRoleSchema} from '../../common/enums';
import {createPageSchema, pageQuerySchema} from '../../common/pagination';
import {
  countSchema,
  emptySchema,
  idSchema,
  tribeParamsSchema,
} from '../../common/primitives';
import type {RouteTable} from '../../common/route';
import {
  banInputSchema,
  postingRulesInputSchema,
  postingRulesSchema,
  reviewDecisionSchema,
  reviewItemSchema,
  reviewKindSchema,
  timeoutInputSchema,
  tribeActionSchema,
  tribeRestrictionSchema,
} from './schemas';

const memberParamsSchema = tribeParamsSchema.extend({userId: idSchema});

export const tribeModerationRoutes = {
  removeTribeMember: {
    method: 'DELETE',
    path: '/tribes/:tribeId/members/:userId',
    summary: 'Remove and ban a member',
    access: 'onboarded',
    params: memberParamsSchema,
    response: emptySchema,
  },
  setTribeMemberRole: {
    method: 'PUT',
    path: '/tribes/:tribeId/members/:userId/role',
    summary: 'Promote or demote a member, or transfer ownership',
    access: 'onboarded',
    params: memberParamsSchema,
    body: z.object({role: tribeRoleSchema}),
    response: emptySchema,
  },
  demoteHiddenModerators: {
    method: 'DELETE',
    path: '/tribes/:tribeId/hidden-moderators',
    summary:
      'Demote the moderators whom a block or suspension hides from the caller',
    access: 'onboarded',
    params: tribeParamsSchema,
    response: emptySchema,
  },
  banTribeMember: {
    method: 'POST',
    path: '/tribes/:tribeId/bans',
    summary: "Remove and ban a member or a message's author, with a reason",
    access: 'onboarded',
    params: tribeParamsSchema,
    body: banInputSchema,
    response: emptySchema,
  },
  timeOutTribeMember: {
    method: 'POST',
    path: '/tribes/:tribeId/timeouts',
    summary: "Stop a member or a message's author from posting for a time",
    access: 'onboarded',
    params: tribeParamsSchema,
    body: timeoutInputSchema,
    response: emptySchema,
  },
  listTribeRestrictions: {
    method: 'GET',
    path: '/tribes/:tribeId/restrictions',
    summary: 'List bans and running timeouts, newest first',
    access: 'onboarded',
    params: tribeParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(tribeRestrictionSchema),
  },
  liftTribeRestriction: {
    method: 'DELETE',
    path: '/tribes/:tribeId/restrictions/:restrictionId',
    summary: 'Lift a ban or end a timeout',
    access: 'onboarded',
    params: tribeParamsSchema.extend({restrictionId: idSchema}),
    response: emptySchema,
  },
  getPostingRules: {
    method: 'GET',
    path: '/tribes/:tribeId/posting-rules',
    summary: 'Read slow mode, moderators-only posting and blocked words',
    access: 'onboarded',
    params: tribeParamsSchema,
    response: postingRulesSchema,
  },
  updatePostingRules: {
    method: 'PATCH',
    path: '/tribes/:tribeId/posting-rules',
    summary: 'Change slow mode, moderators-only posting or blocked words',
    access: 'onboarded',
    params: tribeParamsSchema,
    body: postingRulesInputSchema,
    response: postingRulesSchema,
  },
  listReviewQueue: {
    method: 'GET',
    path: '/tribes/:tribeId/review-queue',
    summary: 'List reported or held messages, oldest first',
    access: 'onboarded',
    params: tribeParamsSchema,
    query: pageQuerySchema.extend({kind: reviewKindSchema}),
    response: createPageSchema(reviewItemSchema).extend({
      totalCount: countSchema,
    }),
  },
  reviewTribeMessage: {
    method: 'POST',
    path: '/tribes/:tribeId/review-queue/:messageId',
    summary: 'Keep, approve or remove a message',
    access: 'onboarded',
    params: tribeParamsSchema.extend({messageId: idSchema}),
    body: z.object({decision: reviewDecisionSchema}),
    response: emptySchema,
  },
  listTribeActions: {
    method: 'GET',
    path: '/tribes/:tribeId/action-log',
    summary: 'List moderation actions, newest first',
    access: 'onboarded',
    params: tribeParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(tribeActionSchema),
  },
} as const satisfies RouteTable;
