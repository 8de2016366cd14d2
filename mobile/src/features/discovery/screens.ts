import type {ScreenTable} from '../../navigation/types';

export const discoveryScreens: ScreenTable = {};
