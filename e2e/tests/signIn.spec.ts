import {
  generatePublicKey,
  getIncorrectCode,
  signInByEmail,
} from '@samewhere/server/test/accountFixtures';
import {expect, goOffline, goOnline, test} from '../harness';
import {signInOnScreen, signOutOnScreen} from '../harness/accounts';
import {getButton, selectTab} from '../harness/controls';

test('signs in after a mistyped address, an unreachable server, a wrong code and Resend', async ({
  fixtures,
  openApp,
  server,
}) => {
  const {email} = await fixtures.createUser();
  const page = await openApp();
  await getButton(page, 'Continue with e-mail').click();
  await page.getByLabel('E-mail address').fill('mira@');
  await getButton(page, 'Send me a code').click();
  await expect(page.getByRole('alert')).toContainText('Enter an address like');

  await goOffline(page);
  await page.getByLabel('E-mail address').fill(`${email.toUpperCase()} `);
  await getButton(page, 'Send me a code').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach Samewhere");
  await goOnline(page);
  await getButton(page, 'Retry').click();

  await expect(page.getByText(/Send a new code in 0:\d\d/)).toBeVisible();
  const codeInput = page.getByLabel('Sign-in code');
  await codeInput.fill(
    getIncorrectCode(server.inbox.getLatestSignInCode(email)),
  );
  await expect(page.getByRole('alert')).toContainText(
    "That code doesn't match. 4 tries left.",
  );

  await page.clock.setSystemTime(Date.now() + 31_000);
  await getButton(page, 'Resend code').click();
  await expect(codeInput).toHaveValue('');
  await codeInput.fill(
    server.inbox
      .getLatestSignInCode(email)
      .replace(/(...)(...)/, ' $1\u00A0$2 '),
  );
  await expect(
    page.getByRole('tab', {name: 'Events', selected: true}),
  ).toBeVisible();
});

test('signs up with Apple after a cancelled attempt, with the name filled in', async ({
  openApp,
}) => {
  const page = await openApp();

  await getButton(page, 'Continue with Apple').click();
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Continue with Apple').click();
  await getButton(page, 'Continue as Alex').click();

  await expect(page.getByRole('textbox', {name: 'Name'})).toHaveValue('Alex');
});

test("shows the next account nothing from the previous one's cache, also after an offline restart", async ({
  fixtures,
  openApp,
  server,
}) => {
  const mira = await fixtures.createUser({
    displayName: 'Mira',
    cityId: await fixtures.createCity(),
  });
  const lena = await fixtures.createUser({
    displayName: 'Lena',
    cityId: await fixtures.createCity(),
  });
  await fixtures.createApprovedEvent({host: mira, title: 'Secret Supper'});
  const page = await openApp({user: mira});
  await expect(page.getByText('Secret Supper')).toBeVisible();
  await signOutOnScreen(page);
  // With no list response, anything on screen could only come from a cache.
  await page.route(
    url => url.pathname === '/events',
    route => route.abort(),
  );

  await signInOnScreen(page, server, lena.email);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await expect(page.getByText(/Secret Supper|Mira/)).toHaveCount(0);

  const readStorage = async () =>
    JSON.stringify(await page.context().storageState({indexedDB: true}));
  await expect.poll(readStorage).toContain(lena.email);
  expect(await readStorage()).not.toContain('Secret Supper');

  await goOffline(page);
  await page.reload();
  await selectTab(page, 'You');
  await expect(page.getByText(lena.email)).toBeVisible();
  await expect(page.getByText(/Secret Supper|Mira/)).toHaveCount(0);
});

test('explains a suspension, returns after it is lifted, and explains a sign-in on another phone', async ({
  fixtures,
  openApp,
  server,
}) => {
  const [user, admin] = [
    await fixtures.createUser(),
    await fixtures.getAdmin(),
  ];
  const params = {userId: user.userId};
  const page = await openApp({user});
  const eventsTab = page.getByRole('tab', {name: 'Events'});
  await expect(eventsTab).toBeVisible();

  await admin.api.suspendUser({params, body: {reason: 'Repeated spam'}});
  await expect(page.getByText('Repeated spam')).toBeVisible();
  await expect(page.getByText('support@samewhere.example')).toBeVisible();
  await getButton(page, 'Check again').click();
  await expect(page.getByRole('alert')).toContainText('still suspended');
  await admin.api.liftSuspension({params});
  await getButton(page, 'Check again').click();
  await expect(eventsTab).toBeVisible();

  await expect
    .poll(async () => (await user.api.getAccount()).profile.publicKey)
    .not.toBeNull();
  const otherPhone = await signInByEmail(server, user.email);
  await otherPhone.api.registerPublicKey({
    body: {publicKey: generatePublicKey()},
  });
  await expect(page.getByText('You signed in on another phone')).toBeVisible();
});
