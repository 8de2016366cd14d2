export const CODE_LENGTH = 6;

/** Removes whitespace and other non-digits before applying the length limit, so a pasted code keeps every digit. */
export function normalizeCode(text: string) {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** Returns the code after an edit from `previousCode` to `text`. A whole code pasted after existing digits replaces them. */
export function applyCodeEdit(previousCode: string, text: string) {
  const appendedCode = text.startsWith(previousCode)
    ? normalizeCode(text.slice(previousCode.length))
    : '';
  return appendedCode.length === CODE_LENGTH
    ? appendedCode
    : normalizeCode(text);
}
