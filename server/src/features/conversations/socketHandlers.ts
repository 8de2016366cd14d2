import type {FeatureHost} from '../../infrastructure/featureHost';
import {createPresence} from './presence';
import {relayMessage} from './relay';

export function registerConversationSocketHandlers({
  context,
  socketRouter,
}: FeatureHost) {
  const presence = createPresence(context);

  socketRouter.handleEvent('dm:send', async ({userId, payload}) => {
    await relayMessage(context, userId, payload);
    return {};
  });
  socketRouter.handleEvent('presence:list', async ({userId}) => ({
    userIds: await presence.listOnlinePeerIds(userId),
  }));
  socketRouter.handleConnect(socket =>
    presence.announceOnline(socket.data.userId),
  );
  socketRouter.handleDisconnect(socket =>
    presence.announceOffline(socket.data.userId),
  );
}
