import type {ScreenTable} from '../../navigation/types';
import {BlockedPeopleScreen} from './BlockedPeopleScreen';

export const safetyScreens: ScreenTable = {BlockedPeople: BlockedPeopleScreen};
