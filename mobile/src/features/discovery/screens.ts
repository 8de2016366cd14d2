import type {ScreenTable} from '../../navigation/types';
import {ProfileScreen} from './ProfileScreen';
import {RomanticPreferencesScreen} from './RomanticPreferencesScreen';

export const discoveryScreens: ScreenTable = {
  Profile: ProfileScreen,
  RomanticPreferences: RomanticPreferencesScreen,
};
