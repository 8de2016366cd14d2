import type {Page} from '@playwright/test';
import type {Mode} from '@samewhere/contract';
import type {TestUser} from '@samewhere/server/test/fixtures';
import {autoHideNotifications, waitForPublicKey} from './conversations';
import {test as baseTest} from './test';

interface Pair {
  maya: TestUser;
  ines: TestUser;
  mayaPage: Page;
  inesPage: Page;
  connectPair(mode?: Mode): Promise<void>;
}

/** Maya and Ines go to one event as activity partners, each with the app open. */
export const test = baseTest.extend<{pair: Pair}>({
  async pair({fixtures, openApp}, provide) {
    const cityId = await fixtures.createCity();
    const createUser = (displayName: string) =>
      fixtures.createUser({
        displayName,
        cityId,
        modes: {social: true, romantic: true},
      });
    const [maya, ines, kofi] = await Promise.all([
      createUser('Maya'),
      createUser('Ines'),
      createUser('Kofi'),
    ]);
    const event = await fixtures.createApprovedEvent({
      host: kofi,
      title: 'Sunrise Ridge Hike',
      categoryId: 'outdoor',
    });
    await fixtures.joinEvent(
      [maya, ines],
      event.id,
      'activity_partners',
      'Steady pace, lots of photo stops.',
    );
    await fixtures.joinEvent([kofi], event.id);
    const [mayaPage, inesPage] = await Promise.all([
      openApp({user: maya}),
      openApp({user: ines}),
    ]);
    await Promise.all([
      ...[maya, ines].map(waitForPublicKey),
      ...[mayaPage, inesPage].map(autoHideNotifications),
    ]);
    async function connectPair(mode: Mode = 'social') {
      await maya.api.createConnection({body: {userId: ines.userId, mode}});
      await ines.api.createConnection({body: {userId: maya.userId, mode}});
    }
    await provide({maya, ines, mayaPage, inesPage, connectPair});
  },
});
