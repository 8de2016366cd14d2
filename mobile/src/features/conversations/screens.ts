import type {ScreenTable} from '../../navigation/types';
import {ConversationScreen} from './ConversationScreen';
import {RequestsScreen} from './RequestsScreen';
import {SafetyNumberScreen} from './SafetyNumberScreen';

export const conversationScreens: ScreenTable = {
  Conversation: ConversationScreen,
  Requests: RequestsScreen,
  SafetyNumber: SafetyNumberScreen,
};
