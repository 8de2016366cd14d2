import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {radii, useTheme} from '../../theme';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: DimensionValue;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A grey shape inside a Skeleton; one line of text by default. */
export function SkeletonBlock({
  width,
  height = 12,
  borderRadius = radii.small,
  style,
}: SkeletonBlockProps) {
  const {colors} = useTheme();
  return (
    <View
      style={[
        {width, height, borderRadius, backgroundColor: colors.surfacePressed},
        style,
      ]}
    />
  );
}
