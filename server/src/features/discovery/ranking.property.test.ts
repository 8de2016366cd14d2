import {INTENTS, MODES} from '@samewhere/contract';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  EVENT_COUNT,
  insertPopulation,
  populationArbitrary,
} from '../../../test/explorePopulation';
import {listExpectedCards} from '../../../test/exploreReference';
import {listAllItems} from '../../../test/requests';
import {startSuiteServer} from '../../../test/suiteServer';

const server = await startSuiteServer();

const filterArbitrary = fc.record(
  {eventIndex: fc.nat(EVENT_COUNT - 1), intent: fc.constantFrom(...INTENTS)},
  {requiredKeys: []},
);

const readAllCards = ({api}, query) =>
  listAllItems(cursor => api.listExploreCards({query: {...query, cursor}}));

test('returns the people, order, reasons and events of the reference implementation', async () => {
  let comparedCardCount = 0;
  const property = fc.asyncProperty(
    populationArbitrary,
    filterArbitrary,
    fc.integer({min: 1, max: 8}),
    async (population, filter, limit) => {
      const viewer = await server.fixtures.createAccount();
      const {userIds, eventIds} = await server.database.runTransaction(
        transaction => insertPopulation(transaction, population, viewer.userId),
      );

      for (const query of MODES.flatMap(mode => [{mode}, {mode, ...filter}])) {
        const expectedCards = listExpectedCards(population, query);
        const cards = await readAllCards(viewer, {
          mode: query.mode,
          intent: query.intent,
          eventId: eventIds[query.eventIndex],
          limit,
        });

        expect(cards.map(card => card.userId).sort()).toEqual(
          expectedCards.map(card => userIds[card.personIndex]).sort(),
        );
        const scores = cards.map(card => {
          const expected = expectedCards.find(
            ({personIndex}) => userIds[personIndex] === card.userId,
          );
          const sharedEvents = card.sharedEvents.map(
            ({id, intent, viewerIntent}) => ({
              eventIndex: eventIds.indexOf(id),
              intent,
              viewerIntent,
            }),
          );
          expect(card.reason).toEqual(expected.reason);
          expect(new Set(sharedEvents)).toEqual(new Set(expected.sharedEvents));
          return expected.score;
        });
        expect(scores).toEqual(
          scores.toSorted((first, second) => second - first),
        );
        comparedCardCount += cards.length;
      }
    },
  );

  await fc.assert(property, {seed: 20270107, numRuns: 120});

  expect(comparedCardCount).toBeGreaterThan(1000);
});
