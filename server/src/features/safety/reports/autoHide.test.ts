import {expect, test} from 'vitest';
import {
  createEventChat,
  findReportGroup,
  listActionsAbout,
  reportMessage,
  resolveTarget,
  suspendUser,
} from '../../../../test/safetyFixtures';
import {startSuiteServer} from '../../../../test/suiteServer';

const {fixtures} = await startSuiteServer();
const admin = await fixtures.getAdmin();
const TEXT = 'Some of you should sit this one out';

async function createScenario() {
  const {
    tribeId,
    members: [host, author, ...reporters],
  } = await createEventChat(fixtures, [
    'Host',
    'Gil',
    'A',
    'B',
    'C',
    'D',
    'E',
    'F',
  ]);
  const message = await author.sendMessage(TEXT);
  await host.waitForMessage(message);
  const getMessage = async () => (await host.listHistory())[0];
  return {tribeId, host, author, reporters, messageId: message.id, getMessage};
}

test('hides a message for everyone on the third report and lists it for admins', async () => {
  const {host, reporters, messageId, getMessage} = await createScenario();
  await reportMessage(reporters.slice(0, 2), messageId);
  expect(await getMessage()).toMatchObject({status: 'visible'});

  await reportMessage([reporters[2]], messageId);

  expect(await host.socket.waitForEvent('tribe:remove')).toMatchObject({
    messageId,
  });
  expect(await getMessage()).toMatchObject({status: 'hidden', text: ''});
  expect(await findReportGroup(admin, messageId)).toMatchObject({
    targetType: 'tribe_message',
    reportCount: 3,
    contentStatus: 'hidden',
    content: {text: TEXT},
  });
});

test.each([3, 6])(
  'hides a message once when %i members report it simultaneously',
  async reportCount => {
    const {author, reporters, messageId, getMessage} = await createScenario();

    await reportMessage(reporters.slice(0, reportCount), messageId);

    expect(await getMessage()).toMatchObject({status: 'hidden'});
    expect(await findReportGroup(admin, messageId)).toMatchObject({
      reportCount,
    });
    expect(await listActionsAbout(admin, author)).toEqual(['hide_message']);
  },
);

test('counts simultaneous reports of one member once', async () => {
  const {
    reporters: [reporter],
    messageId,
  } = await createScenario();

  await reportMessage([reporter, reporter, reporter], messageId);

  expect(await findReportGroup(admin, messageId)).toMatchObject({
    reportCount: 1,
    contentStatus: 'visible',
  });
});

test('does not count a former member, a suspended member or an admin outside the tribe', async () => {
  const {tribeId, reporters, messageId} = await createScenario();
  const [former, suspended, third, fourth] = reporters;
  await reportMessage([former, suspended], messageId);
  await former.api.leaveTribe({params: {tribeId}});
  await suspendUser(admin, suspended);

  await reportMessage([admin, third, fourth], messageId);

  expect(await findReportGroup(admin, messageId)).toMatchObject({
    reportCount: 5,
    contentStatus: 'visible',
  });
});

test('restores a dismissed message and never hides it again', async () => {
  const {reporters, messageId, getMessage} = await createScenario();
  await reportMessage(reporters.slice(0, 3), messageId);

  await resolveTarget(admin, messageId, {action: 'dismiss'});
  await reportMessage(reporters, messageId);

  expect(await getMessage()).toMatchObject({status: 'visible', text: TEXT});
  expect(await findReportGroup(admin, messageId)).toMatchObject({
    reportCount: 3,
  });
});
