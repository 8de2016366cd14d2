import type {TribeMessage} from '@samewhere/contract';
import {createContext} from 'react';
import {useRequiredContext} from '../../services';
import type {ChatClient} from './sync/chatClient';
import type {ChatSession} from './sync/chatSession';

/** What a message row can ask of the screen. The object never changes, so it renders no row again. */
export interface MessageActions {
  openMenu(messageId: string): void;
  openReactors(messageId: string): void;
  openImage(messageId: string): void;
  jumpToMessage(message: TribeMessage): void;
}

export const ChatClientContext = createContext<ChatClient | null>(null);
export const ChatSessionContext = createContext<ChatSession | null>(null);
export const MessageActionsContext = createContext<MessageActions | null>(null);

export const useChatClient = () =>
  useRequiredContext(ChatClientContext, 'ChatClientContext');
export const useChatSession = () =>
  useRequiredContext(ChatSessionContext, 'ChatSessionContext');
export const useMessageActions = () =>
  useRequiredContext(MessageActionsContext, 'MessageActionsContext');
