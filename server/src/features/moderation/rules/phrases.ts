// Building blocks for patterns over the output of `normalizeWords`. Repetition is always bounded,
// which keeps matching linear in the length of the message.

export const CLAUSE_START = '(?<=^|\\. )';
export const CLAUSE_END = '(?= \\.|$)';

/** Splits a comma-separated list that may span lines. */
export function splitList(list: string) {
  return list.split(',').map(entry => entry.trim());
}

/** Matches one entry of a comma-separated list. An entry may use regular expression syntax. */
export function matchAny(list: string) {
  return `(?:${splitList(list).join('|')})`;
}

/** Matches 0 to `maxCount` occurrences of `pattern`, each followed by a space. */
export function matchUpTo(maxCount: number, pattern = '\\w+') {
  return `(?:${pattern} ){0,${maxCount}}`;
}

/** Compiles patterns into one expression that matches any of them as whole words. */
export function compilePhrases(patterns: string[]) {
  return new RegExp(`(?:^| )(?:${patterns.join('|')})(?= |$)`);
}
