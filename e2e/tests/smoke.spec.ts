import {expect, goOffline, goOnline, test} from '../harness';

test('keeps the session across a restart with no network, then reconnects', async ({
  fixtures,
  openApp,
  server,
}) => {
  const countSockets = () => server.context.realtime.io.engine.clientsCount;
  const page = await openApp({user: await fixtures.createUser()});
  const eventsTab = page.getByRole('tab', {name: 'Events'});
  await expect(eventsTab).toBeVisible();
  await expect.poll(countSockets).toBe(1);

  await goOffline(page);
  await expect.poll(countSockets).toBe(0);
  await page.reload();
  await expect(eventsTab).toBeVisible();

  await goOnline(page);
  await expect.poll(countSockets).toBe(1);
});
