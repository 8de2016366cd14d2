import type {ScreenTable} from '../../navigation/types';
import {DeleteAccountScreen} from '../settings/DeleteAccountScreen';
import {CodeEntryScreen} from './CodeEntryScreen';
import {EmailEntryScreen} from './EmailEntryScreen';
import {SuspendedScreen} from './SuspendedScreen';
import {WelcomeScreen} from './WelcomeScreen';

export const signedOutScreens: ScreenTable = {
  Welcome: WelcomeScreen,
  EmailEntry: EmailEntryScreen,
  CodeEntry: CodeEntryScreen,
};

export const suspendedScreens: ScreenTable = {
  Suspended: SuspendedScreen,
  DeleteAccount: DeleteAccountScreen,
};
