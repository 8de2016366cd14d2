const WHOLE_NUMBER = /^(\d+|\d{1,3}([\s,.'’]\d{3})+)$/;
// Arabic-Indic and Persian digits, which number pads produce in those locales. Both ranges start at a multiple of 16.
const EASTERN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Reads "1000", "1,000" or "1 000". Returns null for empty text and NaN for anything else. */
export function parseOptionalInteger(text: string) {
  const digits = text
    .normalize('NFKC')
    .replace(EASTERN_DIGIT, digit => String(digit.charCodeAt(0) % 16))
    .trim();
  if (digits === '') {
    return null;
  }
  return WHOLE_NUMBER.test(digits) ? Number(digits.replace(/\D/g, '')) : NaN;
}
