import {countCodePoints} from '@samewhere/contract';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {IconName} from '../../theme';
import {Icon} from '../primitives/Icon';
import {Row} from '../primitives/Row';
import {BaseInput, type BaseInputProps} from './BaseInput';
import {CharacterCounter, getLengthError} from './CharacterCounter';
import {FormField, type FieldProps} from './FormField';
import {InputFrame} from './InputFrame';
import {MultilineInput} from './MultilineInput';
import {useFocusState} from './useFocusState';

const MAX_VISIBLE_LINES = 8;

export interface TextFieldProps
  extends FieldProps, Omit<BaseInputProps, 'style'> {
  value: string;
  onChangeText: (value: string) => void;
  /** Shows a counter of trimmed code points and an error past it. The text is never truncated. */
  maxLength?: number;
  /** Initial height of a `multiline` field. */
  minLines?: number;
  icon?: IconName;
  trailing?: ReactNode;
}

/** A labelled text input with an optional counter, and its error below. */
export function TextField({
  label,
  isLabelHidden,
  optional,
  hint,
  error,
  style,
  maxLength,
  multiline,
  minLines = 2,
  icon,
  trailing,
  ...rest
}: TextFieldProps) {
  const {isFocused, focusHandlers} = useFocusState(rest);
  const length = countCodePoints(rest.value.trim());
  const errorMessage = error || getLengthError(length, maxLength);
  const inputProps = {
    'aria-label': label,
    accessibilityHint: errorMessage ?? hint,
    ...rest,
    ...focusHandlers,
  };
  const counter = maxLength !== undefined && (
    <CharacterCounter
      length={length}
      maxLength={maxLength}
      style={multiline && styles.multilineCounter}
    />
  );
  return (
    <FormField
      {...{label, isLabelHidden, optional, hint, style}}
      error={errorMessage}>
      <InputFrame
        isFocused={isFocused}
        isInvalid={Boolean(errorMessage)}
        style={multiline && styles.multilineFrame}>
        <Row gap={10}>
          {icon && <Icon name={icon} size={22} color="textTertiary" />}
          {multiline ? (
            <MultilineInput
              {...inputProps}
              minLines={minLines}
              maxLines={MAX_VISIBLE_LINES}
            />
          ) : (
            <BaseInput {...inputProps} style={styles.input} />
          )}
          {!multiline && counter}
          {trailing}
        </Row>
        {multiline && counter}
      </InputFrame>
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: {flex: 1, minHeight: 52},
  multilineFrame: {paddingVertical: 2},
  multilineCounter: {marginTop: -6, marginBottom: 8},
});
