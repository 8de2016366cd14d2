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

const MaxFontScaleContext = createContext(Infinity);

function useScaledStyle({
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier,
}: ScalingProps) {
  const inheritedMaxScale = useContext(MaxFontScaleContext);
  const maxScale = allowFontScaling
    ? (maxFontSizeMultiplier ?? inheritedMaxScale)
    : 1;
  const scale = Math.min(useFontScale(), maxScale);
  if (scale === 1) {
    return {maxScale, scaledStyle: style};
  }
  const {fontSize, lineHeight} = StyleSheet.flatten(style) ?? {};
  const scaledSizes = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return {maxScale, scaledStyle: [style, scaledSizes]};
}

function scaleComponentFont(component: unknown) {
  // React Native's types declare classes; react-native-web's components are `forwardRef` objects.
  const forwardRefComponent = component as {
    render(props: ScalingProps, ref: unknown): ReactNode;
  };
  const renderUnscaled = forwardRefComponent.render;
  forwardRefComponent.render = function ScaledText(props, ref) {
    const {maxScale, scaledStyle} = useScaledStyle(props);
    return (
      <MaxFontScaleContext value={maxScale}>
        {renderUnscaled({...props, style: scaledStyle}, ref)}
      </MaxFontScaleContext>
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
