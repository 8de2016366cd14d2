import type {ScreenTable} from '../../navigation/types';

export const eventScreens: ScreenTable = {};
