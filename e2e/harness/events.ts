import type {Page} from '@playwright/test';
import {getButton, selectTab} from './controls';
import {pickDateTime} from './device';

export const buildEventLink = (event: {id: string}) =>
  `samewhere://events/${event.id}`;

/** The UTC date `dayCount` days from now, such as `2027-05-13`. */
export function getFutureDate(dayCount: number) {
  return new Date(Date.now() + dayCount * 86_400_000)
    .toISOString()
    .slice(0, 10);
}

export async function openHostedEvents(page: Page) {
  await selectTab(page, 'You');
  await getButton(page, /^My events/).click();
  await selectTab(page, 'Hosting');
}

export async function fillEventBasics(page: Page, title: string) {
  await page.getByRole('textbox', {name: 'Title'}).fill(title);
  await page.getByRole('radio', {name: 'Workshops'}).click();
  await page
    .getByRole('textbox', {name: 'Description'})
    .fill(
      'Make your own mug while the coffee brews. No experience needed. Aprons provided.',
    );
}

export async function fillEventLogistics(page: Page) {
  await pickDateTime(getButton(page, /^Start date/), getFutureDate(10));
  await pickDateTime(getButton(page, /^Start time/), '10:00');
  await page.getByRole('textbox', {name: 'Venue'}).fill('Barro Studio, Anjos');
}
