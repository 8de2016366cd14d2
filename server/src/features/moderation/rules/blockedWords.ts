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

/** Delimits every token with spaces, so that a substring search matches only whole tokens. */
function delimitTokens(foldedText: string) {
  // Lowercasing alone leaves "STRASSE", "ΟΔΟΣ" and "İZMİR" different from their usual lowercase spellings.
  const caselessText = foldedText.toUpperCase().replaceAll('I\u0307', 'I');
  return ` ${caselessText.match(TOKEN)?.join(' ') ?? caselessText} `;
}

const delimitedWords = new LRUCache<string, string>({
  max: 20_000,
  memoMethod: word => delimitTokens(foldText(word)),
});

/** Reports whether any spelling of a message contains one of `blockedWords` as a whole word or phrase. */
export function containsBlockedWord(
  spellings: string[],
  blockedWords: readonly string[],
) {
  if (blockedWords.length === 0) {
    return false;
  }
  const text = spellings.map(delimitTokens).join('\n');
  return blockedWords.some(word => text.includes(delimitedWords.memo(word)));
}
