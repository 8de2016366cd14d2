import type {StyleProp, ViewStyle} from 'react-native';
import {useTheme, type IconName, type Tone} from '../../theme';
import {Icon} from '../primitives/Icon';
import {Stack} from '../primitives/Stack';

const ICON_RATIO = 0.54;
const RADIUS_RATIO = 0.27;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** Swaps the tone's colours, as in a selected option. */
  filled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An icon on a rounded square of its tone's subtle colour. */
export function IconTile({
  icon,
  tone = 'neutral',
  size = 32,
  filled,
  style,
}: IconTileProps) {
  const {text, subtle, fill = text} = useTheme().tones[tone];
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: Math.round(size * RADIUS_RATIO),
    backgroundColor: filled ? fill : subtle,
  };
  return (
    <Stack align="center" justify="center" style={[tileStyle, style]}>
      <Icon
        name={icon}
        size={Math.round(size * ICON_RATIO)}
        color={tone}
        style={filled && {color: subtle}}
      />
    </Stack>
  );
}
