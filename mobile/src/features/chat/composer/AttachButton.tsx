import {memo} from 'react';
import type {PickedFile} from '../../../platform';
import {ActionSheet, IconButton, useSheetGroup} from '../../../ui';
import {usePickMedia} from '../../media/usePickMedia';
import type {MessageContent} from '../sync/outboxEntry';
import {PollSheet} from './PollSheet';

interface AttachButtonProps {
  onPickPhoto(photo: PickedFile | undefined): void;
  onCreatePoll(poll: MessageContent): void;
}

/** The composer's plus button and its sheets. Memoized, so that typing does not render them. */
export const AttachButton = memo(function AttachButtonContent({
  onPickPhoto,
  onCreatePoll,
}: AttachButtonProps) {
  const {openSheet, getSheetProps} = useSheetGroup<'menu' | 'poll'>();
  const {openPicker, pickerSheet} = usePickMedia();
  return (
    <>
      <IconButton
        icon="plus"
        label="Add a photo or poll"
        onPress={() => openSheet('menu')}
      />
      <ActionSheet
        {...getSheetProps('menu')}
        label="Add to the chat"
        actions={[
          {
            title: 'Photo',
            subtitle: 'From your library or camera',
            icon: 'image-outline',
            tone: 'accent',
            onPress: () =>
              openPicker({
                kind: 'photo',
                onPicked: ([photo]) => onPickPhoto(photo),
              }),
          },
          {
            title: 'Poll',
            subtitle: 'Decide on a time or place together',
            icon: 'poll',
            tone: 'group',
            onPress: () => openSheet('poll'),
          },
        ]}
      />
      {pickerSheet}
      <PollSheet {...getSheetProps('poll')} onSubmit={onCreatePoll} />
    </>
  );
});
