import {z} from 'zod';
import {idSchema} from '../../common/primitives';

/** The message's text contains `@` followed by `name`, the member's display name at the time. */
export const mentionSchema = z.object({userId: idSchema, name: z.string()});
export type Mention = z.infer<typeof mentionSchema>;

export interface MentionSegment {
  text: string;
  mention?: Mention;
}

/** Splits `text` at each mention. The longest name wins, so `@Ana` does not match inside `@Ana Rita`. */
export function splitMentions(text: string, mentions: readonly Mention[]) {
  const candidates = [...mentions].sort(
    (first, second) => second.name.length - first.name.length,
  );
  const segments: MentionSegment[] = [];
  let segmentStart = 0;
  for (const {index} of text.matchAll(/@/g)) {
    const mention = candidates.find(({name}) =>
      text.startsWith(name, index + 1),
    );
    if (mention && index >= segmentStart) {
      segments.push(
        {text: text.slice(segmentStart, index)},
        {text: `@${mention.name}`, mention},
      );
      segmentStart = index + 1 + mention.name.length;
    }
  }
  segments.push({text: text.slice(segmentStart)});
  return segments.filter(segment => segment.text);
}
