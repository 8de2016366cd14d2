import anyAscii from 'any-ascii';

const EXPANSION_BY_ABBREVIATION = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);

// Accents, and the optional vowel marks of Hebrew and Arabic. Marks in other scripts are part of the spelling.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;

function foldLetters(text: string) {
  return (
    text
      .normalize('NFKD')
      .replace(OPTIONAL_MARKS, '')
      // Letters such as ł, ø, đ, ß and ı have no decomposition. U+02B9 to U+02BF are apostrophes.
      .replace(/(?![A-Za-z])\p{Script=Latin}|[\u02b9-\u02bf]/gu, letter =>
        anyAscii(letter),
      )
      .toLowerCase()
      .replaceAll('ς', 'σ')
  );
}

/** Splits a name or a query into words without case, accents or punctuation. */
export function splitSearchWords(text: string): string[] {
  return foldLetters(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Joins words without a separator, so that "Xi'an", "xi an" and "xian" have the same key. */
export function buildSearchKey(words: string[]) {
  // The last word of a query may be unfinished: "st" can still become "stockholm".
  return words
    .map(
      (word, index) =>
        (index < words.length - 1 && EXPANSION_BY_ABBREVIATION.get(word)) ||
        word,
    )
    .join('');
}
