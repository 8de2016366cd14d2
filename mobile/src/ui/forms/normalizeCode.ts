import {SIGN_IN_CODE_LENGTH} from '@samewhere/contract';

/** Removes whitespace and other non-digits before applying the length limit, so a pasted code keeps every digit. */
function normalizeCode(text: string) {
  return text
    .normalize('NFKC')
    .replace(/\D/g, '')
    .slice(0, SIGN_IN_CODE_LENGTH);
}

/** Returns the code after an edit from `previousCode` to `text`. A whole code pasted after existing digits replaces them. */
export function applyCodeEdit(previousCode: string, text: string) {
  const appendedCode = text.startsWith(previousCode)
    ? normalizeCode(text.slice(previousCode.length))
    : '';
  return appendedCode.length === SIGN_IN_CODE_LENGTH
    ? appendedCode
    : normalizeCode(text);
}
