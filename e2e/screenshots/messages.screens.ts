import {
  connectRelayClient,
  registerRandomKey,
  startConversation,
} from '@samewhere/server/test/conversationFixtures';
import {expect, goOffline, goOnline, test} from '../harness';
import {getButton, selectTab, sendComposerText} from '../harness/controls';
import {
  autoHideNotifications,
  getMessage,
  openConversation,
  selectMenuAction,
  waitForPublicKey,
} from '../harness/conversations';
import {captureScreen} from './captureScreen';
import {createPortraitUser, uploadDemoImage} from './demoContent';

async function createScenario(fixtures, openApp, extraNames = []) {
  const cityId = await fixtures.createCity();
  const [maya, ines, ...others] = await Promise.all(
    ['Maya', 'Ines', ...extraNames].map(name =>
      createPortraitUser(fixtures, name, {
        cityId,
        modes: {social: true, romantic: true},
      }),
    ),
  );
  const host = await fixtures.createUser({cityId});
  const coverId = await uploadDemoImage(host, 'covers/hike');
  const event = await fixtures.createApprovedEvent({
    host,
    title: 'Sunset Ridge Hike',
    categoryId: 'outdoor',
    coverId,
  });
  await fixtures.joinEvent([maya], event.id, 'activity_partners');
  await fixtures.joinEvent(
    [ines],
    event.id,
    'activity_partners',
    'Steady pace, lots of photo stops. Would love a regular weekend trail buddy.',
  );
  const [page, inesPage] = await Promise.all([
    openApp({user: maya}),
    openApp({user: ines}),
  ]);
  await Promise.all([
    ...[maya, ines].map(waitForPublicKey),
    ...[page, inesPage].map(autoHideNotifications),
  ]);
  return {maya, ines, others, event, page, inesPage};
}

const sendConnect = (user, {userId}, mode = 'social') =>
  user.api.createConnection({body: {userId, mode}});

test('Connect sheet and plans', async ({fixtures, openApp}) => {
  const {page, inesPage} = await createScenario(fixtures, openApp);
  await selectTab(page, 'Explore');
  await getButton(page, /^Connect/).click();
  await captureScreen(page, 'connect-openers');
  await selectTab(page, 'Propose a plan');
  await page
    .getByRole('textbox', {name: 'Meeting point'})
    .fill('North gate, by the map');
  await page.getByRole('textbox', {name: 'Note'}).fill("I'll bring coffee ☕");
  await captureScreen(page, 'connect-plan');
  await getButton(page, 'Connect and send plan').click();

  await openConversation(inesPage, 'Maya');
  await expect(getButton(inesPage, 'Accept plan')).toBeVisible();
  await captureScreen(inesPage, 'conversation-request');
  await getButton(inesPage, 'Suggest a change').click();
  await inesPage
    .getByRole('textbox', {name: 'Meeting point'})
    .fill('Kiosk at the car park');
  await captureScreen(inesPage, 'conversation-plan-sheet');
  await getButton(inesPage, 'Send suggestion').click();
  await openConversation(page, 'Ines');
  await getButton(page, 'Accept plan').click();
  await expect(page.getByTestId('accepted-plan')).toBeVisible();
  await captureScreen(page, 'conversation-plan-accepted');
});

