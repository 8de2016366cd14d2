import type {ScreenTable} from '../../navigation/types';

export const adminScreens: ScreenTable = {};
