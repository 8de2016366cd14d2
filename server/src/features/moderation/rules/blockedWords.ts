import {LRUCache} from 'lru-cache';
import {foldText} from './normalization';

/** Scripts whose words or particles are not separated by spaces, so that no word boundary is visible. */
const UNSPACED_CHARACTER =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;

// A token is a word of a spaced script, or one character of an unspaced script, or one symbol such as an emoji.
const TOKEN = new RegExp(
  `(?:(?!${UNSPACED_CHARACTER.source})[\\p{L}\\p{N}\\p{M}])+|[\\p{L}\\p{N}\\p{S}]\\p{M}*`,
  'gu',
);

// Lowercasing alone leaves "STRASSE" and "İZMİR" different from "straße" and "izmir".
function removeCase(foldedText: string) {
  return foldedText.toUpperCase().replaceAll('I\u0307', 'I');
}

function splitTokens(text: string): string[] {
  return text.match(TOKEN) ?? [text];
}

/** Puts a space on both sides of every token, so that a substring search matches only whole tokens. */
function delimitTokens(tokens: string[]) {
  return ` ${tokens.join(' ')} `;
}

const tokensByWord = new LRUCache<string, string[]>({
  max: 20_000,
  memoMethod: word => splitTokens(removeCase(foldText(word))),
});

/** Reports whether `text` contains one of `blockedWords` as a whole word or phrase. */
export function containsBlockedWord(
  text: string,
  blockedWords: readonly string[],
) {
  const caselessText = removeCase(text);
  const candidates = blockedWords
    .map(word => tokensByWord.memo(word))
    .filter(tokens => tokens.every(token => caselessText.includes(token)));
  if (candidates.length === 0) {
    return false;
  }
  const delimitedText = delimitTokens(splitTokens(caselessText));
  return candidates.some(tokens =>
    delimitedText.includes(delimitTokens(tokens)),
  );
}
