import {StyleSheet, View} from 'react-native';
import {createStyleHook} from '../../../theme';
import {Icon, RemoteImage, Row, Stack, type AvatarUser} from '../../../ui';
import {PhotoPlaceholder} from './PhotoPlaceholder';

/** Two tilted portraits joined by a heart; decorative. */
export function MatchPortraits({users}: {users: [AvatarUser, AvatarUser]}) {
  const styles = useStyles();
  return (
    <Stack aria-hidden align="center">
      <Row style={styles.portraits}>
        {users.map((user, index) => (
          <View
            key={index}
            style={[
              styles.portrait,
              index === 0 ? styles.first : styles.second,
            ]}>
            {user.avatar ? (
              <RemoteImage
                image={user.avatar}
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <PhotoPlaceholder user={user} avatarSize={72} />
            )}
          </View>
        ))}
      </Row>
      <View style={styles.heart}>
        <Icon name="heart" size={24} color="textOnFill" />
      </View>
    </Stack>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  portraits: {paddingTop: 4},
  portrait: {
    width: 116,
    height: 140,
    marginHorizontal: -6,
    overflow: 'hidden',
    borderRadius: radii.extraLarge,
    borderWidth: 4,
    borderColor: colors.background,
  },
  first: {transform: [{rotate: '-7deg'}]},
  second: {transform: [{rotate: '7deg'}]},
  heart: {
    marginTop: -36,
    padding: 10,
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.romanticFill,
  },
}));
