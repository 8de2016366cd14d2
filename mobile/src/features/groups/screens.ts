import type {ScreenTable} from '../../navigation/types';
import {SmallGroupScreen} from './SmallGroupScreen';

export const groupScreens: ScreenTable = {SmallGroup: SmallGroupScreen};
