// Adds a phone's font scaling, which react-native-web lacks. Import it before the first render.
import {createContext, useContext, type ReactNode} from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';
import {getFontScale, subscribeToFontScale, useFontScale} from './fontScale';

type ScalingProps = Pick<
  TextProps,
  'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'
>;

const FontScaleContext = createContext(1);
const MaxFontScaleContext = createContext(Infinity);

/** Subscribes to the font scale once for all texts. */
export function FontScaleProvider({children}: {children: ReactNode}) {
  return <FontScaleContext value={useFontScale()}>{children}</FontScaleContext>;
}

function applyFontScale(props: ScalingProps, scale: number): ScalingProps {
  if (scale === 1) {
    return props;
  }
  const {fontSize, lineHeight} = StyleSheet.flatten(props.style) ?? {};
  const scaledSizes = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return {...props, style: [props.style, scaledSizes]};
}

function scaleComponentFont(component: unknown) {
  // React Native's types declare classes; react-native-web's components are `forwardRef` objects.
  const forwardRefComponent = component as {
    render(props: ScalingProps, ref: unknown): ReactNode;
  };
  const renderUnscaled = forwardRefComponent.render;
  forwardRefComponent.render = function ScaledText(props, ref) {
    const {allowFontScaling = true, maxFontSizeMultiplier} = props;
    const inheritedMaxScale = useContext(MaxFontScaleContext);
    const maxScale = allowFontScaling
      ? (maxFontSizeMultiplier ?? inheritedMaxScale)
      : 1;
    const scale = Math.min(useContext(FontScaleContext), maxScale);
    const element = renderUnscaled(applyFontScale(props, scale), ref);
    return maxScale === inheritedMaxScale ? (
      element
    ) : (
      <MaxFontScaleContext value={maxScale}>{element}</MaxFontScaleContext>
    );
  };
}

function updateWindowFontScale() {
  Dimensions.get('window').fontScale = getFontScale();
}

[Text, TextInput].forEach(scaleComponentFont);
updateWindowFontScale();
// A resize replaces the dimensions. This listener precedes those of `useWindowDimensions`.
Dimensions.addEventListener('change', updateWindowFontScale);
subscribeToFontScale(() =>
  window.visualViewport?.dispatchEvent(new Event('resize')),
);
