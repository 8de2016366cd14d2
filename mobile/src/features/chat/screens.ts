import type {ScreenTable} from '../../navigation/types';

export const chatScreens: ScreenTable = {};
