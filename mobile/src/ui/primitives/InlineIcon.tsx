import {StyleSheet, useWindowDimensions} from 'react-native';
import {typography, type TextVariant} from '../../theme';
import {Icon, type IconProps} from './Icon';

const MAX_ICON_SCALE = 1.5;

interface InlineIconProps extends Omit<IconProps, 'style'> {
  size: number;
  /** Centres the icon on the first line of adjacent text in this variant. */
  textVariant?: TextVariant;
}

/** An icon beside text; it grows with the font scale. */
export function InlineIcon({size, textVariant, ...iconProps}: InlineIconProps) {
  const {fontScale} = useWindowDimensions();
  const scaledSize = size * Math.min(fontScale, MAX_ICON_SCALE);
  return (
    <Icon
      {...iconProps}
      size={scaledSize}
      style={
        textVariant && [
          styles.onFirstLine,
          {
            marginTop:
              (typography[textVariant].lineHeight * fontScale - scaledSize) / 2,
          },
        ]
      }
    />
  );
}

const styles = StyleSheet.create({onFirstLine: {alignSelf: 'flex-start'}});
