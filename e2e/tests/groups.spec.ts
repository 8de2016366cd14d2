import {createEventScenario} from '@samewhere/server/test/discoveryFixtures';
import {expect, test} from '../harness';
import {getButton, getVisibleText} from '../harness/controls';

test('a group forms live for the people waiting, and a member can leave and ask for another', async ({
  openApp,
  fixtures,
}) => {
  const {event, addAttendee} = await createEventScenario(fixtures);

  async function openWaitingScreen(displayName) {
    const user = await addAttendee({displayName, intent: 'group'});
    const page = await openApp({
      user,
      deepLink: `samewhere://events/${event.id}`,
    });
    await getButton(page, /^Finding your group/).click();
    return page;
  }

  const maya = await openWaitingScreen('Maya');
  await expect(getVisibleText(maya, 'Waiting for 2 more people')).toBeVisible();
  const tomas = await openWaitingScreen('Tomas');
  await expect(getVisibleText(maya, 'Waiting for 1 more person')).toBeVisible();
  await addAttendee({
    displayName: 'Leila',
    intent: 'group',
    note: 'Happy to split plates.',
  });

  for (const page of [maya, tomas]) {
    await expect(
      page.getByRole('heading', {name: 'Your group is ready'}),
    ).toBeVisible();
    await expect(getButton(page, /Leila.*Happy to split plates/)).toBeVisible();
  }

  await getButton(tomas, 'Leave this group').click();
  await getButton(tomas, 'Leave group').click();
  await expect(maya.getByText('Two of you chose')).toBeVisible();
  await getButton(tomas, 'Find me another group').click();
  await getButton(tomas, 'Meet people while you wait').click();
  await expect(getButton(tomas, `Remove filter: ${event.title}`)).toBeVisible();

  await getButton(maya, 'Say hi to your group').click();
  await expect(maya.getByRole('textbox')).toBeEditable();
});
