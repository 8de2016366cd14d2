import type {FeatureHost} from '../../infrastructure/featureHost';
import {announceOffline, announceOnline, listOnlinePeerIds} from './presence';
import {relayMessage} from './relay';

export function registerConversationSocketHandlers({
  context,
  socketRouter,
}: FeatureHost) {
  socketRouter.handleEvent('dm:send', async ({userId, payload}) => {
    await relayMessage(context, userId, payload);
    return {};
  });
  socketRouter.handleEvent('presence:list', async ({userId}) => ({
    userIds: await listOnlinePeerIds(context, userId),
  }));
  socketRouter.handleConnect(socket =>
    announceOnline(context, socket.data.userId),
  );
  socketRouter.handleDisconnect(socket =>
    announceOffline(context, socket.data.userId),
  );
}
