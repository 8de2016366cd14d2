import {randomBytes, randomUUID} from 'node:crypto';
import {ensureAccountKeys} from '@samewhere/mobile/src/features/conversations/crypto/accountKeys';
import {encryptPayload} from '@samewhere/mobile/src/features/conversations/crypto/envelope';
import {createEncryptedStorage} from '@samewhere/mobile/src/features/conversations/crypto/encryptedStorage';
import {loadSodium} from '@samewhere/mobile/src/features/conversations/crypto/loadSodium';
import {HISTORY_PAGE_SIZE} from '@samewhere/mobile/src/features/conversations/engine/history';
import {createHistoryRows} from '@samewhere/mobile/src/features/conversations/engine/historyRows';
import {startSuiteServer} from '@samewhere/server/test/suiteServer';
import {WAIT_TIMEOUT_MS} from '@samewhere/server/test/waitTimeout';
import {expect, test, vi} from 'vitest';
import {
  expectHistory,
  startAttendeeDevices,
  startMessagingDevice,
} from './messagingDevice';

const server = await startSuiteServer();
const sodium = await loadSodium();
const UNDECRYPTABLE = {ok: false, code: 'undecryptable'};

const readKeys = device =>
  ensureAccountKeys(sodium, device.storage.secureStorage, device.userId);

/** Acts as a dishonest relay. Returns the device's receipt. */
async function injectEnvelope(device, envelope) {
  const receipts = await server.context.realtime.io
    .to(`user:${device.userId}`)
    .timeout(WAIT_TIMEOUT_MS)
    .emitWithAck('dm:deliver', envelope);
  return receipts[0];
}

/** Returns an envelope like the last one that `recipient` got, encrypted with `keyPair`. */
async function createEnvelope(keyPair, recipient, payloadFields = {}) {
  const {conversationId, senderId} = recipient.envelopes.at(-1);
  const ids = {conversationId, senderId, messageId: randomUUID()};
  const recipientKey = Buffer.from(
    (await readKeys(recipient)).publicKey,
  ).toString('base64');
  const payload = {
    ...ids,
    version: 1,
    recipientId: recipient.userId,
    sentAt: new Date().toISOString(),
    text: 'injected',
    ...payloadFields,
  };
  return {
    ...ids,
    ciphertext: encryptPayload(sodium, keyPair, recipientKey, payload),
  };
}

async function startConversation(deviceCount = 2) {
  const devices = await startAttendeeDevices(server, deviceCount);
  await devices[0].sendMessage(devices[1], 'hi');
  return devices;
}

test("rejects a message in the sender's name that was made with any other key", async () => {
  const [tomas, noor, ivo] = await startConversation(3);

  for (const keyPair of [sodium.crypto_box_keypair(), await readKeys(ivo)]) {
    expect(
      await injectEnvelope(noor, await createEnvelope(keyPair, noor)),
    ).toEqual(UNDECRYPTABLE);
  }

  expect(await noor.readHistory(tomas)).toEqual(['received: hi']);
  expect(
    await injectEnvelope(
      noor,
      await createEnvelope(await readKeys(tomas), noor),
    ),
  ).toMatchObject({ok: true});
});

test('stores nothing for a replay after a restart or after the history is deleted', async () => {
  const [tomas, noor] = await startConversation();
  const [envelope] = noor.envelopes;
  await noor.stopApp();
  const restartedNoor = await startMessagingDevice(
    server,
    noor.user,
    noor.storage,
  );

  expect(await injectEnvelope(noor, envelope)).toEqual({
    ok: true,
    unreadCount: 1,
  });
  expect(await restartedNoor.readHistory(tomas)).toEqual(['received: hi']);

  await restartedNoor.engine.deleteHistory(tomas.userId);
  expect(await injectEnvelope(noor, envelope)).toEqual({
    ok: true,
    unreadCount: 0,
  });
  expect(await restartedNoor.readHistory(tomas)).toEqual([]);
});

