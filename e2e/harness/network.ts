import {randomUUID} from 'node:crypto';
import type {IncomingMessage} from 'node:http';
import type {Socket} from 'node:net';
import type {Page} from '@playwright/test';

// Chromium's offline mode leaves WebSockets open and blocks the app's own
// files, so the preview's proxy cuts the connections. Cookies identify a phone.
const OFFLINE_COOKIE = 'isOffline=true';
// A request that is already in flight lacks `OFFLINE_COOKIE`, so the proxy reads this instead.
const offlinePhoneIds = new Set<string>();
const webSocketsByPhoneId = new Map<string, Socket[]>();

function parsePhoneId(cookies: string) {
  return /phoneId=([\w-]+)/.exec(cookies)?.[1] ?? '';
}

/** The preview calls this before it forwards a request to the server. */
export function acceptRequest({headers, socket}: IncomingMessage): boolean {
  const phoneId = parsePhoneId(headers.cookie ?? '');
  if (offlinePhoneIds.has(phoneId)) {
    socket.destroy();
    return false;
  }
  if (headers.upgrade) {
    webSocketsByPhoneId.get(phoneId)?.push(socket);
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

/** Resolves when the server has answered the Socket.IO handshake of the page's next socket. */
export function waitForSocketHandshake(page: Page) {
  return new Promise<void>(resolve =>
    page.on('websocket', socket =>
      socket.on('framereceived', ({payload}) => {
        // The packet types CONNECT and CONNECT_ERROR.
        if (/^4[04]/.test(String(payload))) {
          resolve();
        }
      }),
    ),
  );
}

async function getPhoneId(page: Page) {
  return parsePhoneId(await page.evaluate(() => document.cookie));
}

function setOfflineState(page: Page, isOffline: boolean) {
  return page.evaluate(value => {
    document.cookie = `isOffline=${value}`;
    window.dispatchEvent(new Event(value ? 'offline' : 'online'));
    // netinfo listens to the Network Information API, which TypeScript lacks.
    Reflect.get(navigator, 'connection').dispatchEvent(new Event('change'));
  }, isOffline);
}

/** Cuts HTTP and WebSocket traffic. `page.reload()` still starts the app. */
export async function goOffline(page: Page) {
  const phoneId = await getPhoneId(page);
  offlinePhoneIds.add(phoneId);
  await setOfflineState(page, true);
  for (const socket of webSocketsByPhoneId.get(phoneId)?.splice(0) ?? []) {
    socket.destroy();
  }
}

export async function goOnline(page: Page) {
  offlinePhoneIds.delete(await getPhoneId(page));
  await setOfflineState(page, false);
}
