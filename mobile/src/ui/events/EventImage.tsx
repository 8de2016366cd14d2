import type {EventSummary} from '@samewhere/contract';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {CATEGORY_DESCRIPTORS, useTheme} from '../../theme';
import {RemoteImage} from '../media/RemoteImage';
import {Icon} from '../primitives/Icon';

export interface EventImageSource {
  event: Pick<EventSummary, 'cover' | 'categoryId'>;
  style?: StyleProp<ViewStyle>;
}

interface EventImageProps extends EventImageSource {
  imageSize: 'thumbnail' | 'full';
  iconSize: number;
}

/** An event's cover, or its category icon on the category's subtle colour. */
export function EventImage({
  event: {cover, categoryId},
  imageSize,
  iconSize,
  style,
}: EventImageProps) {
  const {tones} = useTheme();
  return (
    <View
      style={[
        styles.frame,
        {backgroundColor: tones[categoryId].subtle},
        style,
      ]}>
      {cover ? (
        <RemoteImage
          image={cover}
          size={imageSize}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={CATEGORY_DESCRIPTORS[categoryId].icon}
          size={iconSize}
          color={categoryId}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
