import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createRowBuilder} from './rowBuilder';

const createMessage = (
  sequence,
  senderId,
  createdAt = '2027-05-11T09:00',
  status = 'visible',
) => ({
  id: `id-${sequence}`,
  senderId,
  sequence,
  revision: sequence,
  text: 'Hello',
  createdAt,
  status,
});
const DEFAULTS = {
  outboxEntries: [],
  hasOlderMessages: false,
  unreadRange: {afterSequence: 0, endSequence: 0},
};

test('breaks a group at another author, a pause, a new day, a removal and the unread divider', () => {
  const messages = [
    ...[1, 2, 3].map(sequence => createMessage(sequence, 'ines')),
    createMessage(4, 'ines', '2027-05-11T09:05'),
    createMessage(5, 'ines', '2027-05-12T09:00'),
    createMessage(6, 'ines', '2027-05-12T09:00'),
    createMessage(7, 'ines', '2027-05-12T09:00', 'removed'),
    createMessage(8, 'viewer', '2027-05-12T09:00'),
    createMessage(9, 'kofi', '2027-05-12T09:00'),
    createMessage(10, 'kofi', '2027-05-12T09:00'),
  ];

  const {rows} = createRowBuilder('viewer')({
    ...DEFAULTS,
    messages,
    unreadRange: {afterSequence: 5, endSequence: 9},
  });

  expect(
    rows.map(row => row.groupPosition ?? row.count ?? row.type).join(' '),
  ).toBe(
    'day first middle last single day single 2 single single single first last',
  );
});

test('reuses all 10,000 row objects when messages are added at both ends', () => {
  const buildRows = createRowBuilder('viewer');
  const messages = Array.from({length: 10_000}, (_, index) =>
    createMessage(index + 2, 'ines'),
  );
  const previousRows = new Set(
    buildRows({...DEFAULTS, messages, hasOlderMessages: true}).rows,
  );

  const {rows} = buildRows({
    ...DEFAULTS,
    messages: [
      createMessage(1, 'ines'),
      ...messages,
      createMessage(10_002, 'kofi'),
    ],
  });

  expect(
    rows.filter(row => !previousRows.has(row)).map(({key}) => key),
  ).toEqual(['day:id-1', 'id-1', 'id-10002']);
});

test('builds the same rows incrementally as from scratch after random edits', () => {
  const editArbitrary = fc.record({
    sequence: fc.integer({min: 2, max: 12}),
    senderId: fc.constantFrom('ines', 'ines', 'viewer'),
    status: fc.constantFrom('visible', 'visible', 'removed', null),
  });
  const property = fc.property(
    fc.array(editArbitrary, {minLength: 20}),
    edits => {
      const buildRows = createRowBuilder('viewer');
      const slots = [createMessage(1, 'ines')];
      for (const {sequence, senderId, status} of edits) {
        slots[sequence] =
          status &&
          createMessage(
            sequence,
            senderId,
            sequence > 8 ? '2027-05-12T09:00' : undefined,
            status,
          );
        const input = {
          ...DEFAULTS,
          messages: slots.filter(Boolean),
          unreadRange: {afterSequence: 4, endSequence: 6},
        };

        expect(buildRows(input)).toEqual(createRowBuilder('viewer')(input));
      }
    },
  );

  fc.assert(property, {seed: 1});
});
