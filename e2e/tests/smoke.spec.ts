import {listUserSockets} from '@samewhere/server/features/conversations/userSockets';
import {expect, goOffline, goOnline, test} from '../harness';

test('keeps the session across a restart with no network, then reconnects', async ({
  fixtures,
  openApp,
  server,
}) => {
  const user = await fixtures.createUser();
  const countSockets = async () =>
    (await listUserSockets(server.context, [user.userId])).length;
  const page = await openApp({user});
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
