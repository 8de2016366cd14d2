import type {ScreenTable} from '../../navigation/types';

export const tribeScreens: ScreenTable = {};
