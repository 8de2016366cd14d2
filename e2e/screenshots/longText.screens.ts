import {connectChatMember} from '@samewhere/server/test/chatFixtures';
import {registerRandomKey} from '@samewhere/server/test/conversationFixtures';
import {
  BOTH_MODES,
  sendConnect,
} from '@samewhere/server/test/discoveryFixtures';
import {reportTarget} from '@samewhere/server/test/safetyFixtures';
import {openLink, test} from '../harness';
import {
  closeSheet,
  navigateBack,
  pressAndHold,
  pressButton,
  selectTab,
  sendComposerText,
} from '../harness/controls';
import {getAdminWithEmptyQueues, getBell} from '../harness/safety';
import {getChatText} from '../harness/tribes';
import {captureWhenVisible} from './captureScreen';

const NAMES = [
  'Maria da Conceição Albuquerque Figueired',
  'Maximiliana Wolfeschlegelsteinhausen-Sá',
  'عبد الرحمن بن محمد الهاشمي القرشي',
  'נועה בן־דוד',
];
const EVENT_TITLE =
  'An Evening of Fado, Petiscos and Stories from the Old Quarters of Alfama';
const ARABIC_TEXT = 'أول مرة لي هنا، تعالوا نتعرف! سأكون عند المدخل في 19:15.';
const HEBREW_TEXT = 'מישהו מגיע ברכבת? אשמח להצטרף.';

/** Four people without photos, who share an event, its tribe and a small group. */
async function createScenario(fixtures) {
  const cityId = await fixtures.createCity();
  const users = await Promise.all(
    NAMES.map((displayName, index) =>
      fixtures.createUser({
        displayName,
        cityId,
        bio: ARABIC_TEXT,
        modes: BOTH_MODES,
        role: index === 0 ? 'admin' : 'user',
      }),
    ),
  );
  const event = await fixtures.createApprovedEvent({
    host: users[0],
    title: EVENT_TITLE,
  });
  await fixtures.joinEvent(users, event.id, 'group', HEBREW_TEXT);
  await Promise.all(users.slice(1).map(registerRandomKey));
  const [viewer, longNameUser, arabicUser, hebrewUser] = await Promise.all(
    users.map(user => connectChatMember(user, event.tribeId)),
  );
  return {event, viewer, longNameUser, arabicUser, hebrewUser};
}

test('long and right-to-left text in tribes and reviews', async ({
  openApp,
  fixtures,
}) => {
  await getAdminWithEmptyQueues(fixtures);
  const {viewer, longNameUser, arabicUser, hebrewUser} =
    await createScenario(fixtures);
  const message = await arabicUser.sendMessage(ARABIC_TEXT);
  await longNameUser.sendMessage('See you there', {replyToId: message.id});
  await hebrewUser.sendMessage(HEBREW_TEXT, {
    pollOptions: ['כן, מרוסיו', EVENT_TITLE],
  });
  await reportTarget(longNameUser, 'tribe_message', message.id, {
    text: HEBREW_TEXT,
  });
  await reportTarget(hebrewUser, 'user', longNameUser.userId, {
    text: HEBREW_TEXT,
  });

  const page = await openApp({user: viewer});
  await selectTab(page, 'Tribes');
  await captureWhenVisible(page, 'Small group', 'long-text-tribes');
  await pressButton(page, /You host/);
  await captureWhenVisible(page, 'See you there', 'long-text-chat');
  await pressAndHold(getChatText(page, 'See you there'));
  await captureWhenVisible(page, 'Copy text', 'long-text-chat-menu');
  await closeSheet(page);
  await pressButton(page, /^Moderation/);
  await captureWhenVisible(page, 'Reported by', 'long-text-moderation');
  await navigateBack(page);
  await pressButton(page, /4 members/);
  await captureWhenVisible(page, /^Joined /, 'long-text-tribe-detail');
  await navigateBack(page, 2);
  await selectTab(page, 'You');
  await captureWhenVisible(page, 'Social mode', 'long-text-you');
  await pressButton(page, /^Admin review/);
  await captureWhenVisible(page, 'Dismiss', 'long-text-admin-review');
});

test('long and right-to-left text in connections', async ({
  openApp,
  fixtures,
}) => {
  const {event, viewer, longNameUser, arabicUser} =
    await createScenario(fixtures);
  await sendConnect(arabicUser, viewer, 'social');
  await sendConnect(viewer, longNameUser, 'romantic');
  await sendConnect(longNameUser, viewer, 'romantic');

  const page = await openApp({user: viewer});
  await selectTab(page, 'Messages');
  await captureWhenVisible(page, 'Decline', 'long-text-messages');
  await getBell(page).click();
  await captureWhenVisible(page, 'wants to connect', 'long-text-notifications');
  await pressButton(page, /^Unread.*both connected/);
  await captureWhenVisible(page, 'Pick an opener', 'long-text-match');
  await pressButton(page, 'Send and open chat');
  await sendComposerText(page, ARABIC_TEXT);
  await captureWhenVisible(page, ARABIC_TEXT, 'long-text-conversation');
  await navigateBack(page, 2);
  await selectTab(page, 'Explore');
  await pressButton(page, 'Connect');
  await captureWhenVisible(page, 'Say hi to', 'long-text-connect');
  await closeSheet(page);
  await openLink(page, `samewhere://events/${event.id}`);
  await pressButton(page, /^Your (small )?group/);
  await captureWhenVisible(page, 'Four of you', 'long-text-group');
});
