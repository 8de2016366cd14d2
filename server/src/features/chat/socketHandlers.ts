import type {FeatureHost} from '../../infrastructure/featureHost';
import {pinMessage, removeMessage} from './messageActions';
import {createReadRecorder} from './readMarkers';
import {createResponseRecorder} from './responses';
import {
  createMemberRoomJoiner,
  joinLiveRoom,
  leaveRooms,
} from './roomMembership';
import {createMessageSender} from './sending/groupCommit';
import {getLiveRoom} from './subscriptions';
import {createTypingRelay} from './typing';

export function registerChatSocketHandlers({
  context,
  socketRouter,
}: FeatureHost) {
  const {database} = context;
  const sendMessage = createMessageSender(context);
  const recordRead = createReadRecorder(context);
  const recordResponse = createResponseRecorder(context);
  const relayTyping = createTypingRelay(context);

  socketRouter.handleConnect(createMemberRoomJoiner(database));

  socketRouter.handleEvent('tribe:join', ({socket, payload}) =>
    joinLiveRoom(database, socket, payload.tribeId),
  );

  socketRouter.handleEvent('tribe:leave', ({socket, payload}) => {
    leaveRooms(socket, [getLiveRoom(payload.tribeId)]);
    return {};
  });

  socketRouter.handleEvent('tribe:message', async ({userId, payload}) => ({
    message: await sendMessage(userId, payload),
  }));

  socketRouter.handleEvent('tribe:remove', async ({userId, payload}) => {
    await removeMessage(context, userId, payload);
    return {};
  });

  socketRouter.handleEvent('tribe:read', async ({userId, payload}) => {
    await recordRead({...payload, userId});
    return {};
  });

  socketRouter.handleEvent('tribe:react', ({userId, payload}) =>
    recordResponse(userId, payload),
  );

  socketRouter.handleEvent('tribe:vote', ({userId, payload}) =>
    recordResponse(userId, payload),
  );

  socketRouter.handleEvent('tribe:pin', async ({userId, payload}) => {
    await pinMessage(context, userId, payload);
    return {};
  });

  socketRouter.handleEvent('tribe:typing', async ({userId, payload}) => {
    await relayTyping(userId, payload.tribeId);
    return {};
  });
}
