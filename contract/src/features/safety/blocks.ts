import type {z} from 'zod';
import {createPageSchema, pageQuerySchema} from '../../common/pagination';
import {
  countSchema,
  emptySchema,
  instantSchema,
  userParamsSchema,
} from '../../common/primitives';
import type {RouteTable} from '../../common/route';
import {userSummarySchema} from '../../common/summaries';

const blockedUserSchema = userSummarySchema.extend({
  createdAt: instantSchema,
});
export type BlockedUser = z.infer<typeof blockedUserSchema>;

export const blockRoutes = {
  blockUser: {
    method: 'PUT',
    path: '/blocks/:userId',
    summary: 'Block a user; succeeds whether or not the user is available',
    access: 'onboarded',
    params: userParamsSchema,
    response: emptySchema,
  },
  unblockUser: {
    method: 'DELETE',
    path: '/blocks/:userId',
    summary: "Remove the caller's block of a user",
    access: 'onboarded',
    params: userParamsSchema,
    response: emptySchema,
  },
  listBlocks: {
    method: 'GET',
    path: '/blocks',
    summary: 'List the users whom the caller has blocked, newest first',
    access: 'onboarded',
    query: pageQuerySchema,
    response: createPageSchema(blockedUserSchema).extend({
      totalCount: countSchema,
    }),
  },
} as const satisfies RouteTable;
