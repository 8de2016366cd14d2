import fc from 'fast-check';
import {afterEach, beforeEach, describe, expect, test} from 'vitest';
import {createVideoFile} from '../mediaFiles';
import {findAllowedCaller} from './authorizationMatrix';
import {
  COMMON_BAD_VALUES,
  createValueArbitrary,
  FORGED_CURSORS,
  listPaths,
  localTimeRangeArbitrary,
  replaceValue,
} from './badValues';
import {createDatabaseSnapshot} from './databaseSnapshot';
import {startGuardServer} from './guardServer';
import {
  createOperationSender,
  isRead,
  isSocketEvent,
  listContractFields,
} from './operations';
import {buildSampleInput} from './sampleInputs';
import {createScenario} from './scenario';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 20);

const server = await startGuardServer();
const scenario = await createScenario(server);
const {callers, ids, subject} = scenario;
const snapshot = await createDatabaseSnapshot(server.database);
const startTime = server.clock.getCurrentTime();
const knownIds = [
  ...Object.values(ids),
  ...Object.values(callers).flatMap(({userId}) => userId ?? []),
];
let senders;

beforeEach(() => {
  server.resetRequestLimit();
  server.clock.setTime(startTime);
  server.logLines.length = 0;
  senders = new Map(
    Object.entries(callers).map(([name, caller]) => [
      name,
      createOperationSender(server.url, caller),
    ]),
  );
});
afterEach(async () => {
  await snapshot.restoreTables();
  expect(server.logLines.filter(line => JSON.parse(line).level >= 40)).toEqual(
    [],
  );
});

const buildInput = (operationName, overrides?) =>
  buildSampleInput(
    scenario,
    callers[findAllowedCaller(operationName)],
    operationName,
    overrides,
  );

/** Sends `input` as an authorized caller and asserts what holds for every input. Returns the outcome. */
async function sendChecked(operationName, input) {
  // Refills the token buckets.
  server.clock.advanceTime(1000);
  const {outcome, error, text} = await senders.get(
    findAllowedCaller(operationName),
  )(operationName, input);
  if (outcome === 'ok' && !isRead(operationName)) {
    await snapshot.restoreTables();
  }
  expect(outcome, operationName).not.toMatch(
    /internal_error|service_unavailable|status_5/,
  );
  if (outcome.startsWith('status_')) {
    expect(text, 'a refusal is an error body or a web page').toMatch(
      /^<!doctype html>/,
    );
  }
  if (outcome === 'validation_failed') {
    expect(error.message).toMatch(new RegExp(`^${error.field}: `));
  }
  return error?.field ? `${outcome}:${error.field}` : outcome;
}

/** The sample's fields at every depth, and the contract's optional ones. */
function listFields(operationName) {
  const fields = [
    ...listPaths(buildInput(operationName)).flatMap(path =>
      path.length > 1 ? {path} : [],
    ),
    ...listContractFields(operationName).map(({part, name, enumValues}) => ({
      path: [part, name],
      enumValues,
    })),
  ];
  return [...new Map(fields.map(field => [field.path.join(), field])).values()];
}

test.each(server.operationNames.filter(name => listFields(name).length > 0))(
  '%s answers mutations of a valid input without a server error',
  async operationName => {
    const fields = listFields(operationName);
    const mutationArbitrary = fc.oneof(
      ...fields.map(({path, enumValues}) =>
        fc.record({
          path: fc.constant(path),
          value: createValueArbitrary(path.at(-1), knownIds, enumValues),
        }),
      ),
    );
    const examples = fields.flatMap(({path}) =>
      COMMON_BAD_VALUES.map(value => [[{path, value}]]),
    );
    const outcomes = [];

    await fc.assert(
      fc.asyncProperty(
        fc.array(mutationArbitrary, {minLength: 1, maxLength: 2}),
        async mutations => {
          const input = mutations.reduce(
            (result, {path, value}) => replaceValue(result, path, value),
            buildInput(operationName),
          );
          const outcome = await sendChecked(operationName, input);
          outcomes.push(outcome);
          if (outcome.startsWith('validation_failed')) {
            // The last three belong to rules over several fields; `url` to a path that cannot be decoded.
            const expectedFields = [
              ...mutations.map(({path}) => path[1]),
              'url',
              'endLocal',
              'maxAge',
              'optionIndex',
            ];
            expect(expectedFields).toContain(outcome.split(':')[1]);
          }
        },
      ),
      {
        seed: SEED,
        examples,
        numRuns: examples.length + RUN_COUNT,
        endOnFailure: true,
      },
    );

    expect(
      outcomes.filter(
        outcome => !/^(validation_failed|rate_limited)/.test(outcome),
      ),
      'inputs that reached the handler',
    ).not.toEqual([]);
  },
);

