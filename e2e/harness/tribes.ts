import {expect, type Page} from '@playwright/test';
import {getButton} from './accounts';

/** A string must equal the whole name. */
export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function waitForText(page: Page, text: string | RegExp) {
  await expect(
    page.getByText(text).filter({visible: true}).first(),
  ).toBeVisible();
}

export async function closeSheet(page: Page) {
  await pressButton(page, 'Close sheet');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function navigateBack(page: Page, screenCount = 1) {
  for (let index = 0; index < screenCount; index++) {
    await pressButton(page, 'Back');
  }
}

export async function openTribesTab(page: Page) {
  await page.getByRole('tab', {name: 'Tribes'}).click();
}

export function getTribeRow(page: Page, tribeName: string) {
  return page.getByRole('button', {name: new RegExp(`^${tribeName}, `)});
}

export async function openTribeChat(page: Page, tribeName: string) {
  await openTribesTab(page);
  await getTribeRow(page, tribeName).click();
}

export async function openTribeDetails(page: Page, tribeName: string) {
  await openTribeChat(page, tribeName);
  await pressButton(page, new RegExp(`^${tribeName}.* members?`));
}

export async function openTribeModeration(page: Page, tribeName: string) {
  await openTribeChat(page, tribeName);
  await pressButton(page, /^Moderation/);
}
