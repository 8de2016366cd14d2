import type {ScreenTable} from '../../navigation/types';
import {TribeChatScreen} from './TribeChatScreen';

export const chatScreens: ScreenTable = {TribeChat: TribeChatScreen};
