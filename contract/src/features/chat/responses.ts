import type {TribeMessage} from './message';
import type {ReactionEmoji} from './reactions';

interface ReactionResponse {
  emoji: ReactionEmoji;
  isActive: boolean;
}

interface VoteResponse {
  optionIndex: number | null;
}

export type MessageResponse = ReactionResponse | VoteResponse;
type ViewerState = NonNullable<TribeMessage['viewerState']>;

function applyReaction(
  message: TribeMessage,
  viewerState: ViewerState,
  {emoji, isActive}: ReactionResponse,
): TribeMessage {
  if (viewerState.emojis.includes(emoji) === isActive) {
    return message;
  }
  const counts = new Map(
    message.reactions?.map(item => [item.emoji, item.count]),
  );
  counts.set(emoji, (counts.get(emoji) ?? 0) + (isActive ? 1 : -1));
  const reactions = [...counts]
    .filter(([, count]) => count > 0)
    .map(([key, count]) => ({emoji: key, count}));
  const emojis = isActive
    ? [...viewerState.emojis, emoji]
    : viewerState.emojis.filter(item => item !== emoji);
  return {
    ...message,
    reactions: reactions.length > 0 ? reactions : undefined,
    viewerState: {...viewerState, emojis},
  };
}

function applyVote(
  message: TribeMessage,
  viewerState: ViewerState,
  {optionIndex}: VoteResponse,
): TribeMessage {
  if (viewerState.optionIndex === optionIndex) {
    return message;
  }
  return {
    ...message,
    pollOptions: message.pollOptions?.map(({text, voteCount}, index) => ({
      text,
      voteCount:
        voteCount +
        Number(index === optionIndex) -
        Number(index === viewerState.optionIndex),
    })),
    viewerState: {...viewerState, optionIndex},
  };
}

/**
 * Returns the viewer's message with their reaction or vote applied, or the same object when nothing changes.
 * The server stores this result, and the app displays it until the acknowledgement.
 */
export function applyResponse(
  message: TribeMessage,
  response: MessageResponse,
) {
  const viewerState = message.viewerState ?? {emojis: [], optionIndex: null};
  return 'emoji' in response
    ? applyReaction(message, viewerState, response)
    : applyVote(message, viewerState, response);
}
