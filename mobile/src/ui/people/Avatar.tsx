import {hasVisibleCharacter, type UserSummary} from '@samewhere/contract';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createStyleHook, memoizeStyle} from '../../theme';
import {RemoteImage} from '../media/RemoteImage';
import {Icon} from '../primitives/Icon';
import {Text} from '../primitives/Text';

export type AvatarUser = Pick<UserSummary, 'displayName' | 'avatar'>;

interface AvatarProps {
  /** `null` is a deleted or hidden user. */
  user: AvatarUser | null;
  size?: number;
  isOnline?: boolean;
  style?: StyleProp<ViewStyle>;
}

const getCircleStyle = memoizeStyle((size: number) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
}));
const getInitialStyle = memoizeStyle((size: number) => ({
  fontSize: size * 0.42,
  lineHeight: size * 0.6,
}));

function renderContent(user: AvatarUser | null, size: number) {
  if (!user) {
    return <Icon name="account" size={size * 0.6} color="textTertiary" />;
  }
  if (user.avatar) {
    return (
      <RemoteImage
        image={user.avatar}
        size="thumbnail"
        style={getCircleStyle(size)}
      />
    );
  }
  return (
    <Text
      color="accentText"
      weight="800"
      allowFontScaling={false}
      style={getInitialStyle(size)}>
      {Array.from(user.displayName).find(hasVisibleCharacter)?.toUpperCase()}
    </Text>
  );
}

/** A round profile photo, or the name's initial; decorative, so show or label the name beside it. */
export function Avatar({user, size = 48, isOnline, style}: AvatarProps) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        !user && styles.anonymous,
        getCircleStyle(size),
        style,
      ]}>
      {renderContent(user, size)}
      {isOnline && <View style={styles.onlineIndicator} />}
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSubtle,
  },
  anonymous: {backgroundColor: colors.surfacePressed},
  onlineIndicator: {
    position: 'absolute',
    end: -2,
    bottom: -1,
    width: 16,
    height: 16,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.successText,
  },
}));
