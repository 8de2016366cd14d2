import {useImperativeHandle, useState, type Ref} from 'react';
import {useAccountSession} from '../../../services';
import {ImageViewer, useSheetGroup} from '../../../ui';
import {BanSheet} from '../../moderation/components/BanSheet';
import {TimeoutSheet} from '../../moderation/components/TimeoutSheet';
import {ReportSheet} from '../../safety/components/ReportSheet';
import {useChatState, useOutboxEntries, useSender} from '../chatHooks';
import {convertOutboxEntry} from '../list/chatRows';
import {MessageMenuSheet} from './MessageMenuSheet';
import {ReactorsSheet} from './ReactorsSheet';
import {RemoveMessageSheet} from './RemoveMessageSheet';
import type {MenuOptions, SheetName} from './useMenuActions';

export interface MessageSheetsHandle {
  openSheet(name: SheetName, messageId: string): void;
}

interface MessageSheetsProps extends Pick<MenuOptions, 'tribe' | 'onCompose'> {
  ref: Ref<MessageSheetsHandle>;
}

/** Every sheet about one message. They read it from the store by id, so its removal empties them too. */
export function MessageSheets({ref, tribe, onCompose}: MessageSheetsProps) {
  const {userId} = useAccountSession();
  const [messageId, setMessageId] = useState('');
  const {visibleSheet, openSheet, closeSheet, getSheetProps} =
    useSheetGroup<SheetName>();
  const storedMessage = useChatState(({timeline}) =>
    timeline?.getMessage(messageId),
  );
  const outboxEntry = useOutboxEntries().find(
    entry => entry.messageId === messageId,
  );
  const message =
    storedMessage ?? (outboxEntry && convertOutboxEntry(outboxEntry, userId));
  const {name} = useSender(message?.senderId ?? null);

  useImperativeHandle(ref, () => ({
    openSheet(sheetName, id) {
      setMessageId(id);
      openSheet(sheetName);
    },
  }));

  if (visibleSheet === 'image' && !message?.image) {
    closeSheet();
  }
  if (!messageId) {
    return null;
  }
  const authorProps = {
    tribeId: tribe.id,
    target: {messageId},
    displayName: name,
  };

  return (
    <>
      {message && (
        <MessageMenuSheet
          {...getSheetProps('menu')}
          tribe={tribe}
          message={message}
          outboxEntry={outboxEntry}
          onOpenSheet={openSheet}
          onCompose={onCompose}
        />
      )}
      <ImageViewer
        {...getSheetProps('image')}
        images={message?.image ? [message.image] : []}
      />
      <ReactorsSheet
        {...getSheetProps('reactors')}
        tribeId={tribe.id}
        messageId={messageId}
      />
      <RemoveMessageSheet
        {...getSheetProps('remove')}
        messageId={messageId}
        isOwn={message?.senderId === userId}
      />
      <ReportSheet
        key={messageId}
        {...getSheetProps('report')}
        targetType="tribe_message"
        targetId={messageId}
        targetName={name}
      />
      {tribe.canModerate && (
        <>
          <TimeoutSheet {...getSheetProps('timeout')} {...authorProps} />
          <BanSheet {...getSheetProps('ban')} {...authorProps} />
        </>
      )}
    </>
  );
}
