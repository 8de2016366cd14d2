import type {HoldReason} from '@samewhere/contract';
import {containsBlockedWord} from './blockedWords';
import {isInsult} from './insults';
import {foldText, normalizeWords} from './normalization';
import {isSexual} from './sexualContent';
import {containsSlur} from './slurs';
import {containsLink, containsPhoneNumber, isPaymentRequest} from './spam';
import {isThreat} from './threats';

export interface ModerationContext {
  blockedWords: readonly string[];
  /** Enables the link, phone and payment rules. */
  isNewMember: boolean;
}

/** Returns the most serious reason to hold `text` for review, or null when it can be delivered. */
export function findHoldReason(
  text: string,
  {blockedWords, isNewMember}: ModerationContext,
): HoldReason | null {
  const foldedText = foldText(text);
  const words = normalizeWords(foldedText);
  const rules: [HoldReason, () => boolean][] = [
    ['slur', () => containsSlur(words)],
    ['threat', () => isThreat(words)],
    ['sexual', () => isSexual(words)],
    ['insult', () => isInsult(words)],
    [
      'blocked_word',
      () =>
        blockedWords.length > 0 &&
        containsBlockedWord(`${foldedText} | ${words}`, blockedWords),
    ],
    ['link', () => isNewMember && containsLink(foldedText)],
    ['payment', () => isNewMember && isPaymentRequest(foldedText)],
    ['phone', () => isNewMember && containsPhoneNumber(foldedText)],
  ];
  return rules.find(([, isMatch]) => isMatch())?.[0] ?? null;
}
