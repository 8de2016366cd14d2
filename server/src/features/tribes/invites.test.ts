import {expect, test} from 'vitest';
import {uploadPhoto} from '../../../test/mediaFiles';
import {startSuiteServer} from '../../../test/suiteServer';
import {createTestTribe} from '../../../test/tribeFixtures';

const {fixtures, url} = await startSuiteServer();

test('shows and opens an invite-only tribe only with its code', async () => {
  const [owner, guest] = await fixtures.createUsers(2);
  const {params, inviteCode, name} = await createTestTribe(owner, {
    visibility: 'invite',
  });
  const otherTribe = await createTestTribe(owner);

  await expect(guest.api.getTribe({params})).rejects.toMatchObject({
    code: 'not_found',
  });
  await expect(guest.api.joinTribe({params})).rejects.toMatchObject({
    code: 'forbidden',
  });
  await expect(
    guest.api.joinTribe({params, body: {inviteCode: otherTribe.inviteCode}}),
  ).rejects.toMatchObject({code: 'invite_invalid'});
  expect(await guest.api.getTribeInvite({params: {inviteCode}})).toMatchObject({
    name,
    memberCount: 1,
    role: null,
  });
  expect(await guest.api.joinTribe({params, body: {inviteCode}})).toMatchObject(
    {role: 'member', memberCount: 2, inviteCode: null, inviteUrl: null},
  );
});

test("gives an open tribe's link and owner to its members only", async () => {
  const [owner, member, stranger] = await fixtures.createUsers(3);
  const {params, inviteCode} = await createTestTribe(owner, {
    members: [member],
  });

  expect(await member.api.getTribe({params})).toMatchObject({
    inviteUrl: `${url}/i/${inviteCode}`,
    ownerId: owner.userId,
  });
  expect(await stranger.api.getTribe({params})).toMatchObject({
    inviteCode: null,
    ownerId: null,
    canJoin: true,
  });
});

test('ends the earlier link when a moderator resets it', async () => {
  const [owner, member, guest] = await fixtures.createUsers(3);
  const {params, inviteCode, inviteUrl} = await createTestTribe(owner, {
    visibility: 'invite',
    members: [member],
  });
  await expect(member.api.resetTribeInvite({params})).rejects.toMatchObject({
    code: 'forbidden',
  });

  const tribe = await owner.api.resetTribeInvite({params});

  expect((await fetch(inviteUrl)).status).toBe(404);
  await expect(
    guest.api.joinTribe({params, body: {inviteCode}}),
  ).rejects.toMatchObject({code: 'invite_invalid'});
  expect(
    await guest.api.joinTribe({params, body: {inviteCode: tribe.inviteCode}}),
  ).toMatchObject({memberCount: 3});
});

test('replaces the code when an open tribe becomes invite-only', async () => {
  const [owner, guest] = await fixtures.createUsers(2);
  const {params, inviteCode} = await createTestTribe(owner);

  await owner.api.updateTribe({params, body: {visibility: 'invite'}});

  await expect(
    guest.api.joinTribe({params, body: {inviteCode}}),
  ).rejects.toMatchObject({code: 'invite_invalid'});
});

test("gives an event's tribe no invite link", async () => {
  const host = await fixtures.createUser();
  const {tribeId} = await fixtures.createApprovedEvent({host});

  expect(await host.api.getTribe({params: {tribeId}})).toMatchObject({
    inviteCode: null,
  });
  await expect(
    host.api.resetTribeInvite({params: {tribeId}}),
  ).rejects.toMatchObject({code: 'forbidden'});
});

test('serves a web page that opens the app, keeps markup as text and names no member', async () => {
  const owner = await fixtures.createUser({displayName: 'Distinctive Owner'});
  const upload = await uploadPhoto(owner);
  const {inviteUrl, inviteCode} = await createTestTribe(owner, {
    name: '<script>alert(1)</script>',
    description: '"><iframe src=x>',
    coverId: upload.id,
  });

  const response = await fetch(inviteUrl);

  const page = await response.text();
  expect(response.headers.get('x-robots-tag')).toBe('noindex');
  expect(page).toContain(`href="samewhere://invites/${inviteCode}"`);
  expect(page).toContain(`src="${url}/media/${upload.id}/`);
  expect(page).toContain('&lt;script&gt;');
  expect(page).not.toMatch(/<script|<iframe|Distinctive Owner/);
});

test.each(['unknown', '%00', '%3Cb%3E'])(
  'answers 404 with a page for the code %s',
  async code => {
    const response = await fetch(`${url}/i/${code}`);

    expect(response.status).toBe(404);
    expect(await response.text()).toContain('This invite link no longer works');
  },
);

test('leaves a linked event off the web page while its host is suspended', async () => {
  const [owner, host] = await fixtures.createUsers(2);
  const {id: eventId, title} = await fixtures.createApprovedEvent({host});
  const {inviteUrl, name} = await createTestTribe(owner, {eventId});
  const readPage = async () => (await fetch(inviteUrl)).text();
  expect(await readPage()).toContain(title);

  const admin = await fixtures.getAdmin();
  await admin.api.suspendUser({
    params: {userId: host.userId},
    body: {reason: 'Spam'},
  });

  expect(await readPage()).toContain(name);
  expect(await readPage()).not.toContain(title);
});
