import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type {Session} from '@samewhere/contract';
import {startAppleIssuer} from '@samewhere/dev/appleIssuer/issuer';
import {LAUNCH_SESSION_KEY} from '@samewhere/dev/browser/launchState';
import {
  allocatePreviewUrl,
  startBuiltPreview,
} from '@samewhere/dev/preview/previewServer';
import type {Fixtures, TestUser} from '@samewhere/server/test/fixtures';
import {findFreePort} from '@samewhere/server/test/freePort';
import {
  startTestServer,
  type TestServer,
} from '@samewhere/server/test/testServer';
import {
  acceptRequest,
  installNetworkControl,
  waitForSocketHandshake,
} from './network';
import {createErrorCollector} from './pageErrors';

type SignedInUser = Pick<TestUser, 'userId' | 'getAccessToken'>;

interface OpenAppOptions extends BrowserContextOptions {
  /** Without a user, the app starts signed out. */
  user?: SignedInUser;
  deepLink?: string;
}

interface TestFixtures {
  fixtures: Fixtures;
  pageErrors: ReturnType<typeof createErrorCollector>;
  /** Starts the app on a new phone, which has its own storage and network. A signed-in phone receives every later event. */
  openApp(options?: OpenAppOptions): Promise<Page>;
}

async function setLaunchSession(page: Page, user: SignedInUser) {
  const session: Session = {
    userId: user.userId,
    accessToken: await user.getAccessToken(),
    refreshToken: '',
  };
  await page.addInitScript(
    ({key, json}) => {
      // sessionStorage is empty only before the first start.
      if (location.protocol === 'http:' && sessionStorage.length === 0) {
        sessionStorage.setItem(key, json);
      }
    },
    {key: LAUNCH_SESSION_KEY, json: JSON.stringify(session)},
  );
}

/** Reserves the space of an iPhone's status bar and home indicator. */
async function emulateSafeArea(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: {top: 47, bottom: 34},
  });
}

/** Keeps a press on its target, as a touch does. A mouse click is lost when the layout shifts before its release. */
async function emulateTouchCapture(page: Page) {
  await page.addInitScript(() =>
    window.addEventListener(
      'pointerdown',
      ({target, pointerId}) => (target as Element).setPointerCapture(pointerId),
      {capture: true},
    ),
  );
}

/** The tests of one worker share `server` and its database. */
export const test = baseTest.extend<TestFixtures, {server: TestServer}>({
  server: [
    async ({}, provide) => {
      const previewUrl = await allocatePreviewUrl(await findFreePort());
      const appleIssuer = await startAppleIssuer();
      const server = await startTestServer({
        appleClient: appleIssuer.client,
        environment: {PUBLIC_URL: previewUrl},
      });
      const preview = await startBuiltPreview({
        previewUrl,
        serverUrl: server.url,
        extraProxies: appleIssuer.proxies,
        acceptRequest,
      });
      await provide(server);
      await preview.close();
      await server.stopServer();
      await appleIssuer.stopIssuer();
    },
    {scope: 'worker'},
  ],

  fixtures: ({server}, provide) => provide(server.fixtures),

  async pageErrors({}, provide) {
    const errorCollector = createErrorCollector();
    await provide(errorCollector);
    expect(errorCollector.listUnexpectedErrors(), 'page errors').toEqual([]);
  },

  async openApp({browser, server, pageErrors}, provide) {
    const {publicUrl} = server.context.config;
    const contexts: BrowserContext[] = [];
    await provide(async ({user, deepLink, ...contextOptions} = {}) => {
      const context = await browser.newContext({
        colorScheme: 'dark',
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      pageErrors.watchPage(page);
      await installNetworkControl(page, publicUrl);
      await emulateSafeArea(page);
      await emulateTouchCapture(page);
      if (user) {
        await setLaunchSession(page, user);
      }
      const query = deepLink ? `?link=${encodeURIComponent(deepLink)}` : '';
      await Promise.all([
        user && waitForSocketHandshake(page),
        page.goto(`${publicUrl}/${query}`),
      ]);
      // A new socket joins its rooms after the handshake.
      await server.app.socketRouter.waitUntilIdle();
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    server.clock.resetTime();
  },
});
