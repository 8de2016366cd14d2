import {idSchema, routes} from '@samewhere/contract';
import {
  buildPage,
  decodeCursor,
} from '../../infrastructure/database/pagination';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {mapUserSummary} from '../profiles/userSummary';
import {getMessage, listChanges, listMessages} from './history';
import {assertCanRead, getParticipant} from './participants';
import {listReactors, listSenders} from './repository';

export function registerChatRoutes({context, router}: FeatureHost) {
  const {database, mediaUrls} = context;

  router.handleRoute(routes.listTribeMessages, ({viewer, params, query}) =>
    listMessages(context, {...params, viewerId: viewer.userId}, query),
  );

  router.handleRoute(routes.listTribeChanges, ({viewer, params, query}) =>
    listChanges(context, {...params, viewerId: viewer.userId}, query),
  );

  router.handleRoute(routes.getTribeMessage, ({viewer, params}) =>
    getMessage(context, viewer.userId, params),
  );

  router.handleRoute(
    routes.listMessageReactors,
    async ({viewer, params, query: {cursor, limit}}) => {
      const afterUserId = decodeCursor(cursor, idSchema);
      const message = await getMessage(context, viewer.userId, params);
      const page = {messageId: message.id, afterUserId, limit};
      return buildPage(
        message.reactions
          ? await listReactors(database, viewer.userId, page)
          : [],
        limit,
        ({user}) => user.userId,
        ({user, emojis}) => ({...mapUserSummary(mediaUrls, user), emojis}),
      );
    },
  );

  router.handleRoute(
    routes.listTribeSenders,
    async ({viewer: {userId: viewerId}, params: {tribeId}, query}) => {
      assertCanRead(await getParticipant(database, tribeId, viewerId));
      const rows = await listSenders(
        database,
        {tribeId, viewerId},
        query.userIds,
      );
      return {
        items: rows.map(({user, role}) => ({
          ...mapUserSummary(mediaUrls, user),
          role,
        })),
        nextCursor: null,
      };
    },
  );
}
