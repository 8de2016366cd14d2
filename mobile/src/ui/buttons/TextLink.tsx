import {StyleSheet, useWindowDimensions} from 'react-native';
import {
  MIN_TOUCH_SIZE,
  typography,
  type ForegroundColor,
  type TextVariant,
} from '../../theme';
import {InlineIcon} from '../primitives/InlineIcon';
import {
  PressableScale,
  type PressableScaleProps,
} from '../primitives/PressableScale';
import {Text} from '../primitives/Text';

/** A labelled callback, rendered by the receiving component as a link or a button. */
export interface Action {
  label: string;
  onPress: () => void;
  /** Accessible name, when `label` alone is ambiguous ("See all"). */
  'aria-label'?: string;
}

interface TextLinkProps
  extends Action, Omit<PressableScaleProps, 'children' | 'onPress'> {
  color?: ForegroundColor;
  variant?: TextVariant;
  hasChevron?: boolean;
  underlined?: boolean;
  /** Takes only one line of layout height; the 44-point target overlaps its neighbours. */
  inline?: boolean;
}

/** A text-only control with a 44-point target, such as "See all" or "Profile ›". */
export function TextLink({
  label,
  onPress,
  color = 'accentText',
  variant = 'label',
  hasChevron,
  underlined,
  inline,
  style,
  ...pressableProps
}: TextLinkProps) {
  const labelColor = pressableProps.disabled ? 'textTertiary' : color;
  const lineHeight =
    typography[variant].lineHeight * useWindowDimensions().fontScale;
  const inlineMargin = Math.min(0, lineHeight - MIN_TOUCH_SIZE) / 2;
  return (
    <PressableScale
      aria-label={pressableProps.accessibilityLabel ?? label}
      {...pressableProps}
      onPress={() => onPress()}
      style={[styles.link, inline && {marginVertical: inlineMargin}, style]}>
      <Text
        variant={variant}
        weight="700"
        color={labelColor}
        style={[styles.label, underlined && styles.underlined]}>
        {label}
      </Text>
      {hasChevron && (
        <InlineIcon name="chevron-right" size={18} color={labelColor} />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: {flexShrink: 1},
  underlined: {textDecorationLine: 'underline'},
});
