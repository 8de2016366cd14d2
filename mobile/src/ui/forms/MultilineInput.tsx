import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {MIN_TOUCH_SIZE, typography} from '../../theme';
import {Text} from '../primitives/Text';
import {BaseInput, type BaseInputProps} from './BaseInput';

const VERTICAL_PADDING = (MIN_TOUCH_SIZE - typography.input.lineHeight) / 2;
// Gives a trailing line break a line of its own in the measured text.
const ZERO_WIDTH_SPACE = '\u200B';
// More than fills `maxLines` at any phone width, and bounds the layout cost of a huge paste.
const MAX_MEASURED_LENGTH = 2000;

interface MultilineInputProps extends Omit<BaseInputProps, 'style'> {
  value: string;
  minLines: number;
  maxLines: number;
  /** Truncates the placeholder to one line; a native multiline input can only wrap it. */
  hasSingleLinePlaceholder?: boolean;
}

/** An input that grows and shrinks with its text: an invisible copy of the text sets the height. */
export function MultilineInput({
  minLines,
  maxLines,
  placeholder,
  hasSingleLinePlaceholder,
  ...inputProps
}: MultilineInputProps) {
  const lineHeight =
    typography.input.lineHeight * useWindowDimensions().fontScale;
  const visibleText = inputProps.value || placeholder || '';
  const isPlaceholderDrawn = hasSingleLinePlaceholder && !inputProps.value;
  return (
    <View style={styles.container}>
      <Text
        aria-hidden
        variant="input"
        color="textTertiary"
        numberOfLines={isPlaceholderDrawn ? 1 : undefined}
        style={[
          !isPlaceholderDrawn && styles.measuredText,
          {minHeight: minLines * lineHeight, maxHeight: maxLines * lineHeight},
        ]}>
        {visibleText.slice(0, MAX_MEASURED_LENGTH) + ZERO_WIDTH_SPACE}
      </Text>
      <BaseInput
        {...inputProps}
        multiline
        placeholder={hasSingleLinePlaceholder ? undefined : placeholder}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, paddingVertical: VERTICAL_PADDING},
  measuredText: {opacity: 0, overflow: 'hidden'},
  input: {
    lineHeight: typography.input.lineHeight,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    verticalAlign: 'top',
  },
});
