import {
  createEventChat,
  findReportGroup,
} from '@samewhere/server/test/safetyFixtures';
import {expect, goOffline, goOnline, test} from '../harness';
import {
  closeSheet,
  matchSentence,
  pressButton,
  selectTab,
  submitSheet,
  waitForText,
} from '../harness/controls';
import {openFromYouTab} from '../harness/safety';
import {openTribeChat} from '../harness/tribes';

test('a report keeps its draft offline, a block hides both people live, and Unblock shows them again', async ({
  openApp,
  fixtures,
}) => {
  const {
    members: [mira, ivo],
  } = await createEventChat(fixtures, ['Mira', 'Ivo']);
  await mira.sendMessage('See you at the gate');
  await ivo.sendMessage('Bringing a thermos');
  const [miraPage, ivoPage] = await Promise.all(
    [mira, ivo].map(user => openApp({user})),
  );
  await openTribeChat(ivoPage, 'Sunrise Ridge Hike');
  await waitForText(ivoPage, 'See you at the gate');
  await selectTab(miraPage, 'Explore');
  await pressButton(miraPage, 'Profile');

  const descriptionField = miraPage.getByRole('textbox', {
    name: 'What happened?',
  });
  await pressButton(miraPage, 'Report');
  await pressButton(miraPage, /^Harassment/);
  await descriptionField.fill('Keeps following me');
  await closeSheet(miraPage);
  await pressButton(miraPage, 'Report');
  await goOffline(miraPage);
  await pressButton(miraPage, 'Send report');
  await waitForText(miraPage, "Can't reach Samewhere");
  await goOnline(miraPage);
  await submitSheet(miraPage, 'Retry');
  expect(
    await findReportGroup(await fixtures.getAdmin(), ivo.userId),
  ).toMatchObject({
    reason: 'harassment',
    text: 'Keeps following me',
  });

  await pressButton(miraPage, 'Block');
  await submitSheet(miraPage, 'Block');

  await waitForText(miraPage, matchSentence('You blocked Ivo'));
  await expect(ivoPage.getByText(/Mira|See you at the gate/)).toHaveCount(0);
  await waitForText(ivoPage, 'Bringing a thermos');

  await openFromYouTab(miraPage, 'Blocked people');
  await pressButton(miraPage, /Ivo.*Blocked/);
  await pressButton(miraPage, /^Spam/);
  await expect(descriptionField).toHaveValue('');
  await submitSheet(miraPage, 'Send report');
  await pressButton(miraPage, matchSentence('Unblock Ivo'));
  await submitSheet(miraPage, 'Unblock');

  await waitForText(miraPage, "You haven't blocked anyone");
  await waitForText(ivoPage, 'See you at the gate');
});
