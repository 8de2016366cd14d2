import type {ScreenTable} from '../../navigation/types';

export const settingsScreens: ScreenTable = {};
