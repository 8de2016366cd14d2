import {expect, test} from 'vitest';
import {isolateBidi} from '.';

test.each([
  ['keeps a right-to-left name', 'ليلى', 'ليلى'],
  ['keeps the joiner of an emoji sequence', '👩\u200D🎤', '👩\u200D🎤'],
  ['removes a directional override', 'Ivo\u202E', 'Ivo'],
  ['removes unbalanced isolates', '\u2069Ivo\u2067', 'Ivo'],
  ['replaces paragraph separators', 'a\r\nb\u2029c', 'a b c'],
])('%s inside the isolate', (_, text, expected) => {
  expect(isolateBidi(text)).toBe(`\u2068${expected}\u2069`);
});