test('rejects a genuine ciphertext under another id, conversation, sender or recipient', async () => {
  const [tomas, noor, ivo] = await startConversation(3);
  const [envelope] = noor.envelopes;

  for (const overrides of [
    {messageId: randomUUID()},
    {conversationId: randomUUID()},
    {senderId: ivo.userId},
  ]) {
    expect(await injectEnvelope(noor, {...envelope, ...overrides})).toEqual(
      UNDECRYPTABLE,
    );
  }

  expect(await injectEnvelope(ivo, envelope)).toEqual(UNDECRYPTABLE);
  expect(await noor.readHistory(tomas)).toEqual(['received: hi']);
  expect(await noor.readHistory(ivo)).toEqual([]);
});

test("rejects the sender's own inner box when it is reflected as the peer's", async () => {
  const [tomas, noor] = await startConversation();
  const [envelope] = noor.envelopes;
  const noorKeys = await readKeys(noor);
  const innerBytes = sodium.crypto_box_seal_open(
    Buffer.from(envelope.ciphertext, 'base64'),
    noorKeys.publicKey,
    noorKeys.privateKey,
  );
  innerBytes.set(noorKeys.publicKey);
  const ciphertext = Buffer.from(
    sodium.crypto_box_seal(innerBytes, (await readKeys(tomas)).publicKey),
  ).toString('base64');

  expect(
    await injectEnvelope(tomas, {
      ...envelope,
      senderId: noor.userId,
      ciphertext,
    }),
  ).toEqual(UNDECRYPTABLE);
  expect(await tomas.readHistory(noor)).toEqual(['sent: hi']);
});

test('rejects malformed ciphertext and authentic but invalid payloads', async () => {
  const [tomas, noor] = await startConversation();
  const [envelope] = noor.envelopes;
  const keyPair = await readKeys(tomas);
  const unproposedPlan = {
    action: 'accept',
    proposalId: randomUUID(),
    revision: 1,
    localTime: '2030-01-01T10:00',
    meetingPoint: 'Pier',
    note: '',
  };

  for (const ciphertext of [
    '',
    '!',
    ...[1, 47, 48, 119, 500].map(byteCount =>
      randomBytes(byteCount).toString('base64'),
    ),
  ]) {
    expect(await injectEnvelope(noor, {...envelope, ciphertext})).toEqual(
      UNDECRYPTABLE,
    );
  }
  for (const fields of [
    {version: 2},
    {text: ' '},
    {text: 7},
    {text: 'a'.repeat(2001)},
    {sentAt: 'now'},
    {plan: {}},
    {plan: unproposedPlan},
  ]) {
    expect(
      await injectEnvelope(noor, await createEnvelope(keyPair, noor, fields)),
    ).toEqual(UNDECRYPTABLE);
  }

  expect(await noor.readHistory(tomas)).toEqual(['received: hi']);
});

test('marks a corrupted message as failed and delivers the next one', async () => {
  const [tomas, noor] = await startConversation();
  const {sendEvent} = tomas.realtime;
  vi.spyOn(tomas.realtime, 'sendEvent').mockImplementationOnce(
    (name, payload) =>
      sendEvent(name, {...payload, ciphertext: payload.ciphertext.slice(4)}),
  );

  await Promise.all([
    tomas.sendMessage(noor, 'corrupted'),
    tomas.sendMessage(noor, 'intact'),
  ]);

  await expectHistory(tomas, noor, [
    'sent: hi',
    'undecryptable: corrupted',
    'sent: intact',
  ]);
  await expectHistory(noor, tomas, ['received: hi', 'received: intact']);
});

test('marks a message as failed when the registered key is a low-order point', async () => {
  const [tomas, noor] = await startAttendeeDevices(server);
  await noor.user.api.registerPublicKey({
    body: {publicKey: Buffer.alloc(32).toString('base64')},
  });

  await tomas.sendMessage(noor, 'hi');

  await expectHistory(tomas, noor, ['undecryptable: hi']);
});

