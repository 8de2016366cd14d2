import {randomUUID} from 'node:crypto';
import {createEncryptedStorage} from '@samewhere/mobile/src/features/conversations/crypto/encryptedStorage';
import {loadSodium} from '@samewhere/mobile/src/features/conversations/crypto/loadSodium';
import {HISTORY_PAGE_SIZE} from '@samewhere/mobile/src/features/conversations/engine/history';
import {createHistoryRows} from '@samewhere/mobile/src/features/conversations/engine/historyRows';
import {startSuiteServer} from '@samewhere/server/test/suiteServer';
import {expect, test, vi} from 'vitest';
import {
  expectHistory,
  startDeviceConversation,
  startMessagingDevice,
} from './messagingDevice';

const server = await startSuiteServer();
const sodium = await loadSodium();

test('keeps text, peer ids and keys out of unencrypted storage', async () => {
  const [tomas, noor] = await startDeviceConversation(server);
  await noor.setOnline(false);
  tomas.engine.saveDraft(noor.userId, 'confidential draft');
  await tomas.sendMessage(noor, 'confidential message');

  const {keyValueStorage} = tomas.storage;
  const itemKeys = await keyValueStorage.getAllKeys();
  const values = await Promise.all(itemKeys.map(keyValueStorage.getItem));
  const storedText = [...itemKeys, ...values, ...values.map(atob)].join();

  const {privateKey, rowKey} = await tomas.readKeys();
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
  const [mira, tomas, lenaElsewhere] = await startDeviceConversation(server, 3);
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
  expect((await lena.readKeys()).privateKey).not.toEqual(
    (await mira.readKeys()).privateKey,
  );
  await lena.stopApp();
  await startMessagingDevice(server, mira.user, mira.storage);
  await expectHistory(tomas, mira, ['received: hi', 'received: queued']);
});

test('decrypts one page of 10,000 messages on opening, and two rows to detect a replay', async () => {
  const [tomas, noor] = await startDeviceConversation(server);
  const [firstEnvelope] = noor.envelopes;
  await noor.stopApp();
  const rows = createHistoryRows(
    createEncryptedStorage(sodium, await noor.readKeys(), noor.durableStorage),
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
  await noor.injectEnvelope(firstEnvelope);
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
