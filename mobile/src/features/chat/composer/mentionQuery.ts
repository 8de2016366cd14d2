import {CHAT_LIMITS, splitMentions, type Mention} from '@samewhere/contract';

/** An `@` that starts a word, followed by at most two words. An e-mail address does not match. */
const MENTION_PREFIX = /(?:^|[\s(])@((?:[^\s@]{1,40}(?: [^\s@]{1,40})?)?)$/;

export interface MentionQuery {
  /** What the user has typed after the `@`. */
  search: string;
  startIndex: number;
  endIndex: number;
}

export function findMentionQuery(
  text: string,
  caretIndex: number,
): MentionQuery | null {
  const search = MENTION_PREFIX.exec(text.slice(0, caretIndex))?.[1];
  return search === undefined
    ? null
    : {
        search,
        startIndex: caretIndex - search.length - 1,
        endIndex: caretIndex,
      };
}

export function insertMention(
  text: string,
  {startIndex, endIndex}: MentionQuery,
  {name}: Mention,
) {
  return `${text.slice(0, startIndex)}@${name} ${text.slice(endIndex).replace(/^ /, '')}`;
}

/** Those of `mentions` that the user has not edited out of `text`, each once. */
export function listRemainingMentions(
  text: string,
  mentions: readonly Mention[] = [],
) {
  const remainingMentions = new Set(
    splitMentions(text, mentions).flatMap(({mention}) => mention ?? []),
  );
  return remainingMentions.size > 0
    ? [...remainingMentions].slice(0, CHAT_LIMITS.maxMentionCount)
    : undefined;
}
