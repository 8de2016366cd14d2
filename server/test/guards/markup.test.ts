import {expect, test} from 'vitest';
import {startSuiteServer} from '../suiteServer';
import {createTestTribe} from '../tribeFixtures';

const server = await startSuiteServer();
const host = await server.fixtures.createUser();

const MARKUP_SAMPLES = [
  '</title><script>alert(1)</script>',
  '" onload="alert(1)" x="',
  "'><img src=x onerror=alert(1)>",
  '<!-- $& $` ${1} &lt;b&gt;',
];

const fetchText = async (url, options?) => (await fetch(url, options)).text();

/** The tags and attribute names of a page, which text must not change. */
const listTags = page =>
  page.match(/<[^>]*>/g).map(tag => tag.replace(/"[^"]*"/g, '""'));

function decodeEntities(page) {
  const characters = {lt: '<', gt: '>', quot: '"', amp: '&'};
  return page.replace(
    /&(?:#(\d+)|(\w+));/g,
    (_entity, codePoint, name) =>
      characters[name] ?? String.fromCodePoint(codePoint),
  );
}

function createEvent(text) {
  return server.fixtures.createApprovedEvent({
    host,
    title: text,
    venue: text,
    description: text,
  });
}

const PAGE_RENDERERS = {
  event: async text => fetchText((await createEvent(text)).shareUrl),
  async invite(text) {
    const {id: eventId} = await createEvent(text);
    return fetchText(
      (await createTestTribe(host, {name: text, description: text, eventId}))
        .inviteUrl,
    );
  },
  'deletion address': email =>
    fetchText(`${server.url}/delete-account`, {
      method: 'POST',
      body: new URLSearchParams({email}),
    }),
  'deletion code': email =>
    fetchText(`${server.url}/delete-account`, {
      method: 'POST',
      body: new URLSearchParams({email, code: email}),
    }),
};

test.each(Object.entries(PAGE_RENDERERS))(
  'shows markup as text on the %s page',
  async (_name, renderPage) => {
    const plainPage = await renderPage('Plain words');

    for (const markup of MARKUP_SAMPLES) {
      const page = await renderPage(markup);

      expect(listTags(page)).toEqual(listTags(plainPage));
      expect(decodeEntities(page).split(markup)).toHaveLength(
        plainPage.split('Plain words').length,
      );
    }
    expect(plainPage).toContain('Plain words');
  },
);

test.each(['\r\n', '\n', '\r', '\v', '\u0085', '\u2028'])(
  'adds no property to a calendar file for text with the line break %j',
  async lineBreak => {
    const readLines = async text =>
      (await fetchText((await createEvent(text)).calendarUrl))
        .replace(/\r\n[ \t]/g, '')
        .split(/[\p{Cc}\u2028\u2029]+/u);
    const listPropertyNames = lines => lines.map(line => line.split(':')[0]);

    const lines = await readLines(
      `<b>a;b,c\\${lineBreak}ATTACH:https://example.com`,
    );

    expect(listPropertyNames(lines)).toEqual(
      listPropertyNames(await readLines('Plain words')),
    );
    expect(lines.find(line => line.startsWith('DESCRIPTION'))).toContain(
      String.raw`<b>a\;b\,c\\\nATTACH:https://example.com`,
    );
  },
);

test.each([
  'mira@example.com,ivo@example.com',
  'mira@example.com\r\nBcc: ivo@example.com',
  '"<b>Mira</b>"@example.com',
  'Mira <mira@example.com>',
  // Passes the schema; the mail server refuses it.
  'mira@typo-.example.com',
])('sends no e-mail to the address %j', async email => {
  await expect(
    server.anonymousApi.requestEmailCode({body: {email}}),
  ).rejects.toMatchObject({
    code: 'validation_failed',
    details: {field: 'email'},
  });
  await PAGE_RENDERERS['deletion address'](email);

  expect(
    server.inbox.messages.flatMap(mail => mail.recipients).join(),
  ).not.toMatch(/mira|ivo/i);
});

test('puts no profile text into an e-mail', async () => {
  const {email} = await server.fixtures.createUser({
    displayName: '<img src=x onerror=alert(1)>',
  });

  await server.anonymousApi.requestEmailCode({body: {email}});
  await PAGE_RENDERERS['deletion address'](email);

  const mails = server.inbox.messages.filter(
    ({recipients}) => recipients.join() === email,
  );
  expect(mails).toHaveLength(2);
  expect(JSON.stringify(mails)).not.toContain('onerror');
});
