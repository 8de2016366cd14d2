import {expect, type Locator, type Page} from '@playwright/test';

const LONG_PRESS_MS = 700;

/** A string must equal the whole name. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export const pressAndHold = (target: Locator) =>
  target.click({delay: LONG_PRESS_MS});

export async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', {name}).click();
}

export async function navigateBack(page: Page, screenCount = 1) {
  for (let index = 0; index < screenCount; index++) {
    await pressButton(page, 'Back');
  }
}

/** Leaves out the screens below the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({visible: true});
}

export async function waitForText(page: Page, text: string | RegExp) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
}

/** Matches `text` although the app wraps the names in it in invisible bidi isolates. */
export function matchSentence(text: string) {
  return new RegExp(text.split(/\b/).join('[\\u2068\\u2069]?'));
}

/** Presses a button of the open sheet and waits until the sheet has closed. */
export async function submitSheet(page: Page, name: string | RegExp) {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', {name, exact: true}).click();
  await expect(sheet).toHaveCount(0);
}

export async function closeSheet(page: Page) {
  await pressButton(page, 'Close sheet');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export const getComposer = (page: Page) =>
  page.getByRole('textbox', {name: /^Message /});

export async function sendComposerText(page: Page, text: string) {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
}
