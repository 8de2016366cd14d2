import {SIGN_IN_CODE_LENGTH} from '@samewhere/contract';
import {StyleSheet, View} from 'react-native';
import {radii} from '../../theme';
import {Row} from '../primitives/Row';
import {Text} from '../primitives/Text';
import {BaseInput, type BaseInputProps} from './BaseInput';
import {FormField} from './FormField';
import {InputFrame} from './InputFrame';
import {applyCodeEdit} from './normalizeCode';
import {useFocusState} from './useFocusState';

interface CodeInputProps extends Omit<BaseInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  onChangeText: (code: string) => void;
  /** Called when an edit produces a new six-digit code. */
  onComplete?: (code: string) => void;
  error?: string;
}

/** Six digit cells over one input, which accepts typing, pasting and one-time-code autofill. */
export function CodeInput({
  label,
  value,
  onChangeText,
  onComplete,
  error,
  ...inputProps
}: CodeInputProps) {
  const {isFocused, focusHandlers} = useFocusState(inputProps);
  const activeIndex = Math.min(value.length, SIGN_IN_CODE_LENGTH - 1);

  function handleChangeText(text: string) {
    const code = applyCodeEdit(value, text);
    if (code === value) {
      return;
    }
    onChangeText(code);
    if (code.length === SIGN_IN_CODE_LENGTH) {
      onComplete?.(code);
    }
  }

  return (
    <FormField label={label} isLabelHidden error={error}>
      <View>
        <Row aria-hidden gap={8}>
          {Array.from({length: SIGN_IN_CODE_LENGTH}, (_, index) => (
            <InputFrame
              key={index}
              isFocused={isFocused && index === activeIndex}
              isInvalid={Boolean(error)}
              borderRadius={radii.medium}
              style={styles.cell}>
              <Text variant="title2" align="center">
                {value[index]}
              </Text>
            </InputFrame>
          ))}
        </Row>
        <BaseInput
          aria-label={label}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          {...inputProps}
          {...focusHandlers}
          value={value}
          onChangeText={handleChangeText}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  cell: {flex: 1, minHeight: 60, paddingHorizontal: 0},
  // iOS delivers no touches to a view with an opacity of 0.01 or less, which would disable the paste menu.
  input: {opacity: 0.02, color: 'transparent'},
});
