import {expect, pickDateTime} from '../harness';
import {getButton, selectTab, sendComposerText} from '../harness/controls';
import {
  getMessage,
  openConversation,
  selectMenuAction,
  SENDING_CAPTION,
} from '../harness/conversations';
import {test} from '../harness/pairTest';

test('sends an edited opener as a request, and a decline stays silent', async ({
  pair: {mayaPage, inesPage},
}) => {
  await selectTab(mayaPage, 'Explore');
  await getButton(mayaPage, /^Connect/).click();
  const messageField = mayaPage.getByRole('textbox', {name: 'Your message'});
  await mayaPage
    .getByRole('radio', {name: /Steady pace, lots of photo stops/})
    .click();
  await expect(messageField).toHaveValue(/^“Steady pace/);
  await getButton(mayaPage, 'More ideas').click();
  await mayaPage.getByRole('radio', {name: /regular partner/}).click();
  await messageField.fill(`${await messageField.inputValue()} ☕`);
  await getButton(mayaPage, 'Connect and send').click();

  await selectTab(inesPage, 'Messages');
  await expect(
    getButton(
      inesPage,
      /Maya.*Activity partners.*Sunrise Ridge Hike.*How often do you get out\? ☕/,
    ),
  ).toBeVisible();
  await getButton(inesPage, 'Decline').click();
  await expect(inesPage.getByText('No messages yet')).toBeVisible();

  await openConversation(mayaPage, 'Ines');
  await sendComposerText(mayaPage, 'Still keen?');
  await expect(mayaPage.getByText(SENDING_CAPTION)).toBeVisible();
  await expect(getButton(mayaPage, /Ines.*Request sent/)).toBeVisible();
});

test('pins a plan on both phones after a counter-proposal is accepted', async ({
  pair: {mayaPage, inesPage},
}) => {
  await selectTab(mayaPage, 'Explore');
  await getButton(mayaPage, /^Connect/).click();
  await selectTab(mayaPage, 'Propose a plan');
  await getButton(mayaPage, 'Connect and send plan').click();
  await expect(mayaPage.getByText('Say where to meet.')).toBeVisible();
  await mayaPage
    .getByRole('textbox', {name: 'Meeting point'})
    .fill('North gate');
  await getButton(mayaPage, 'Connect and send plan').click();

  await selectTab(inesPage, 'Messages');
  await getButton(inesPage, 'Accept').click();
  await getButton(inesPage, /Maya.*1 unread/).click();
  await getButton(inesPage, 'Suggest a change').click();
  await pickDateTime(getButton(inesPage, /^Time/), '18:45');
  await inesPage
    .getByRole('textbox', {name: 'Meeting point'})
    .fill('Coffee kiosk');
  await getButton(inesPage, 'Send suggestion').click();

  await openConversation(mayaPage, 'Ines');
  await expect(mayaPage.getByText('Earlier suggestion')).toBeVisible();
  await getButton(mayaPage, 'Accept plan').click();
  for (const page of [mayaPage, inesPage]) {
    await expect(page.getByTestId('accepted-plan')).toContainText(
      /18:45.*Coffee kiosk/,
    );
  }
});

test('offers Romantic openers after a match, and an unmatch ends the conversation', async ({
  pair: {mayaPage, inesPage, connectPair},
}) => {
  await connectPair('romantic');
  await openConversation(mayaPage, 'Ines');
  await getButton(mayaPage, /^Glad it's mutual/).click();
  await getButton(mayaPage, 'Send').click();
  await openConversation(inesPage, 'Maya');
  await expect(getMessage(inesPage, /^Maya: Glad it's mutual/)).toBeVisible();

  await selectMenuAction(inesPage, 'Unmatch');
  await getButton(inesPage, 'Unmatch').click();

  await expect(inesPage.getByText('No messages yet')).toBeVisible();
  await expect(
    mayaPage.getByText("This person isn't available."),
  ).toBeVisible();
});
