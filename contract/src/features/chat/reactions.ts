import {z} from 'zod';

/** A closed set, so that a reaction needs no moderation and a message's counts stay small. Most used first. */
// prettier-ignore
export const REACTION_EMOJIS = [
  '👍', '❤️', '😂', '😍', '🙌', '🔥',
  '🎉', '👏', '🙏', '💯', '✨', '👀',
  '😊', '🤩', '🥳', '😎', '🤗', '😅',
  '😮', '🤯', '🤔', '😢', '😭', '😴',
  '👋', '🙋', '🤝', '💪', '🤞', '👎',
  '✅', '❌', '❓', '📍', '⏰', '🚗',
  '🎶', '💃', '🕺', '📸', '🎨', '🏃',
  '☕', '🍻', '🍕', '☀️', '🌧️', '⛰️',
] as const;

export const reactionEmojiSchema = z.enum(REACTION_EMOJIS, {
  error: 'must be one of the supported reaction emojis',
});
export type ReactionEmoji = z.infer<typeof reactionEmojiSchema>;
