import {expect, type Page} from '@playwright/test';

/** Only the top card is exposed to assistive technology. Its name is "Ines, 27". */
export function getTopCard(page: Page, displayName = '.+') {
  return page.getByRole('group', {name: new RegExp(`^${displayName}, \\d+$`)});
}

export async function expectTopCard(page: Page, displayName: string) {
  await expect(getTopCard(page, displayName)).toBeVisible();
}

/** Presses on the top card's photo and moves sideways, without releasing. */
export async function dragTopCard(page: Page, distance: number) {
  const position = {x: 175, y: 100};
  await getTopCard(page).hover({position});
  const {x, y} = (await getTopCard(page).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + position.x + distance, y + position.y, {steps: 12});
}

export async function swipeTopCard(page: Page, distance: number) {
  await dragTopCard(page, distance);
  await page.mouse.up();
}
