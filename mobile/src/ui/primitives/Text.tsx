import {createContext, useContext} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {
  memoizeStyle,
  resolveForegroundColor,
  typography,
  useTheme,
  type ForegroundColor,
  type TextVariant,
} from '../../theme';

// Keeps `title1` smaller than `display`, and a long word of either on one line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  title1: 1.7,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  weight?: '400' | '500' | '600' | '700' | '800' | '900';
  /** `auto` aligns a paragraph by its own writing direction. */
  align?: TextStyle['textAlign'];
}

const ROOT_DEFAULTS: TextProps = {
  variant: 'body',
  color: 'textPrimary',
  align: 'left',
};
const NESTED_DEFAULTS: TextProps = {};
const DefaultsContext = createContext(ROOT_DEFAULTS);

const getTextStyle = memoizeStyle(
  (
    variant: TextProps['variant'],
    color: string | undefined,
    weight: TextProps['weight'],
    align: TextProps['align'],
  ): TextStyle => ({
    ...(variant && typography[variant]),
    ...(color && {color}),
    ...(weight && {fontWeight: weight}),
    ...(align && align !== 'auto' && {textAlign: align}),
  }),
);

/** Themed text. A nested Text inherits every prop that it does not set. */
export function Text(props: TextProps) {
  const theme = useTheme();
  const defaults = useContext(DefaultsContext);
  const {
    variant = defaults.variant,
    color = defaults.color,
    align = defaults.align,
    weight,
    style,
    ...textProps
  } = props;
  return (
    <DefaultsContext value={NESTED_DEFAULTS}>
      <NativeText
        maxFontSizeMultiplier={variant && MAX_FONT_SCALES[variant]}
        {...textProps}
        style={[
          getTextStyle(
            variant,
            color && resolveForegroundColor(theme, color),
            weight,
            align,
          ),
          style,
        ]}
      />
    </DefaultsContext>
  );
}