test('shows a notice before the first message under a new key, and a new safety number on both phones', async () => {
  const [tomas, noor] = await startConversation();
  const getSafetyNumber = async (device, peer) =>
    (
      await device.engine.getSafetyNumber(
        peer.userId,
        device.getRecord(peer).pinnedKey,
      )
    ).join('');
  const firstNumber = await getSafetyNumber(tomas, noor);
  expect(firstNumber).toMatch(/^\d{60}$/);
  expect(await getSafetyNumber(noor, tomas)).toBe(firstNumber);
  await tomas.stopApp();

  const reinstalledTomas = await startMessagingDevice(server, tomas.user);
  await reinstalledTomas.sendMessage(noor, 'New phone');

  await expectHistory(noor, tomas, [
    'received: hi',
    'key_change',
    'received: New phone',
  ]);
  expect(await getSafetyNumber(noor, tomas)).toBe(
    await getSafetyNumber(reinstalledTomas, noor),
  );
  expect(await getSafetyNumber(noor, tomas)).not.toBe(firstNumber);
});

test('keeps text, peer ids and keys out of unencrypted storage', async () => {
  const [tomas, noor] = await startConversation();
  await noor.setOnline(false);
  tomas.engine.saveDraft(noor.userId, 'confidential draft');
  await tomas.sendMessage(noor, 'confidential message');

  const {keyValueStorage} = tomas.storage;
  const itemKeys = await keyValueStorage.getAllKeys();
  const values = await Promise.all(itemKeys.map(keyValueStorage.getItem));
  const storedText = [...itemKeys, ...values, ...values.map(atob)].join();

  const {privateKey, rowKey} = await readKeys(tomas);
  expect(itemKeys.length).toBeGreaterThan(3);
  for (const secret of [
    'confidential',
    noor.userId,
    ...[privateKey, rowKey].map(key => Buffer.from(key).toString('base64')),
  ]) {
    expect(storedText).not.toContain(secret);
  }
});

test("neither shows nor sends the first account's messages for a second account on the device", async () => {
  const [mira, tomas, lenaElsewhere] = await startConversation(3);
  await tomas.setOnline(false);
  await mira.sendMessage(tomas, 'queued');
  await Promise.all([mira.stopApp(), lenaElsewhere.stopApp()]);

  const lena = await startMessagingDevice(
    server,
    lenaElsewhere.user,
    mira.storage,
  );
  await tomas.setOnline(true);
  await lena.sendMessage(tomas, 'from Lena');

  await expectHistory(lena, tomas, ['sent: from Lena']);
  expect(await tomas.readHistory(mira)).toEqual(['received: hi']);
  expect((await readKeys(lena)).privateKey).not.toEqual(
    (await readKeys(mira)).privateKey,
  );
  await lena.stopApp();
  await startMessagingDevice(server, mira.user, mira.storage);
  await expectHistory(tomas, mira, ['received: hi', 'received: queued']);
});

test('decrypts one page of 10,000 messages on opening, and two rows to detect a replay', async () => {
  const [tomas, noor] = await startConversation();
  const [firstEnvelope] = noor.envelopes;
  await noor.stopApp();
  const rows = createHistoryRows(
    createEncryptedStorage(sodium, await readKeys(noor), noor.durableStorage),
  );
  const record = noor.getRecord(tomas);
  for (let index = 1; index < 10_000; index++) {
    await rows.writeEntry(tomas.userId, {
      ...record.lastMessage,
      index,
      id: randomUUID(),
      text: String(index),
    });
  }
  await rows.writePeerRecord(tomas.userId, {...record, endIndex: 10_000});
  const getItem = vi.spyOn(noor.storage.keyValueStorage, 'getItem');

  const restartedNoor = await startMessagingDevice(
    server,
    noor.user,
    noor.storage,
  );
  expect((await restartedNoor.readHistory(tomas)).at(-1)).toBe(
    'received: 9999',
  );
  expect(getItem).toHaveBeenCalledTimes(2 + HISTORY_PAGE_SIZE);

  getItem.mockClear();
  await injectEnvelope(noor, firstEnvelope);
  expect(getItem).toHaveBeenCalledTimes(2);

  await restartedNoor.engine.loadPreviousPage(tomas.userId);
  const lineCount = 2 * HISTORY_PAGE_SIZE;
  await expectHistory(
    restartedNoor,
    tomas,
    Array.from(
      {length: lineCount},
      (_, offset) => `received: ${10_000 - lineCount + offset}`,
    ),
  );
});
