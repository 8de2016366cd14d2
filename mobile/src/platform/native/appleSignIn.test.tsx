import {signInAsync} from 'expo-apple-authentication';
import {appleSignIn} from './appleSignIn';

test('passes the nonce unchanged and accepts a credential without a name', async () => {
  signInAsync.mockResolvedValue({
    identityToken: 'token',
    authorizationCode: 'code',
    fullName: null,
  });

  expect(await appleSignIn.requestCredential('nonce-1')).toEqual({
    identityToken: 'token',
    authorizationCode: 'code',
    givenName: null,
  });
  expect(signInAsync.mock.lastCall[0].nonce).toBe('nonce-1');
});

test('returns null when the user cancels and rejects on any other error', async () => {
  const createError = code => Object.assign(new Error(code), {code});

  signInAsync.mockRejectedValue(createError('ERR_REQUEST_CANCELED'));
  expect(await appleSignIn.requestCredential('nonce')).toBeNull();
  signInAsync.mockRejectedValue(createError('ERR_REQUEST_FAILED'));
  await expect(appleSignIn.requestCredential('nonce')).rejects.toThrow(
    'ERR_REQUEST_FAILED',
  );
});
