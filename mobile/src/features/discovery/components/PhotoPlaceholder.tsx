import {StyleSheet} from 'react-native';
import {useTheme} from '../../../theme';
import {Avatar, Stack, type AvatarUser} from '../../../ui';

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
    <Stack
      align="center"
      justify="center"
      style={[StyleSheet.absoluteFill, {backgroundColor: colors.accentSubtle}]}>
      <Avatar
        user={user}
        size={avatarSize}
        style={{backgroundColor: colors.surface}}
      />
    </Stack>
  );
}
