import type {SenderLabel} from '@samewhere/contract';
import type {SocketServer} from '../../../infrastructure/realtime/realtime';
import {countOpenChats} from '../subscriptions';
import {groupRecipients, type TribeAudience} from './audiences';

export interface TypingSignal {
  tribeId: string;
  authorId: string;
  sender: SenderLabel;
}

export function emitTypingEvents(
  io: SocketServer,
  audience: TribeAudience<TypingSignal>,
) {
  const {tribeId, items: signals} = audience;
  const openChatCount = countOpenChats(io, tribeId);
  const authorIds = signals.map(signal => signal.authorId);
  for (const {viewerId, hiddenUserIds, sockets} of groupRecipients(
    io,
    audience,
    authorIds,
  )) {
    for (const {authorId: userId, sender} of signals) {
      if (userId !== viewerId && !hiddenUserIds.has(userId)) {
        sockets.emit('tribe:typing', {tribeId, userId, sender, openChatCount});
      }
    }
  }
}
