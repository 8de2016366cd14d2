import {expect, type Page} from '@playwright/test';
import type {TestServer} from '@samewhere/server/test/testServer';
import {getButton, selectTab} from './controls';
import {pickDateTime, pickFiles} from './device';

/** Goes from Welcome to the code screen. */
export async function submitEmail(page: Page, email: string) {
  await getButton(page, 'Continue with e-mail').click();
  await page.getByLabel('E-mail address').fill(email);
  await getButton(page, 'Send me a code').click();
  await expect(page.getByLabel('Sign-in code')).toBeAttached();
}

export async function signInOnScreen(
  page: Page,
  server: TestServer,
  email: string,
) {
  await submitEmail(page, email);
  await page
    .getByLabel('Sign-in code')
    .fill(server.inbox.getLatestSignInCode(email));
}

export async function signOutOnScreen(page: Page) {
  await selectTab(page, 'You');
  await getButton(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
}

export async function submitAboutStep(
  page: Page,
  name = 'Maya',
  birthDate = '2000-05-10',
) {
  await page.getByRole('textbox', {name: 'Name'}).fill(name);
  await pickDateTime(getButton(page, /^Birth date/), birthDate);
  await getButton(page, 'Continue').click();
}

export async function selectCity(page: Page, cityName: string) {
  await page.getByLabel('Search cities').fill(cityName);
  await page.getByRole('radio', {name: cityName}).first().click();
}

/** Goes from the first onboarding step to the last. */
export async function openMediaStep(page: Page) {
  await submitAboutStep(page);
  await selectCity(page, 'Lima');
  await getButton(page, 'Continue with Lima').click();
}

export async function pickFromLibrary(
  page: Page,
  buttonName: string | RegExp,
  files: Parameters<typeof pickFiles>[1],
) {
  await getButton(page, buttonName).click();
  await pickFiles(getButton(page, 'Choose from library'), files);
}
