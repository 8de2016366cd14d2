import type {ReactNode} from 'react';
import {
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {spacing} from '../../theme';
import {Row} from '../primitives/Row';

interface ChipRowProps {
  label: string;
  role?: 'group' | 'radiogroup';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Horizontally scrolling FilterChips. Place it inside the screen gutter: it extends to the screen's edges. */
export function ChipRow({
  label,
  role = 'group',
  style,
  children,
}: ChipRowProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, style]}>
      <Row role={role} aria-label={label} gap={8} style={styles.content}>
        {children}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.screenGutter,
  },
  content: {paddingHorizontal: spacing.screenGutter},
});
