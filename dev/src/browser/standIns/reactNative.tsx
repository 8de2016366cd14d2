// The app's `react-native` in the preview: react-native-web plus a phone's font scaling, which it lacks.
import {createContext, useContext} from 'react';
import {
  StyleSheet,
  Text as WebText,
  TextInput as WebTextInput,
  useWindowDimensions as useWebWindowDimensions,
  type TextInputProps,
  type TextProps,
} from 'react-native';
import {useFontScale} from './fontScale';

export * from 'react-native';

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

export function Text(props: TextProps) {
  const {maxScale, scaledStyle} = useScaledStyle(props);
  return (
    <MaxFontScaleContext value={maxScale}>
      <WebText {...props} style={scaledStyle} />
    </MaxFontScaleContext>
  );
}

export function TextInput(props: TextInputProps) {
  return <WebTextInput {...props} style={useScaledStyle(props).scaledStyle} />;
}

export function useWindowDimensions() {
  return {...useWebWindowDimensions(), fontScale: useFontScale()};
}
