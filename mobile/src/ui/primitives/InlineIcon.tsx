import {useWindowDimensions} from 'react-native';
import {memoizeStyle, typography, type TextVariant} from '../../theme';
import {Icon, type IconProps} from './Icon';

const MAX_ICON_SCALE = 1.5;

interface InlineIconProps extends Omit<IconProps, 'style'> {
  size: number;
  /** Centres the icon on the first line of adjacent text in this variant. */
  textVariant?: TextVariant;
}

const getFirstLineStyle = memoizeStyle((marginTop: number) => ({
  alignSelf: 'flex-start',
  marginTop,
}));

/** An icon beside text; it grows with the font scale. */
export function InlineIcon({size, textVariant, ...iconProps}: InlineIconProps) {
  const {fontScale} = useWindowDimensions();
  const scaledSize = size * Math.min(fontScale, MAX_ICON_SCALE);
  return (
    <Icon
      {...iconProps}
      size={scaledSize}
      style={
        textVariant &&
        getFirstLineStyle(
          (typography[textVariant].lineHeight * fontScale - scaledSize) / 2,
        )
      }
    />
  );
}
