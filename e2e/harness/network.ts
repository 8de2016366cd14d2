import path from 'node:path';
import type {Page, WebSocketRoute} from '@playwright/test';
import {
  PREVIEW_BUILD_DIRECTORY,
  SERVER_PATH_PATTERN,
} from '@samewhere/dev/preview/previewServer';

const openSocketsByPage = new WeakMap<Page, WebSocketRoute[]>();
const offlinePages = new WeakSet<Page>();

const isAppFile = (url: URL) => !SERVER_PATH_PATTERN.test(url.pathname);

/** Relays the page's WebSockets, which Chromium's offline mode does not close. */
export async function trackWebSockets(page: Page) {
  const sockets: WebSocketRoute[] = [];
  openSocketsByPage.set(page, sockets);
  await page.routeWebSocket(/socket\.io/, async socket => {
    if (offlinePages.has(page)) {
      await socket.close();
    } else {
      sockets.push(socket.connectToServer(), socket);
    }
  });
}

/** Cuts HTTP and WebSocket traffic. `page.reload()` still starts the app. */
export async function goOffline(page: Page) {
  offlinePages.add(page);
  for (const socket of openSocketsByPage.get(page)?.splice(0) ?? []) {
    await socket.close();
  }
  await page.route(isAppFile, route => {
    const {pathname} = new URL(route.request().url());
    const fileName = pathname === '/' ? 'index.html' : pathname;
    return route.fulfill({path: path.join(PREVIEW_BUILD_DIRECTORY, fileName)});
  });
  await page.context().setOffline(true);
}

export async function goOnline(page: Page) {
  offlinePages.delete(page);
  await page.context().setOffline(false);
  await page.unroute(isAppFile);
}
