import Share from 'react-native-share';
import {share} from './share';

test('shares a link without treating dismissal as a failure', async () => {
  await share.shareLink({url: 'https://example.com/e/1', title: 'Jazz night'});

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'https://example.com/e/1',
    failOnCancel: false,
  });
});
