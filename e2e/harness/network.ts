import {randomUUID} from 'node:crypto';
import type {IncomingMessage} from 'node:http';
import type {Socket} from 'node:net';
import type {Page} from '@playwright/test';

// Chromium's offline mode leaves WebSockets open and blocks the app's own
// files, so the preview's proxy cuts the connections. Cookies identify a phone.
const OFFLINE_COOKIE = 'isOffline=true';
const webSocketsByPhoneId = new Map<string, Socket[]>();

function parsePhoneId(cookies: string) {
  return /phoneId=([\w-]+)/.exec(cookies)?.[1] ?? '';
}

/** The preview calls this before it forwards a request to the server. */
export function acceptRequest({headers, socket}: IncomingMessage): boolean {
  const {cookie = '', upgrade} = headers;
  if (cookie.includes(OFFLINE_COOKIE)) {
    socket.destroy();
    return false;
  }
  if (upgrade) {
    webSocketsByPhoneId.get(parsePhoneId(cookie))?.push(socket);
  }
  return true;
}

export async function installNetworkControl(page: Page, url: string) {
  const phoneId = randomUUID();
  webSocketsByPhoneId.set(phoneId, []);
  await page.context().addCookies([{name: 'phoneId', value: phoneId, url}]);
  await page.addInitScript(offlineCookie => {
    Object.defineProperty(navigator, 'onLine', {
      get: () => !document.cookie.includes(offlineCookie),
    });
  }, OFFLINE_COOKIE);
}

/** Returns the page's cookies. */
function setOfflineState(page: Page, isOffline: boolean) {
  return page.evaluate(value => {
    document.cookie = `isOffline=${value}`;
    window.dispatchEvent(new Event(value ? 'offline' : 'online'));
    // netinfo listens to the Network Information API, which TypeScript lacks.
    Reflect.get(navigator, 'connection').dispatchEvent(new Event('change'));
    return document.cookie;
  }, isOffline);
}

/** Cuts HTTP and WebSocket traffic. `page.reload()` still starts the app. */
export async function goOffline(page: Page) {
  const phoneId = parsePhoneId(await setOfflineState(page, true));
  for (const socket of webSocketsByPhoneId.get(phoneId)?.splice(0) ?? []) {
    socket.destroy();
  }
}

export async function goOnline(page: Page) {
  await setOfflineState(page, false);
}
