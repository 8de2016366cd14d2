import type {Locator} from '@playwright/test';
import {expect, test} from '../harness';
import {selectCity, submitAboutStep} from '../harness/accounts';
import {getButton} from '../harness/controls';
import {getAdminWithEmptyQueues, openFromYouTab} from '../harness/safety';

/**
 * Presses `button`, and returns the name of the button that a second tap would reach at the moment
 * when `currentText` leaves the screen. Measuring at that moment makes the result independent of speed.
 */
async function findSecondTapTarget(button: Locator, currentText: string) {
  await button.click({trial: true});
  return button.evaluate(
    (element: HTMLElement, text) =>
      new Promise(resolve => {
        const {x, y, width, height} = element.getBoundingClientRect();
        new MutationObserver(() => {
          if (!document.body.textContent.includes(text)) {
            const target = document.elementFromPoint(
              x + width / 2,
              y + height / 2,
            );
            resolve(target?.closest('button')?.ariaLabel ?? null);
          }
        }).observe(document.body, {
          subtree: true,
          childList: true,
          characterData: true,
        });
        element.click();
      }),
    currentText,
  );
}

test('a double tap on Continue does not skip the photo step', async ({
  fixtures,
  openApp,
}) => {
  const page = await openApp({user: await fixtures.createAccount()});
  await submitAboutStep(page);
  await selectCity(page, 'Lima');

  const button = getButton(page, 'Continue with Lima');

  expect(await findSecondTapTarget(button, 'Where do you go out?')).toBeNull();
  await getButton(page, 'Show me events').click();
  await expect(page.getByRole('tab', {name: 'Events'})).toBeVisible();
});

test('a double tap on Approve does not approve the next event', async ({
  fixtures,
  openApp,
}) => {
  const admin = await getAdminWithEmptyQueues(fixtures);
  // In the admin's city, the approved event would appear on the Events screen below.
  const host = await fixtures.createUser({cityId: await fixtures.createCity()});
  for (const venue of ['North Hall', 'South Hall']) {
    await fixtures.createPendingEvent({host, venue});
  }
  const page = await openApp({user: admin});
  await openFromYouTab(page, 'Admin review');
  const buttons = page.getByRole('button', {name: /^Approve/});
  await expect(buttons).toHaveCount(2);

  expect(await findSecondTapTarget(buttons.first(), 'North Hall')).toBeNull();
  await expect(buttons).toHaveCount(1);
});
