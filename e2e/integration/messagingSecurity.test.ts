import {randomBytes, randomUUID} from 'node:crypto';
import {encryptPayload} from '@samewhere/mobile/src/features/conversations/crypto/envelope';
import {loadSodium} from '@samewhere/mobile/src/features/conversations/crypto/loadSodium';
import {startSuiteServer} from '@samewhere/server/test/suiteServer';
import {expect, test, vi} from 'vitest';
import {
  expectHistory,
  startAttendeeDevices,
  startDeviceConversation,
  startMessagingDevice,
} from './messagingDevice';

const server = await startSuiteServer();
const sodium = await loadSodium();
const UNDECRYPTABLE = {ok: false, code: 'undecryptable'};

/** Returns an envelope like the last one that `recipient` got, encrypted with `keyPair`. */
async function createEnvelope(keyPair, recipient, payloadFields = {}) {
  const {conversationId, senderId} = recipient.envelopes.at(-1);
  const ids = {conversationId, senderId, messageId: randomUUID()};
  const recipientKey = Buffer.from(
    (await recipient.readKeys()).publicKey,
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

test("rejects a message in the sender's name that was made with any other key", async () => {
  const [tomas, noor, ivo] = await startDeviceConversation(server, 3);

  for (const keyPair of [sodium.crypto_box_keypair(), await ivo.readKeys()]) {
    expect(
      await noor.injectEnvelope(await createEnvelope(keyPair, noor)),
    ).toEqual(UNDECRYPTABLE);
  }

  expect(await noor.readHistory(tomas)).toEqual(['received: hi']);
  expect(
    await noor.injectEnvelope(
      await createEnvelope(await tomas.readKeys(), noor),
    ),
  ).toMatchObject({ok: true});
});

test('stores nothing for a replay after a restart or after the history is deleted', async () => {
  const [tomas, noor] = await startDeviceConversation(server);
  const [envelope] = noor.envelopes;
  await noor.stopApp();
  const restartedNoor = await startMessagingDevice(
    server,
    noor.user,
    noor.storage,
  );

  expect(await noor.injectEnvelope(envelope)).toEqual({
    ok: true,
    unreadCount: 1,
  });
  expect(await restartedNoor.readHistory(tomas)).toEqual(['received: hi']);

  await restartedNoor.engine.deleteHistory(tomas.userId);
  expect(await noor.injectEnvelope(envelope)).toEqual({
    ok: true,
    unreadCount: 0,
  });
  expect(await restartedNoor.readHistory(tomas)).toEqual([]);
});

test('rejects a genuine ciphertext under another id, conversation, sender or recipient', async () => {
  const [tomas, noor, ivo] = await startDeviceConversation(server, 3);
  const [envelope] = noor.envelopes;

  for (const overrides of [
    {messageId: randomUUID()},
    {conversationId: randomUUID()},
    {senderId: ivo.userId},
  ]) {
    expect(await noor.injectEnvelope({...envelope, ...overrides})).toEqual(
      UNDECRYPTABLE,
    );
  }

  expect(await ivo.injectEnvelope(envelope)).toEqual(UNDECRYPTABLE);
  expect(await noor.readHistory(tomas)).toEqual(['received: hi']);
  expect(await noor.readHistory(ivo)).toEqual([]);
});

test("rejects the sender's own inner box when it is reflected as the peer's", async () => {
  const [tomas, noor] = await startDeviceConversation(server);
  const [envelope] = noor.envelopes;
  const noorKeys = await noor.readKeys();
  const innerBytes = sodium.crypto_box_seal_open(
    Buffer.from(envelope.ciphertext, 'base64'),
    noorKeys.publicKey,
    noorKeys.privateKey,
  );
  innerBytes.set(noorKeys.publicKey);
  const ciphertext = Buffer.from(
    sodium.crypto_box_seal(innerBytes, (await tomas.readKeys()).publicKey),
  ).toString('base64');

  expect(
    await tomas.injectEnvelope({
      ...envelope,
      senderId: noor.userId,
      ciphertext,
    }),
  ).toEqual(UNDECRYPTABLE);
  expect(await tomas.readHistory(noor)).toEqual(['sent: hi']);
});

test('rejects malformed ciphertext and authentic but invalid payloads', async () => {
  const [tomas, noor] = await startDeviceConversation(server);
  const [envelope] = noor.envelopes;
  const keyPair = await tomas.readKeys();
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
    expect(await noor.injectEnvelope({...envelope, ciphertext})).toEqual(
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
      await noor.injectEnvelope(await createEnvelope(keyPair, noor, fields)),
    ).toEqual(UNDECRYPTABLE);
  }

  expect(await noor.readHistory(tomas)).toEqual(['received: hi']);
});

test('marks a corrupted message as failed and delivers the next one', async () => {
  const [tomas, noor] = await startDeviceConversation(server);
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
  const [tomas, noor] = await startDeviceConversation(server);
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
