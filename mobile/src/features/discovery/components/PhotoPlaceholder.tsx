import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../../theme';
import {Avatar, type AvatarUser} from '../../../ui';

/** Fills its parent with the initial of a person who has no photo. */
export function PhotoPlaceholder({
  user,
  avatarSize = 120,
}: {
  user: AvatarUser;
  avatarSize?: number;
}) {
  const {colors} = useTheme();
  return (
    <LinearGradient
      colors={[colors.accentFill, colors.accentSubtle]}
      style={[StyleSheet.absoluteFill, styles.container]}>
      <Avatar user={user} size={avatarSize} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
});
