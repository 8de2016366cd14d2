import type {ScreenTable} from '../../navigation/types';

export const notificationScreens: ScreenTable = {};
