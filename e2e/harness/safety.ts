import type {Locator, Page} from '@playwright/test';
import type {Fixtures} from '@samewhere/server/test/fixtures';
import {selectTab, submitSheet} from './controls';

/** Returns the shared admin after deciding whatever earlier tests of this worker left in the queues. */
export async function getAdminWithEmptyQueues(fixtures: Fixtures) {
  const admin = await fixtures.getAdmin();
  const {api} = admin;
  const request = {query: {limit: 100}};
  for (const {id} of (await api.listPendingEvents(request)).items) {
    await api.rejectEvent({params: {eventId: id}, body: {reason: 'Outdated'}});
  }
  for (const {id} of (await api.listReports(request)).items) {
    await api.resolveReport({
      params: {reportId: id},
      body: {action: 'dismiss'},
    });
  }
  for (const {id, tribeId} of (await api.listEscalatedMessages(request))
    .items) {
    await api.reviewTribeMessage({
      params: {tribeId, messageId: id},
      body: {decision: 'remove'},
    });
  }
  for (const {userId} of (await api.listSuspensions(request)).items) {
    await api.liftSuspension({params: {userId}});
  }
  return admin;
}

export async function openFromYouTab(
  page: Page,
  name: 'Admin review' | 'Blocked people',
) {
  await selectTab(page, 'You');
  await page.getByRole('button', {name}).click();
}

export async function openAdminRecord(
  page: Page,
  name: 'Suspended accounts' | 'Action log',
) {
  await page.getByRole('button', {name: 'Admin records'}).click();
  await submitSheet(page, new RegExp(name));
}

export function getReviewCard(page: Page, name: string) {
  return page.getByRole('group', {name, exact: true});
}

export function pressCardButton(card: Locator, name: string) {
  return card.getByRole('button', {name, exact: true}).click();
}

export function getBell(page: Page) {
  return page.getByRole('button', {name: /^Notifications/});
}
