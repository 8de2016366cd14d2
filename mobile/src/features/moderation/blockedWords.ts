import {
  countCodePoints,
  hasVisibleCharacter,
  normalizeBlockedWords,
  TRIBE_MODERATION_LIMITS,
} from '@samewhere/contract';

const {maxBlockedWordCount, maxBlockedWordLength} = TRIBE_MODERATION_LIMITS;
// Commas, including the Arabic and CJK ones, semicolons and line breaks.
const SEPARATOR = /[,،，、;\n]/;

/** Adds the words or phrases in `text` to `words`, or says why they do not fit. */
export function addBlockedWords(
  words: string[],
  text: string,
): {words: string[]} | {error: string} {
  const newWords = normalizeBlockedWords(
    text.split(SEPARATOR).filter(hasVisibleCharacter),
  );
  const mergedWords = normalizeBlockedWords([...newWords, ...words]);
  if (newWords.length === 0) {
    return {error: 'Type a word or phrase.'};
  }
  if (newWords.some(word => countCodePoints(word) > maxBlockedWordLength)) {
    return {
      error: `Use at most ${maxBlockedWordLength} characters for each word or phrase.`,
    };
  }
  return mergedWords.length > maxBlockedWordCount
    ? {error: `You can block up to ${maxBlockedWordCount} words.`}
    : {words: mergedWords};
}