test('answers a body or payload that is not an object without a server error', async () => {
  for (const operationName of server.operationNames.filter(
    name => !isRead(name),
  )) {
    for (const value of [null, 'text', [[]]]) {
      const part = isSocketEvent(operationName) ? 'payload' : 'body';
      await sendChecked(operationName, {
        params: buildInput(operationName).params,
        [part]: value,
      });
    }
  }
});

test('accepts or refuses event times at the ends of the calendar and around clock changes', async () => {
  const outcomes = new Set();

  await fc.assert(
    fc.asyncProperty(localTimeRangeArbitrary, async body => {
      outcomes.add(
        await sendChecked('POST /events', buildInput('POST /events', {body})),
      );
    }),
    {seed: 1, numRuns: 200},
  );

  expect([...outcomes]).toEqual(
    expect.arrayContaining([
      'ok',
      'end_in_past:endLocal',
      'nonexistent_local_time:startLocal',
    ]),
  );
});

describe('cursors', () => {
  const listNames = server.operationNames.filter(name =>
    listContractFields(name).some(field => field.name === 'cursor'),
  );

  async function collectRealCursors() {
    const cursors = [];
    for (const name of listNames) {
      const {text} = await senders.get(findAllowedCaller(name))(
        name,
        buildInput(name, {query: {limit: 1}}),
      );
      cursors.push({name, cursor: JSON.parse(text).nextCursor});
    }
    return cursors.filter(({cursor}) => cursor);
  }

  test("every list accepts or names a forged cursor and another list's cursor", async () => {
    const cursors = [
      ...FORGED_CURSORS,
      ...(await collectRealCursors()).map(({cursor}) => cursor),
    ];

    for (const name of listNames) {
      const outcomes = await Promise.all(
        cursors.map(cursor =>
          sendChecked(name, buildInput(name, {query: {cursor}})),
        ),
      );
      expect(['ok', 'validation_failed:cursor'], name).toEqual(
        expect.arrayContaining(outcomes),
      );
    }
  });

  test('a list continues from a cursor whose rows have been deleted', async () => {
    const cursors = await collectRealCursors();
    for (const user of [subject, callers.blocked, callers.banned]) {
      await user.api.deleteAccount({query: {eraseMessages: 'true'}});
    }

    expect(cursors.length).toBeGreaterThan(5);
    for (const {name, cursor} of cursors) {
      expect(
        await sendChecked(name, buildInput(name, {query: {cursor}})),
        name,
      ).toBe('ok');
    }
  });
});

test("refuses another user's upload in every field that takes one", async () => {
  const {photoId} = callers.stranger;
  const video = await callers.stranger.api.uploadFile(await createVideoFile());
  const foreignUploads = {
    photoIds: [photoId],
    coverId: photoId,
    imageId: photoId,
    videoId: video.id,
  };
  const uploadFields = server.operationNames.flatMap(operationName =>
    listContractFields(operationName).flatMap(field =>
      field.name in foreignUploads ? {operationName, ...field} : [],
    ),
  );

  expect(uploadFields.length).toBeGreaterThanOrEqual(7);
  for (const {operationName, part, name} of uploadFields) {
    const input = buildInput(operationName, {
      [part]: {[name]: foreignUploads[name]},
    });
    expect(await sendChecked(operationName, input), operationName).toBe(
      `upload_unavailable:${name}`,
    );
  }
});

test('keeps a socket usable after binary payloads, missing acknowledgements and unknown event names', async () => {
  const {socket, sendEvent} = await callers.host.connectSocket();

  for (const name of [
    ...server.operationNames.filter(isSocketEvent),
    'error',
    '__proto__',
    7,
  ]) {
    socket.emit(name);
    socket.emit(name, {tribeId: ids.tribeId}, 'not a function');
    expect(
      await socket.emitWithAck(name, [Buffer.alloc(8)]),
      String(name),
    ).toMatchObject({ok: false});
  }

  expect(await sendEvent('presence:list', {})).toEqual({userIds: []});
});
