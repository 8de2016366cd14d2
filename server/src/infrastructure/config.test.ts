import {expect, test} from 'vitest';
import {loadConfig} from './config';

const VALID_VARIABLES = {
  DATABASE_URL: 'postgres://127.0.0.1/samewhere',
  AUTH_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://samewhere.example/',
  MEDIA_DIRECTORY: 'media',
  SUPPORT_EMAIL: 'support@samewhere.example',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Samewhere <hello@samewhere.example>',
};

test('applies defaults and treats an empty variable as unset', () => {
  expect(
    loadConfig({
      ...VALID_VARIABLES,
      REDIS_URL: '',
      TRUSTED_PROXIES: '127.0.0.0/8, ::1',
    }),
  ).toMatchObject({
    publicUrl: 'https://samewhere.example',
    port: 3000,
    redisUrl: null,
    apple: null,
    trustedProxies: ['127.0.0.0/8', '::1'],
  });
});

test.each(Object.keys(VALID_VARIABLES))('names %s when it is missing', name => {
  expect(() => loadConfig({...VALID_VARIABLES, [name]: undefined})).toThrow(
    `${name}: is required`,
  );
});

test.each([
  ['AUTH_SECRET', 'short-secret'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', 'everyone'],
  ['SMTP_URL', 'mail.example:25'],
])('names %s, but not its value, when it is invalid', (name, value) => {
  const loadInvalidConfig = () =>
    loadConfig({...VALID_VARIABLES, [name]: value});

  expect(loadInvalidConfig).toThrow(name);
  expect(loadInvalidConfig).not.toThrow(value);
});

test('requires every Apple variable once one is set', () => {
  expect(() =>
    loadConfig({...VALID_VARIABLES, APPLE_CLIENT_ID: 'app.samewhere'}),
  ).toThrow('APPLE_PRIVATE_KEY: is required');
});
