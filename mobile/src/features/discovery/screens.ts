import type {ScreenTable} from '../../navigation/types';
import {MatchScreen} from './MatchScreen';
import {ProfileScreen} from './ProfileScreen';
import {RomanticPreferencesScreen} from './RomanticPreferencesScreen';

export const discoveryScreens: ScreenTable = {
  Profile: ProfileScreen,
  Match: MatchScreen,
  RomanticPreferences: RomanticPreferencesScreen,
};
