import fc from 'fast-check';

const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';

/** Every field receives each of these. */
export const COMMON_BAD_VALUES = [
  'a\0b',
  'a\ud800b',
  'x'.repeat(5000),
  2 ** 53 - 1,
  null,
  [{}],
];

// prettier-ignore
const TEXT_FRAGMENTS = [
  '\0', '\udc00', ' ', '\r\n', '\u0085', '\u2028', '\u202e', '\u200b', '\ufeff', '\uffff', '\u0301'.repeat(20), 'İ', 'ß', 'ﷺ', '👩‍👩‍👧',
  "'", '"', '\\', '\\u0000', '%', '_', ',', '{', '}', 'NULL', '$1', '$&', '@', '(', '*', '<b>', '__proto__', 'constructor',
];
// prettier-ignore
const NUMBERS = [0, 1, 2, -1, 0.5, 100, 101, 5000, 10_080, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308, -1e308];
// prettier-ignore
const DATES = [
  '0000-01-01', '1899-12-31', '1900-01-01', '2000-02-29', '2100-02-29', '2999-12-30', '2999-12-31', '9999-12-31',
  // Lisbon's clocks change on these days.
  '2099-03-29', '2099-10-25',
];
const TIMES = ['00:00', '01:00', '01:30', '02:00', '23:59', '24:00'];
const INSTANTS = [
  ...DATES.map(date => `${date}T23:59:59.999Z`),
  '2027-01-01T00:00Z',
  `2027-01-01T00:00:00.${'9'.repeat(300)}Z`,
];

/** Well-formed cursors of every sort key shape, with extreme contents. */
export const FORGED_CURSORS = [
  ...[INSTANTS[0], ...INSTANTS.slice(-5)].flatMap(instant => [
    [instant, UNKNOWN_ID],
    [false, instant, UNKNOWN_ID],
    [2, instant, UNKNOWN_ID],
  ]),
  ...[-1, 2 ** 31, 2 ** 53 - 1].flatMap(number => [
    number,
    [number, UNKNOWN_ID],
    [number, '1'],
  ]),
  UNKNOWN_ID,
  ['\0', '\0'],
  null,
].map(sortKey => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...TEXT_FRAGMENTS),
    fc.string({unit: 'binary', maxLength: 3}),
    fc.constant('gate'),
  ),
  maxLength: 8,
});
const base64Arbitrary = fc
  .uint8Array({minLength: 32, maxLength: 32})
  .map(bytes => Buffer.from(bytes).toString('base64'));
const numberArbitrary = fc.constantFrom(...NUMBERS);
const dateArbitrary = fc.constantFrom(...DATES);
const localTimeArbitrary = fc
  .tuple(dateArbitrary, fc.constantFrom(...TIMES))
  .map(parts => parts.join('T'));

export const localTimeRangeArbitrary = fc
  .tuple(dateArbitrary, fc.constantFrom(...TIMES), fc.constantFrom(...TIMES))
  .map(([date, start, end]) => ({
    startLocal: `${date}T${start}`,
    endLocal: `${date}T${end}`,
  }));

/** Mostly values of the field's own type, which can pass validation; `knownIds` name rows of every table. */
export function createValueArbitrary(
  fieldName: string,
  knownIds: unknown[],
  enumValues?: unknown[],
) {
  const idArbitrary = fc.constantFrom(UNKNOWN_ID, ...knownIds);
  const arbitraryByName: [RegExp, fc.Arbitrary<unknown>][] = [
    [/^cityId$/, fc.constantFrom('0', '2193733', '999999999')],
    [/^email$/, fc.stringMatching(/^ ?[\w'+.-]{1,70}@(a-\.)?Example\.com$/)],
    [/^code$/, fc.stringMatching(/^\s?\d{3}\s?\d{3}$/)],
    [/(publicKey|ciphertext)$/i, base64Arbitrary],
    [/Id$/, idArbitrary],
    [/Ids$/, fc.array(idArbitrary, {maxLength: 3})],
    [/^cursor$/, fc.constantFrom(...FORGED_CURSORS)],
    [/Local$/, localTimeArbitrary],
    [/Date$/, dateArbitrary],
    [
      /(limit|capacity|[rR]evision|Sequence|Count|Index|Age|Minutes)$/,
      numberArbitrary,
    ],
    [/(Options|Words)$/, fc.array(textArbitrary, {maxLength: 4})],
    [/^(is|remove|erase|muted|social|romantic)/, fc.boolean()],
  ];
  const sameTypeArbitrary = enumValues
    ? fc.constantFrom(...enumValues)
    : (arbitraryByName.find(([pattern]) => pattern.test(fieldName))?.[1] ??
      textArbitrary);
  return fc.oneof(
    {arbitrary: sameTypeArbitrary, weight: 8},
    fc.oneof(textArbitrary, numberArbitrary, fc.constant(undefined)),
    fc.jsonValue({maxDepth: 2}),
  );
}

/** The key path of every value nested in `value`. */
export function listPaths(value: unknown, path: string[] = []): string[][] {
  return typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) => [
        [...path, key],
        ...listPaths(child, [...path, key]),
      ])
    : [];
}

/** Returns a copy of `container` that has `value` at the key path. */
export function replaceValue(
  container: unknown,
  [key, ...remainingPath]: string[],
  value: unknown,
): unknown {
  if (key === undefined) {
    return value;
  }
  const copy: Record<string, unknown> = Object.assign(
    Array.isArray(container) ? [] : {},
    container,
  );
  copy[key] = replaceValue(copy[key], remainingPath, value);
  return copy;
}
