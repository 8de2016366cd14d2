import type {MessageRow} from '../../chat/messageRows';

export type MessageText = Pick<MessageRow, 'text' | 'pollOptions'>;

/** Everything that the author wrote: the text, then each poll option on its own line. */
export function getFullMessageText({text, pollOptions}: MessageText) {
  const optionLines = (pollOptions ?? []).map(option => `• ${option.text}`);
  return [text, ...optionLines].join('\n');
}
