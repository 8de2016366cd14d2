import {expect, type Page} from '@playwright/test';
import type {TestUser} from '@samewhere/server/test/fixtures';
import {getButton, selectTab} from './controls';

export const SENDING_CAPTION = "Sending when you're both online";

/** A bubble's name is "Ines: hello" or "You: hi". */
export const getMessage = (page: Page, name: string | RegExp) =>
  page.getByRole('article', {name, exact: true});

/** The app registers its key in the background after its first start. */
export async function waitForPublicKey({api}: TestUser) {
  await expect
    .poll(async () => (await api.getAccount()).profile?.publicKey)
    .toBeTruthy();
}

/** Opens a row or a request card of the Messages tab. */
export async function openConversation(page: Page, displayName: string) {
  await selectTab(page, 'Messages');
  await getButton(page, new RegExp(`^\\W?${displayName}\\W*,`)).click();
}

export async function selectMenuAction(page: Page, title: string) {
  await getButton(page, 'Conversation options').click();
  await getButton(page, new RegExp(`^${title}`)).click();
  await expect(
    page.getByRole('dialog', {name: 'Conversation options'}),
  ).toBeHidden();
}

/** A live notification covers the content below the top bar for a few seconds. */
export async function autoHideNotifications(page: Page) {
  await page.addLocatorHandler(
    getButton(page, 'Hide notification'),
    button =>
      button.evaluateAll(elements =>
        elements.forEach(element => (element as HTMLElement).click()),
      ),
    {noWaitAfter: true},
  );
}
