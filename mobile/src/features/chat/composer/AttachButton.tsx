import {memo, useState} from 'react';
import type {PickedFile} from '../../../platform';
import {ActionSheet, IconButton} from '../../../ui';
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
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'poll' | null>(
    null,
  );
  const {openPicker, pickerSheet} = usePickMedia();
  const closeSheet = () => setVisibleSheet(null);
  return (
    <>
      <IconButton
        icon="plus"
        label="Add a photo or poll"
        onPress={() => setVisibleSheet('menu')}
      />
      <ActionSheet
        visible={visibleSheet === 'menu'}
        label="Add to the chat"
        onClose={closeSheet}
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
            onPress: () => setVisibleSheet('poll'),
          },
        ]}
      />
      {pickerSheet}
      <PollSheet
        visible={visibleSheet === 'poll'}
        onClose={closeSheet}
        onSubmit={onCreatePoll}
      />
    </>
  );
});
