import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import {memo} from 'react';
import type {StyleProp, TextStyle} from 'react-native';
import {
  resolveForegroundColor,
  useTheme,
  type ForegroundColor,
  type IconName,
} from '../../theme';

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
  style?: StyleProp<TextStyle>;
}

/** A decorative MaterialCommunity icon, hidden from screen readers. */
export const Icon = memo(function IconContent({
  name,
  size = 20,
  color = 'textPrimary',
  style,
}: IconProps) {
  const theme = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={resolveForegroundColor(theme, color)}
      style={style}
    />
  );
});
