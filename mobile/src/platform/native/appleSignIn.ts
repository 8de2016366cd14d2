import {
  AppleAuthenticationScope,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';
import type {AppleSignIn} from '../types';
import {hasNativeErrorCode} from './errorCode';

export const appleSignIn: AppleSignIn = {
  isAvailable: isAvailableAsync,
  async requestCredential(nonce) {
    try {
      const {identityToken, authorizationCode, fullName} = await signInAsync({
        nonce,
        requestedScopes: [
          AppleAuthenticationScope.FULL_NAME,
          AppleAuthenticationScope.EMAIL,
        ],
      });
      if (!identityToken || !authorizationCode) {
        throw new Error('credential lacks identityToken or authorizationCode');
      }
      const givenName = fullName?.givenName ?? null;
      return {identityToken, authorizationCode, givenName};
    } catch (error) {
      if (hasNativeErrorCode(error, 'ERR_REQUEST_CANCELED')) {
        return null;
      }
      throw error;
    }
  },
};
