import type {ScreenTable} from '../../navigation/types';

export const moderationScreens: ScreenTable = {};
