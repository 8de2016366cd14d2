import type {Tribe} from '@samewhere/contract';
import {useMemo, useRef} from 'react';
import {ChatComposer, type ComposerHandle} from '../composer/ChatComposer';
import {MessageActionsContext, type MessageActions} from '../contexts';
import {MessageList, type MessageListHandle} from '../list/MessageList';
import {MessageSheets, type MessageSheetsHandle} from '../sheets/MessageSheets';
import {PinnedMessageBar} from './PinnedMessageBar';
import {SyncStatusBanner} from './SyncStatusBanner';

interface ConversationProps {
  tribe: Tribe;
  isOnScreen: boolean;
}

/** Connects the list, the composer and the sheets through refs, so that a change in one does not render the others. */
export function Conversation({tribe, isOnScreen}: ConversationProps) {
  const listRef = useRef<MessageListHandle>(null);
  const composerRef = useRef<ComposerHandle>(null);
  const sheetsRef = useRef<MessageSheetsHandle>(null);
  const actions = useMemo<MessageActions>(
    () => ({
      openMenu: messageId => sheetsRef.current?.openSheet('menu', messageId),
      openReactors: messageId =>
        sheetsRef.current?.openSheet('reactors', messageId),
      openImage: messageId => sheetsRef.current?.openSheet('image', messageId),
      jumpToMessage: message =>
        listRef.current?.jumpToSequence(message.sequence),
    }),
    [],
  );

  return (
    <MessageActionsContext value={actions}>
      <PinnedMessageBar />
      <SyncStatusBanner />
      <MessageList ref={listRef} tribe={tribe} isOnScreen={isOnScreen} />
      <ChatComposer
        ref={composerRef}
        tribe={tribe}
        onSent={() => listRef.current?.jumpToLatest()}
      />
      <MessageSheets
        ref={sheetsRef}
        tribe={tribe}
        onCompose={content => composerRef.current?.addContent(content)}
      />
    </MessageActionsContext>
  );
}
