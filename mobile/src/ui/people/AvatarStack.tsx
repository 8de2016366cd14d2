import {StyleSheet, View} from 'react-native';
import {radii, useTheme, type ColorToken} from '../../theme';
import {Row} from '../primitives/Row';
import {Avatar, type AvatarUser} from './Avatar';

const RING_WIDTH = 2;
const OVERLAP = 6;

interface AvatarStackProps {
  users: readonly AvatarUser[];
  size?: number;
  maxCount?: number;
  /** The colour behind the stack. */
  ringColor?: ColorToken;
}

/** Overlapping avatars. Renders nothing without users. */
export function AvatarStack({
  users,
  size = 26,
  maxCount = 4,
  ringColor = 'surface',
}: AvatarStackProps) {
  const {colors} = useTheme();
  if (users.length === 0) {
    return null;
  }
  return (
    <Row style={styles.stack}>
      {users.slice(0, maxCount).map((user, index) => (
        <View
          key={index}
          style={[
            styles.ring,
            index > 0 && styles.overlapping,
            {backgroundColor: colors[ringColor]},
          ]}>
          <Avatar user={user} size={size} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stack: {margin: -RING_WIDTH},
  ring: {padding: RING_WIDTH, borderRadius: radii.full},
  overlapping: {marginStart: -(OVERLAP + 2 * RING_WIDTH)},
});