test('Messages and Requests', async ({fixtures, openApp}) => {
  const {maya, ines, others, event, page, inesPage} = await createScenario(
    fixtures,
    openApp,
    ['Rafa', 'Kofi', 'Yuki', 'Amara'],
  );
  const [rafa, kofi, yuki, amara] = others;
  await fixtures.joinEvent(
    [rafa, kofi],
    event.id,
    'explore',
    'First proper hike. Tell me what to pack.',
  );
  await fixtures.joinEvent(
    [yuki, amara],
    event.id,
    'friends',
    'New in town and coming solo.',
  );
  await Promise.all([rafa, kofi].map(registerRandomKey));
  for (const [user, mode] of [[kofi], [rafa, 'romantic'], [ines]]) {
    await sendConnect(user, maya, mode);
    await sendConnect(maya, user, mode);
  }
  await sendConnect(yuki, maya);
  await goOffline(page);
  await (
    await connectRelayClient(amara)
  ).sendCiphertext(await startConversation(amara, maya));
  await goOnline(page);

  await Promise.all([
    openConversation(page, 'Ines'),
    openConversation(inesPage, 'Maya'),
  ]);
  for (const [senderPage, text] of [
    [
      page,
      "Want to meet 10 minutes early and start together? I'll bring coffee ☕",
    ],
    [inesPage, 'You had me at coffee'],
    [inesPage, 'Fair warning, I stop for every view. Is a slow pace OK?'],
    [page, "Slow is perfect. I'll be at the gate in a yellow jacket."],
  ]) {
    await sendComposerText(senderPage, text);
    await expect(senderPage.getByText(/^Sending when/)).toBeHidden();
  }
  await goOffline(inesPage);
  await sendComposerText(page, 'Milk or no milk?');
  await captureScreen(page, 'conversation');
  await getButton(page, 'Back').click();
  await goOnline(inesPage);
  await expect(getMessage(inesPage, /Milk or no milk/)).toBeVisible();
  await sendComposerText(inesPage, "No milk. I'll bring the pastries.");
  await expect(getButton(page, /Ines.*1 unread/)).toBeVisible();
  await captureScreen(page, 'messages');
  await getButton(page, 'See all requests').click();
  await captureScreen(page, 'messages-requests');
  await getButton(page, 'Back').click();
  await openConversation(page, 'Rafa');
  await captureScreen(page, 'conversation-empty');
  await goOffline(page);
  await sendComposerText(page, 'Water, a hat and good shoes.');
  await captureScreen(page, 'conversation-failed');
  await getMessage(page, /^You: Water/).click({delay: 600});
  await captureScreen(page, 'conversation-message-options');
  await getButton(page, 'Delete unsent message').click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'messages-offline');
});

test('keys and safety', async ({fixtures, openApp}) => {
  const {
    maya,
    ines,
    others: [kofi],
    event,
    page,
    inesPage,
  } = await createScenario(fixtures, openApp, ['Kofi']);
  await fixtures.joinEvent([kofi], event.id);
  for (const user of [kofi, ines]) {
    await sendConnect(user, maya);
    await sendConnect(maya, user);
  }
  await openConversation(page, 'Kofi');
  await captureScreen(page, 'conversation-no-key');
  await getButton(page, 'Back').click();
  await openConversation(page, 'Ines');
  await selectMenuAction(page, 'Safety number');
  await captureScreen(page, 'conversation-safety-number');
  await getButton(page, 'Back').click();
  await goOffline(inesPage);
  await sendComposerText(page, 'Still on for Friday?');
  await openApp({user: ines});
  await expect(getButton(page, 'Send anyway')).toBeVisible();
  await captureScreen(page, 'conversation-key-change');
  await getButton(page, 'Conversation options').click();
  await captureScreen(page, 'conversation-menu');
  await getButton(page, 'Unmatch').click();
  await expect(getButton(page, 'Cancel')).toBeVisible();
  await captureScreen(page, 'conversation-unmatch');
  await getButton(page, 'Cancel').click();
  await ines.api.blockUser({params: {userId: maya.userId}});
  await expect(getButton(page, 'Report this person')).toBeVisible();
  await captureScreen(page, 'conversation-unavailable');
});

test('Messages while loading, failed and empty', async ({
  fixtures,
  openApp,
  pageErrors,
}) => {
  pageErrors.allowError(/status of 503/);
  const user = await fixtures.createUser();
  const page = await openApp({user});
  await selectTab(page, 'Messages');
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'messages-empty');

  let releaseRequests;
  const release = new Promise(resolve => (releaseRequests = resolve));
  await page.route(/\/conversations(\?|$)/, async route => {
    await release;
    await route.fulfill({
      status: 503,
      json: {code: 'service_unavailable', message: 'unavailable'},
    });
  });
  // A block makes the app drop its cached lists.
  await user.api.blockUser({
    params: {userId: (await fixtures.createUser()).userId},
  });
  await expect(page.getByText('No messages yet')).toBeHidden();
  await captureScreen(page, 'messages-loading');
  releaseRequests();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'messages-error');
});
