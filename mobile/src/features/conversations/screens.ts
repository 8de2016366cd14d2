import type {ScreenTable} from '../../navigation/types';

export const conversationScreens: ScreenTable = {};
