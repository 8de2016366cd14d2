import {File, Paths} from 'expo-file-system';
import Share from 'react-native-share';
import {share} from './share';

test('shares a link without treating dismissal as a failure', async () => {
  await share.shareLink({url: 'https://example.com/e/1', title: 'Jazz night'});

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'https://example.com/e/1',
    failOnCancel: false,
  });
});

test('writes a shared file inside the cache directory when fileName has a slash', async () => {
  await share.shareFile({
    fileName: 'AC/DC live.ics',
    mimeType: 'text/calendar',
    content: 'BEGIN:VCALENDAR',
  });

  const expectedFile = new File(Paths.cache, 'AC-DC-live.ics');
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: expectedFile.uri,
    type: 'text/calendar',
  });
  expect(await expectedFile.text()).toBe('BEGIN:VCALENDAR');
});
