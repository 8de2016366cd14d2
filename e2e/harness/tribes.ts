import type {Page} from '@playwright/test';
import {pressAndHold, pressButton, selectTab} from './controls';

export function getTribeRow(page: Page, tribeName: string) {
  return page.getByRole('button', {name: new RegExp(`^${tribeName}, `)});
}

export async function openTribeChat(
  page: Page,
  tribeName = 'Sunrise Ridge Hike',
) {
  await selectTab(page, 'Tribes');
  await getTribeRow(page, tribeName).click();
  return page;
}

export async function openTribeDetails(page: Page, tribeName: string) {
  await openTribeChat(page, tribeName);
  await pressButton(page, new RegExp(`^${tribeName}.* members?`));
}

export async function openTribeModeration(page: Page, tribeName: string) {
  await openTribeChat(page, tribeName);
  await pressButton(page, /^Moderation/);
}

/** Ignores the Tribes list, which stays mounted below the chat and can hold the same text. */
export const getChatText = (page: Page, text: string | RegExp) =>
  page.getByText(text, {exact: true}).filter({visible: true});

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
