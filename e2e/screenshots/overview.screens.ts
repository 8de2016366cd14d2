import {CITY_IDS} from '@samewhere/dev/demo/content/cities';
import {getDemoEmail} from '@samewhere/dev/demo/content/people/index';
import {seedDemo} from '@samewhere/dev/demo/seed/seedDemo';
import {signInWithIdentity} from '@samewhere/server/features/auth/signIn';
import {buildCityUpsert} from '@samewhere/server/features/cities/cityUpsert';
import {DAY_MS} from '@samewhere/server/infrastructure/durations';
import {TEST_CITIES} from '@samewhere/server/test/testDatabase';
import {test} from '../harness';
import {
  navigateBack,
  pressButton,
  selectTab,
  waitForText,
} from '../harness/controls';
import {openTribeChat} from '../harness/tribes';
import {captureStableImage, saveImage} from './captureScreen';
import {composePhoneFrames} from './phoneFrames';

test("the README's pictures, as the demo city's attendee", async ({
  server,
  openApp,
}) => {
  // A morning, so that the list starts with the same day's events.
  server.clock.setTime(
    new Date(new Date(Date.now() + DAY_MS).setUTCHours(9, 41)),
  );
  await server.database.execute(
    buildCityUpsert(
      Object.values(CITY_IDS).map(id => ({...TEST_CITIES.lisbon, id})),
    ),
  );
  await seedDemo(server.app);
  const {userId, accessToken} = await signInWithIdentity(server.context, {
    provider: 'email',
    subject: getDemoEmail('maya'),
  });
  const page = await openApp({
    user: {userId, getAccessToken: async () => accessToken},
    deviceScaleFactor: 2,
    timezoneId: TEST_CITIES.lisbon.timezone,
  });
  await page.clock.setSystemTime(server.clock.getCurrentTime());
  await waitForText(page, 'Rooftop Jazz');
  await page.reload();

  const images = {dark: {}, light: {}};
  async function captureSchemes(text, name) {
    for (const colorScheme of Object.keys(images)) {
      await page.emulateMedia({colorScheme});
      await waitForText(page, text);
      images[colorScheme][name] = await captureStableImage(page);
    }
  }

  await captureSchemes('Rooftop Jazz', 'events');
  await pressButton(page, /Rooftop Jazz at Dusk/);
  await captureSchemes('Why people are going', 'event');
  await navigateBack(page);
  await selectTab(page, 'Explore');
  await captureSchemes('Shown first', 'explore');
  await selectTab(page, 'Tribes');
  await captureSchemes('Small group', 'tribes');
  await openTribeChat(page, 'Sunrise Ridge Hike');
  await captureSchemes('Trailhead, 05:50', 'chat');

  for (const [colorScheme, screens] of Object.entries(images)) {
    const {events, event, explore, tribes, chat} = screens;
    await saveImage(
      `screens-${colorScheme}.webp`,
      await composePhoneFrames(page, [events, event, explore, tribes, chat]),
    );
  }
});
