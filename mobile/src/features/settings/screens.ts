import type {ScreenTable} from '../../navigation/types';
import {ChangeCityScreen} from './ChangeCityScreen';
import {CreditsScreen} from './CreditsScreen';
import {DeleteAccountScreen} from './DeleteAccountScreen';
import {EditProfileScreen} from './EditProfileScreen';

export const settingsScreens: ScreenTable = {
  ChangeCity: ChangeCityScreen,
  Credits: CreditsScreen,
  DeleteAccount: DeleteAccountScreen,
  EditProfile: EditProfileScreen,
};
