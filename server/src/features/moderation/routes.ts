import {routes} from '@samewhere/contract';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {getCallerKey} from '../tribes/access';
import {demoteHiddenModerators, setMemberRole} from './memberRoles';
import {reviewMessage} from './messageDecisions';
import {
  listRestrictions,
  listReviewQueue,
  listTribeActions,
} from './moderatorLists';
import {getPostingRules, updatePostingRules} from './postingRules';
import {banMember, liftRestriction, timeOutMember} from './restrictions';

export function registerModerationRoutes({context, router}: FeatureHost) {
  router.handleRoute(routes.setTribeMemberRole, input =>
    setMemberRole(
      context,
      getCallerKey(input),
      input.params.userId,
      input.body.role,
    ),
  );
  router.handleRoute(routes.demoteHiddenModerators, input =>
    demoteHiddenModerators(context, getCallerKey(input)),
  );

  router.handleRoute(routes.removeTribeMember, input =>
    banMember(context, getCallerKey(input), {
      target: {userId: input.params.userId},
      reason: '',
      removeRecentMessages: false,
    }),
  );
  router.handleRoute(routes.banTribeMember, input =>
    banMember(context, getCallerKey(input), input.body),
  );
  router.handleRoute(routes.timeOutTribeMember, input =>
    timeOutMember(context, getCallerKey(input), input.body),
  );
  router.handleRoute(routes.listTribeRestrictions, input =>
    listRestrictions(context, getCallerKey(input), input.query),
  );
  router.handleRoute(routes.liftTribeRestriction, input =>
    liftRestriction(context, getCallerKey(input), input.params.restrictionId),
  );

  router.handleRoute(routes.getPostingRules, input =>
    getPostingRules(context, getCallerKey(input)),
  );
  router.handleRoute(routes.updatePostingRules, input =>
    updatePostingRules(context, getCallerKey(input), input.body),
  );

  router.handleRoute(routes.listReviewQueue, input =>
    listReviewQueue(context, getCallerKey(input), input.query),
  );
  router.handleRoute(routes.reviewTribeMessage, input =>
    reviewMessage(
      context,
      getCallerKey(input),
      input.params.messageId,
      input.body.decision,
    ),
  );
  router.handleRoute(routes.listTribeActions, input =>
    listTribeActions(context, getCallerKey(input), input.query),
  );
}
