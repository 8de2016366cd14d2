import type {AppleSignIn} from '@samewhere/mobile/src/platform/types';

export const appleSignIn: AppleSignIn = {
  isAvailable: async () => false,
  requestCredential: async () => null,
};
