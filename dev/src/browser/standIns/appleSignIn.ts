import type {
  AppleCredential,
  AppleSignIn,
} from '@samewhere/mobile/src/platform/types';
import axios from 'axios';
import {AUTHORIZE_PATH} from '../../appleIssuer/paths';
import {showSystemDialog} from './systemDialog';

const SUBJECT_KEY = 'appleSubject';

/** Each tab has its own Apple account. Like Apple, it sends the name on the first sign-in only. */
export const appleSignIn: AppleSignIn = {
  isAvailable: async () => true,
  async requestCredential(nonce) {
    const action = await showSystemDialog({
      title: 'Sign in with Apple',
      text: 'Continue as Alex? This local stand-in does not contact Apple.',
      actions: ['Cancel', 'Continue as Alex'],
    });
    if (action !== 'Continue as Alex') {
      return null;
    }
    const knownSubject = sessionStorage.getItem(SUBJECT_KEY);
    const subject = knownSubject ?? crypto.randomUUID();
    sessionStorage.setItem(SUBJECT_KEY, subject);
    const {data: tokens} = await axios.post<Omit<AppleCredential, 'givenName'>>(
      AUTHORIZE_PATH,
      {
        sub: subject,
        nonce,
        email: `${subject.slice(0, 8)}@privaterelay.example`,
        email_verified: 'true',
      },
    );
    return {...tokens, givenName: knownSubject ? null : 'Alex'};
  },
};
