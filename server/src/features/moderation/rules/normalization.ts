import {
  resolveConfusablesTransformer,
  resolveLeetSpeakTransformer,
  type SimpleTransformerContainer,
} from 'obscenity';
import {RESTORABLE_WORD, restoreSpelling} from './spelling';

const confusables = resolveConfusablesTransformer();
const leetSpeak = resolveLeetSpeakTransformer();

const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
// Unicode normalization sorts a run of combining marks in quadratic time. No language stacks this many.
const LONG_MARK_RUN = /\p{M}{16,}/gu;
// A word keeps the symbols that stand for letters; "!" is a letter only between two others.
const WORD_OR_CLAUSE_BREAK =
  /[\p{L}\p{N}@$*]+(?:![a-z]{1,4}\b)?|[.,;:!?\n()"–—]+/gu;
const SPACED_LETTERS =
  /(?<![\p{L}\p{N}])[a-z](?:[ .\-_*][a-z]){2,}(?![\p{L}\p{N}])/gu;
const IRREGULAR_TOKEN = new RegExp(
  `(?<![^ ])(?:[a-z]*[^a-z ]|${RESTORABLE_WORD})[^ ]*`,
  'g',
);
const QUANTITY = /^\$?\d+(?:[a-z]{1,2})?$/;

/** Removes differences that a reader does not see as spelling: case, character width and invisible characters. */
export function foldText(text: string) {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LONG_MARK_RUN, '')
    .normalize('NFKC')
    .toLowerCase();
}

/**
 * Rewrites the output of `foldText` as undisguised words separated by single spaces, with "." between clauses.
 * For example, "u r an 1d10t, f*ck off!" becomes "you are an idiot . fuck off .".
 */
export function normalizeWords(foldedText: string) {
  const tokens = foldedText
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’`]/g, '')
    .replace(SPACED_LETTERS, joinSpacedLetters)
    .match(WORD_OR_CLAUSE_BREAK);
  return (tokens ?? []).join(' ').replace(IRREGULAR_TOKEN, normalizeToken);
}

function joinSpacedLetters(letters: string) {
  // In "u r a b i t c h", the leading letters are words of their own.
  const leadingWords =
    /^(?:u r |r u |u )?(?:a (?!s s))?/.exec(letters)?.[0] ?? '';
  return (
    leadingWords + letters.slice(leadingWords.length).replace(/[^a-z]/g, '')
  );
}

function normalizeToken(token: string) {
  if (/^[.,;:!?\n()"–—]/.test(token)) {
    return '.';
  }
  // Quantities and words wholly in another script are not disguises.
  if (!/[a-z]/.test(token) || QUANTITY.test(token)) {
    return token;
  }
  // Outer asterisks mark emphasis; two or more trailing ones alone mask letters, as in "f***".
  const word = token.startsWith('*')
    ? token.replaceAll('*', '')
    : token.replace(/(?<!\*)\*$/, '');
  return restoreSpelling(
    transformWord(transformWord(word, confusables), leetSpeak).toLowerCase(),
  );
}

function transformWord(word: string, {transform}: SimpleTransformerContainer) {
  return word.replace(/[^a-z*]/gu, character => {
    const codePoint = transform(character.codePointAt(0) ?? 0);
    return codePoint === undefined ? '' : String.fromCodePoint(codePoint);
  });
}
