import type {ScreenTable} from '../../navigation/types';
import {WelcomeScreen} from './WelcomeScreen';

export const signedOutScreens: ScreenTable = {Welcome: WelcomeScreen};
export const suspendedScreens: ScreenTable = signedOutScreens;
