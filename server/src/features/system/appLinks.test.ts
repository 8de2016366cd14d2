import {expect, onTestFinished, test} from 'vitest';
import {startTestServer} from '../../../test/testServer';

const FINGERPRINT = Array(32).fill('AB').join(':');

async function fetchAppLinkFiles(environment) {
  const server = await startTestServer({environment});
  onTestFinished(server.stopServer);
  return Promise.all(
    ['apple-app-site-association', 'assetlinks.json'].map(async fileName => {
      // Both systems refuse a redirect and any other content type.
      const response = await fetch(`${server.url}/.well-known/${fileName}`, {
        redirect: 'error',
      });
      expect(response.headers.get('content-type')).toMatch(
        /^application\/json/,
      );
      return response.json();
    }),
  );
}

test('associates event and invite links with the configured apps', async () => {
  const [appleFile, androidFile] = await fetchAppLinkFiles({
    APPLE_CLIENT_ID: 'app.samewhere',
    APPLE_TEAM_ID: 'TEAM123456',
    APPLE_KEY_ID: 'KEY1234567',
    APPLE_PRIVATE_KEY: '-----BEGIN PRIVATE KEY-----',
    ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  });

  expect(appleFile.applinks.details).toEqual([
    {
      appIDs: ['TEAM123456.app.samewhere'],
      components: [{'/': '/e/*'}, {'/': '/i/*'}],
    },
  ]);
  expect(androidFile).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.samewhere',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});

test('associates no app when none is configured', async () => {
  expect(await fetchAppLinkFiles({})).toEqual([{applinks: {details: []}}, []]);
});
