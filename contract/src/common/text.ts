import {z} from 'zod';

// With the `u` flag, \p{Cs} matches only surrogates that are not part of a pair.
const UNSTORABLE_CHARACTER = /[\0\p{Cs}]/u;
// U+2800 (blank braille pattern) renders as nothing but has no ignorable property.
const VISIBLE_CHARACTER =
  /[^\p{White_Space}\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Returns the length that forms, the API and PostgreSQL agree on. */
export function countCodePoints(text: string) {
  return Array.from(text).length;
}

export function hasVisibleCharacter(text: string) {
  return VISIBLE_CHARACTER.test(text);
}

/** Trimmed text of at most `maxLength` code points that PostgreSQL can store. May be empty. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(text => !UNSTORABLE_CHARACTER.test(text), {
      message: 'must not contain NUL or an unpaired surrogate',
      params: {rule: 'unsupported_character'},
    });
}

/** Like `createTextSchema`, with at least `minLength` code points and one visible character. */
export function createRequiredTextSchema(maxLength: number, minLength = 1) {
  return createTextSchema(maxLength)
    .refine(hasVisibleCharacter, {
      message: 'must contain a visible character',
      params: {rule: 'required'},
      abort: true,
    })
    .min(minLength);
}

export function collapseWhitespace(text: string) {
  return text.replace(/\s+/g, ' ');
}

/** Like `createRequiredTextSchema`, for a name or title: tabs, line breaks and repeated spaces become one space. */
export function createLineSchema(maxLength: number, minLength = 1) {
  return createRequiredTextSchema(maxLength)
    .overwrite(collapseWhitespace)
    .min(minLength);
}
