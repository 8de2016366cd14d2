import type {ChatSender} from '@samewhere/contract';
import {memo, useDeferredValue} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {useAppNavigation} from '../../../navigation/types';
import {MIN_TOUCH_SIZE} from '../../../theme';
import {Avatar} from '../../../ui';
import {useSender} from '../chatHooks';
import {AVATAR_SIZE} from './metrics';

const TOUCH_PADDING = (MIN_TOUCH_SIZE - AVATAR_SIZE) / 2;

const AvatarLink = memo(function AvatarLinkContent({
  sender,
}: {
  sender: ChatSender | null;
}) {
  const navigation = useAppNavigation();
  const avatar = <Avatar user={sender} size={AVATAR_SIZE} />;
  return sender ? (
    <Pressable
      role="button"
      aria-label={`Open ${sender.displayName}'s profile`}
      onPress={() => navigation.navigate('Profile', {userId: sender.userId})}
      style={({pressed}) => [styles.target, pressed && styles.pressed]}>
      {avatar}
    </Pressable>
  ) : (
    avatar
  );
});

export function SenderAvatar({senderId}: {senderId: string | null}) {
  const {sender} = useSender(senderId);
  // One response brings the photo of every row, so they mount in the background. A recycled row changes at once.
  const deferredSender = useDeferredValue(sender);
  const isSameUser = deferredSender?.userId === sender?.userId;
  return <AvatarLink sender={isSameUser ? deferredSender : sender} />;
}

const styles = StyleSheet.create({
  target: {padding: TOUCH_PADDING, margin: -TOUCH_PADDING},
  pressed: {opacity: 0.8},
});
