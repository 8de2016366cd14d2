import {expect, onTestFinished, test} from 'vitest';
import {startSuiteServer} from '../../../test/suiteServer';
import {startTcpProxy} from '../../../test/tcpProxy';
import {MAX_BACKLOG_PACKET_COUNT} from './socketServer';

const server = await startSuiteServer();

test('closes a socket that has stopped reading once its backlog passes the limit, and keeps one that reads', async () => {
  const {realtime} = server.context;
  const user = await server.fixtures.createAccount();
  const proxy = await startTcpProxy(() => server.url);
  onTestFinished(proxy.stopProxy);
  const reader = await user.connectSocket();
  await user.connectSocket(proxy.url);
  const listSocketIds = () => [...realtime.io.sockets.sockets.keys()];
  proxy.stallResponses();

  // The kernel's buffers take several megabytes before a backlog forms.
  const resources = ['x'.repeat(20_000)];
  let packetCount = 0;
  while (
    listSocketIds().length === 2 &&
    packetCount < 5 * MAX_BACKLOG_PACKET_COUNT
  ) {
    realtime.invalidateResources([user.userId], resources);
    if (++packetCount % 50 === 0) {
      await reader.sendEvent('presence:list', {});
    }
  }

  expect(listSocketIds()).toEqual([reader.socket.id]);
  expect(reader.listPayloads('cache:invalidate')).toHaveLength(packetCount);
});
