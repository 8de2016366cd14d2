import type {ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {
  typography,
  type ForegroundColor,
  type IconName,
  type TextVariant,
} from '../../theme';
import {InlineIcon} from './InlineIcon';
import {Row} from './Row';
import {Text} from './Text';

interface IconLabelProps {
  icon?: IconName;
  color?: ForegroundColor;
  variant?: TextVariant;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A line of metadata after a small icon, such as a venue or "End-to-end encrypted". */
export function IconLabel({
  icon,
  color = 'textTertiary',
  variant = 'caption',
  numberOfLines,
  style,
  children,
}: IconLabelProps) {
  return (
    <Row gap={4} style={[styles.shrink, style]}>
      {icon && (
        <InlineIcon
          name={icon}
          size={typography[variant].fontSize + 2}
          color={color}
          textVariant={variant}
        />
      )}
      <Text
        variant={variant}
        color={color}
        numberOfLines={numberOfLines}
        style={styles.shrink}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({shrink: {flexShrink: 1}});
