import {expect, test} from 'vitest';
import {splitTextSegments} from './textSegments';

test.each([
  ['Map (example.com/ridge).', ['https://example.com/ridge']],
  ['http://a.org, HTTPS://b.org/?q=1!', ['http://a.org', 'HTTPS://b.org/?q=1']],
  ['file:///etc/hosts ftp://a.org mailto:a@b.org ines@example.com 19.30', []],
])('links only http(s) addresses in %j', (text, expectedUrls) => {
  const segments = splitTextSegments(text);

  expect(segments.flatMap(({url}) => url ?? [])).toEqual(expectedUrls);
  expect(segments.map(segment => segment.text).join('')).toBe(text);
});

test('treats a name that looks like an address as a mention', () => {
  const mention = {userId: 'id', name: 'dj.fm'};

  expect(splitTextSegments('Hi @dj.fm!', [mention])).toEqual([
    {text: 'Hi '},
    {text: '@dj.fm', mention},
    {text: '!'},
  ]);
});
