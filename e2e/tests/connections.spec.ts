import {createEventScenario} from '@samewhere/server/test/discoveryFixtures';
import {expect, test} from '../harness';
import {getButton, selectTab} from '../harness/controls';
import {expectTopCard} from '../harness/explore';

/** Maya and Rafa each have the other's card on screen. */
async function openExplorePair({openApp, fixtures}, activeMode) {
  const {event, addAttendee} = await createEventScenario(fixtures);
  const users = [
    await addAttendee({displayName: 'Maya', activeMode}),
    await addAttendee({displayName: 'Rafa', activeMode, intent: 'explore'}),
  ];
  const [maya, rafa] = await Promise.all(users.map(user => openApp({user})));
  await Promise.all([maya, rafa].map(page => selectTab(page, 'Explore')));
  await expectTopCard(maya, 'Rafa');
  await expectTopCard(rafa, 'Maya');
  return {event, users, maya, rafa};
}

test('a Social request arrives with its event, reason and opener, and can be accepted', async ({
  openApp,
  fixtures,
}) => {
  const {event, maya, rafa} = await openExplorePair(
    {openApp, fixtures},
    'social',
  );
  await selectTab(maya, 'Messages');

  await getButton(rafa, 'Connect').click();
  await rafa.getByLabel('Your message').fill('When do I clap?');
  await getButton(rafa, 'Connect and send').click();

  for (const text of [event.title, 'Something new', 'When do I clap?']) {
    await expect(
      maya.getByText(text).filter({visible: true}).last(),
    ).toBeVisible();
  }
  await getButton(maya, 'Accept').click();
  await expect(rafa.getByText(/Maya.? accepted/)).toBeVisible();
  await selectTab(maya, 'Explore');
  await expect(maya.getByText("You've seen everyone")).toBeVisible();
});

test('a mutual Romantic Connect shows the match to both people, and either can unmatch', async ({
  openApp,
  fixtures,
}) => {
  const {users, maya, rafa} = await openExplorePair(
    {openApp, fixtures},
    'romantic',
  );
  const listConnections = async () =>
    (await users[1].api.listConnections()).items;

  await getButton(rafa, 'Connect').click();
  await expect.poll(listConnections).toHaveLength(1);
  await expect(getButton(maya, 'Notifications')).toBeVisible();
  await getButton(maya, 'Connect').click();

  for (const page of [maya, rafa]) {
    await expect(
      page.getByRole('heading', {name: "It's mutual"}),
    ).toBeVisible();
  }
  await getButton(rafa, 'Close').click();
  await maya.getByLabel('Your message').fill('First round is on you');
  await getButton(maya, 'Send and open chat').click();
  await selectTab(rafa, 'Messages');
  await expect(rafa.getByText('First round is on you')).toBeVisible();

  await getButton(maya, /options/i).click();
  await getButton(maya, /^Unmatch/).click();
  await maya
    .getByRole('dialog', {name: 'Unmatch?'})
    .getByRole('button', {name: 'Unmatch'})
    .click();

  await expect(rafa.getByText('First round is on you')).toBeHidden();
  expect(await listConnections()).toEqual([]);
});
