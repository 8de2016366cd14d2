import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../../navigation/types';
import {MIN_TOUCH_SIZE} from '../../../theme';
import {Avatar, PressableScale} from '../../../ui';
import {useSender} from '../chatHooks';
import {AVATAR_SIZE} from './metrics';

const TOUCH_PADDING = (MIN_TOUCH_SIZE - AVATAR_SIZE) / 2;

export function SenderAvatar({senderId}: {senderId: string | null}) {
  const navigation = useAppNavigation();
  const {sender} = useSender(senderId);
  const avatar = <Avatar user={sender} size={AVATAR_SIZE} />;
  return sender ? (
    <PressableScale
      aria-label={`Open ${sender.displayName}'s profile`}
      onPress={() => navigation.navigate('Profile', {userId: sender.userId})}
      style={styles.target}>
      {avatar}
    </PressableScale>
  ) : (
    avatar
  );
}

const styles = StyleSheet.create({
  target: {padding: TOUCH_PADDING, margin: -TOUCH_PADDING},
});
