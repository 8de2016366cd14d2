import type {ScreenTable} from '../../navigation/types';

export const groupScreens: ScreenTable = {};
