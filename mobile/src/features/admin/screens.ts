import type {ScreenTable} from '../../navigation/types';
import {BlockedPeopleScreen} from '../safety/BlockedPeopleScreen';

export const adminScreens: ScreenTable = {BlockedPeople: BlockedPeopleScreen};
