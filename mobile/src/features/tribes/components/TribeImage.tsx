import type {TribePreview} from '@samewhere/contract';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {
  CATEGORY_DESCRIPTORS,
  getStableTone,
  radii,
  useTheme,
} from '../../../theme';
import {Avatar, Icon, RemoteImage, Row} from '../../../ui';

type TribeImageSource = Pick<
  TribePreview,
  'id' | 'cover' | 'event' | 'groupMembers'
>;

interface TribeCoverProps {
  tribe: TribeImageSource;
  height: number;
  imageSize?: 'thumbnail' | 'full';
  style?: StyleProp<ViewStyle>;
}

const GRID_CELL_RATIO = 0.42;

/** The tribe's cover, else its event's cover, else an icon. */
export function TribeCover({
  tribe,
  height,
  imageSize = 'full',
  style,
}: TribeCoverProps) {
  const {tones} = useTheme();
  const {event} = tribe;
  const image = tribe.cover ?? event?.cover;
  const tone = event?.categoryId ?? getStableTone(tribe.id);
  return (
    <View
      style={[
        styles.frame,
        {height, backgroundColor: tones[tone].subtle},
        style,
      ]}>
      {image ? (
        <RemoteImage
          image={image}
          size={imageSize}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={
            event
              ? CATEGORY_DESCRIPTORS[event.categoryId].icon
              : 'account-group'
          }
          size={Math.min(height / 2, 64)}
          color={tone}
        />
      )}
    </View>
  );
}

/** A tribe as a rounded square. A small group shows its members' faces. */
export function TribeImage({
  tribe,
  size = 56,
}: {
  tribe: TribeImageSource;
  size?: number;
}) {
  const {tones} = useTheme();
  const square = {width: size, height: size, borderRadius: radii.medium};
  if (tribe.groupMembers.length === 0) {
    return (
      <TribeCover
        tribe={tribe}
        height={size}
        imageSize="thumbnail"
        style={square}
      />
    );
  }
  return (
    <Row
      wrap
      gap={2}
      justify="center"
      style={[styles.grid, square, {backgroundColor: tones.group.subtle}]}>
      {tribe.groupMembers.map(member => (
        <Avatar
          key={member.userId}
          user={member}
          size={Math.round(size * GRID_CELL_RATIO)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  grid: {alignContent: 'center'},
});
