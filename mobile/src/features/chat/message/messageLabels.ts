import type {ErrorBody, HoldReason, TribeMessage} from '@samewhere/contract';
import {isolateBidi} from '../../../formatting';
import {getErrorCodeMessage} from '../../../services';

/** One line for a quote or the pin bar. */
export function summarizeMessage({text, pollOptions}: TribeMessage) {
  return text ? `${pollOptions ? 'Poll: ' : ''}${isolateBidi(text)}` : 'Photo';
}

export function describeTombstone({status, removedBy}: TribeMessage) {
  if (status === 'hidden') {
    return 'Message hidden while it is reviewed';
  }
  return removedBy === 'author'
    ? 'Message deleted'
    : 'Message removed by a moderator';
}

const HOLD_EXPLANATIONS: Partial<Record<HoldReason, string>> = {
  link: 'Links from new members are checked first.',
  phone: 'Phone numbers from new members are checked first.',
  payment: 'Payment requests from new members are checked first.',
  blocked_word: 'It has a word that this tribe checks first.',
};

export function explainHold(reason: HoldReason) {
  return `Only you can see this. ${HOLD_EXPLANATIONS[reason] ?? 'It may break the community rules.'}`;
}

export function explainRefusal({code, ...details}: ErrorBody) {
  return details.rule === 'repeat'
    ? "You've just sent this several times. Wait 30 seconds."
    : getErrorCodeMessage(code, details);
}
