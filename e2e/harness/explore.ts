import {expect, type Page} from '@playwright/test';

/** The gesture handler discards the velocity after a pause of 40 ms or more. */
const VELOCITY_RESET_MS = 100;

/** Only the top card is exposed to assistive technology. Its name is "Ines, 27". */
export function getTopCard(page: Page, displayName = '.+') {
  return page.getByRole('group', {name: new RegExp(`^${displayName}, \\d+$`)});
}

export async function expectTopCard(page: Page, displayName: string) {
  await expect(getTopCard(page, displayName)).toBeVisible();
}

/** Presses on the top card's photo and moves sideways to a standstill, so that only `distance` decides a swipe. */
export async function dragTopCard(page: Page, distance: number) {
  const position = {x: 175, y: 100};
  await getTopCard(page).hover({position});
  const {x, y} = (await getTopCard(page).boundingBox())!;
  await page.mouse.down();
  const endX = x + position.x + distance;
  await page.mouse.move(endX, y + position.y, {steps: 12});
  await page.waitForTimeout(VELOCITY_RESET_MS);
  await page.mouse.move(endX + Math.sign(distance), y + position.y);
}

export async function swipeTopCard(page: Page, distance: number) {
  await dragTopCard(page, distance);
  await page.mouse.up();
}
