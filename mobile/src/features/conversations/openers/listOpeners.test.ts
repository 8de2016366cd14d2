import {INTENTS} from '@samewhere/contract';
import {expect, test} from 'vitest';
import {getDefaultPlanTime} from '../plans/planTimes';
import {listOpeners} from './listOpeners';

const NOW = Date.parse('2027-05-13T12:00Z');
const EVENT = {
  title: 'Sunrise Ridge Hike',
  categoryId: 'outdoor',
  startLocal: '2027-05-15T00:00',
  endLocal: '2027-05-15T10:00',
  utcOffsetMinutes: 60,
  viewerIntent: 'friends',
  intent: 'friends',
  note: 'Steady pace, lots of photo stops. Would love a regular trail buddy.',
};

const listSocialOpeners = fields =>
  listOpeners('social', {...EVENT, ...fields}, NOW);

test('names the event and quotes the note in the first three openers of each of the 16 intent pairs', () => {
  const openerLists = INTENTS.flatMap(viewerIntent =>
    INTENTS.map(intent => listSocialOpeners({viewerIntent, intent})),
  );

  expect(new Set(openerLists.map(openers => openers[0])).size).toBe(16);
  for (const openers of openerLists) {
    expect(new Set(openers).size).toBe(7);
    expect(openers.slice(0, 3).join()).toContain(EVENT.title);
    expect(openers[1]).toContain('“Steady pace, lots of photo stops.”');
    expect(openers.join()).not.toMatch(/[{}]/);
  }
});

test('quotes nothing when the note has no visible character', () => {
  expect(listSocialOpeners({note: '\u200B'}).join()).not.toContain('“');
});

test('keeps an opener left-to-right when it starts with a right-to-left note', () => {
  expect(listSocialOpeners({note: 'שלום!'})[1]).toContain(
    '“\u200E\u2068שלום!\u2069”',
  );
});

test('keeps placeholders in a title as text and drops direction overrides', () => {
  expect(listSocialOpeners({title: '$& {note}\u202E night'})[0]).toContain(
    'at $& {note} night too',
  );
});

test('offers Romantic openers only in Romantic mode', () => {
  expect(listOpeners('romantic', EVENT, NOW).join()).toContain('mutual');
  expect(listSocialOpeners({}).join()).not.toContain('mutual');
});

test('asks in the past tense once the event has ended', () => {
  expect(listOpeners('social', EVENT, Date.parse('2027-05-16'))[0]).toBe(
    'How did you like Sunrise Ridge Hike?',
  );
});

test("suggests meeting before the start, or at a full hour of the city's time once it has passed", () => {
  expect(getDefaultPlanTime(EVENT, new Date(NOW))).toBe('2027-05-14T23:45');
  expect(getDefaultPlanTime(EVENT, new Date('2027-05-15T06:40Z'))).toBe(
    '2027-05-15T09:00',
  );
});
