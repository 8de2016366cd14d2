import type {Locator, Page} from '@playwright/test';

const LONG_PRESS_MS = 700;

export const getComposer = (page: Page) =>
  page.getByRole('textbox', {name: 'Message the tribe'});

/** Ignores the Tribes list, which stays mounted below the chat and can hold the same text. */
export const getChatText = (page: Page, text: string | RegExp) =>
  page.getByText(text, {exact: true}).filter({visible: true});

export async function openTribeChat(
  page: Page,
  tribeName = 'Sunrise Ridge Hike',
) {
  await page.getByRole('tab', {name: /^Tribes/}).click();
  await page.getByRole('button', {name: tribeName}).first().click();
  return page;
}

export async function sendChatText(page: Page, text: string) {
  await getComposer(page).fill(text);
  await page.getByRole('button', {name: 'Send', exact: true}).click();
}

export const pressAndHold = (target: Locator) =>
  target.click({delay: LONG_PRESS_MS});

/** Opens the menu of the message with `text` and presses the row named `actionName`. */
export async function chooseMessageAction(
  page: Page,
  text: string,
  actionName: string | RegExp,
) {
  const menu = page.getByRole('dialog', {name: 'Message options'});
  await pressAndHold(getChatText(page, text));
  await menu.getByRole('button', {name: actionName}).click();
  await menu.waitFor({state: 'hidden'});
}
