import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MIN_TOUCH_SIZE, spacing} from '../../theme';
import {IconButton} from '../buttons/IconButton';
import {Row} from '../primitives/Row';
import {Stack} from '../primitives/Stack';
import {Text} from '../primitives/Text';

export const NAVIGATION_BAR_HEIGHT = 56;

const BACK_BUTTONS = {
  back: {icon: 'chevron-left', label: 'Back'},
  close: {icon: 'close', label: 'Close'},
} as const;

interface NavigationBarProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  backIcon?: keyof typeof BACK_BUTTONS;
  /** Floats over a cover photo, in a Screen with `edges={[]}`; give `trailing` buttons `variant="onMedia"`. */
  floating?: boolean;
  /** IconButtons. */
  trailing?: ReactNode;
  /** Shown instead of a title, such as a FormProgress. */
  children?: ReactNode;
}

/** The top bar of a pushed screen: a round back button, a centred title and trailing buttons. */
export function NavigationBar({
  title,
  subtitle,
  onBack,
  backIcon = 'back',
  floating,
  trailing,
  children,
}: NavigationBarProps) {
  const {top} = useSafeAreaInsets();
  return (
    <Row gap={12} style={[styles.bar, floating && [styles.floating, {top}]]}>
      {title || onBack ? (
        <Row style={styles.side}>
          {onBack && (
            <IconButton
              {...BACK_BUTTONS[backIcon]}
              variant={floating ? 'onMedia' : 'surface'}
              onPress={onBack}
            />
          )}
        </Row>
      ) : null}
      <Stack flex={1} style={styles.center}>
        {title ? (
          <Text
            role="heading"
            variant="headline"
            align="center"
            numberOfLines={2}>
            {title}
          </Text>
        ) : (
          children
        )}
        {subtitle ? (
          <Text
            variant="caption"
            color="textTertiary"
            align="center"
            numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {title || trailing ? (
        <Row gap={8} justify="flex-end" style={styles.side}>
          {trailing}
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: NAVIGATION_BAR_HEIGHT,
    paddingHorizontal: spacing.screenGutter,
  },
  floating: {
    pointerEvents: 'box-none',
    position: 'absolute',
    start: 0,
    end: 0,
    zIndex: 1,
  },
  side: {minWidth: MIN_TOUCH_SIZE},
  center: {pointerEvents: 'box-none', paddingVertical: 6},
});
