import {Image} from 'expo-image';
import {StyleSheet} from 'react-native';
import {useAccountSession} from '../../../services';
import {MessageBubble, RemoteImage, type MessageStatus} from '../../../ui';
import {useChatSession, useMessageActions} from '../contexts';
import type {MessageRowData} from '../list/chatRows';
import {UploadProgress} from './UploadProgress';
import {useMenuProps} from './useMenuProps';

const IMAGE_WIDTH = 232;
const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2.2;

interface MessageImageProps {
  row: MessageRowData;
  status: MessageStatus;
}

/** Sized from the known dimensions, so the row keeps its height while the image loads. */
export function MessageImage({
  row: {message, outboxEntry},
  status,
}: MessageImageProps) {
  const {requestMessage} = useChatSession();
  const {openImage, openMenu} = useMessageActions();
  const {id, image} = message;
  const photo = outboxEntry?.content.photo;
  const {width, height} = image ?? photo ?? {};
  const aspectRatio = width && height ? width / height : 1;
  const imageStyle = {
    aspectRatio: Math.min(
      MAX_ASPECT_RATIO,
      Math.max(MIN_ASPECT_RATIO, aspectRatio),
    ),
  };
  return (
    <MessageBubble
      {...useMenuProps(id)}
      isMedia
      isOwn={message.senderId === useAccountSession().userId}
      status={status}
      groupPosition="last"
      role="button"
      aria-label={image ? 'View photo' : 'Unsent photo'}
      onPress={() => (image ? openImage(id) : openMenu(id))}
      style={styles.bubble}>
      {image ? (
        // A cached message's signed URL may have expired.
        <RemoteImage
          image={image}
          onError={() => requestMessage(id)}
          style={imageStyle}
        />
      ) : (
        <Image
          source={{uri: photo?.uri}}
          accessibilityLabel=""
          recyclingKey={id}
          style={imageStyle}
        />
      )}
      {status === 'sending' && <UploadProgress messageId={id} />}
    </MessageBubble>
  );
}

const styles = StyleSheet.create({
  bubble: {width: IMAGE_WIDTH},
});
