import {countCodePoints, hasVisibleCharacter} from '@samewhere/contract';
import {memo, useDeferredValue, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {MIN_TOUCH_SIZE, spacing, type IconName} from '../../theme';
import {IconButton} from '../buttons/IconButton';
import type {BaseInputProps} from '../forms/BaseInput';
import {CharacterCounter, getLengthError} from '../forms/CharacterCounter';
import {FieldError} from '../forms/FieldError';
import {InputFrame} from '../forms/InputFrame';
import {MultilineInput} from '../forms/MultilineInput';
import {useFocusState} from '../forms/useFocusState';
import {BottomBar} from '../layout/BottomBar';
import {IconLabel} from '../primitives/IconLabel';
import {Row} from '../primitives/Row';

const MAX_VISIBLE_LINES = 5;
const COUNTER_THRESHOLD_RATIO = 0.9;

interface ComposerProps extends Omit<BaseInputProps, 'style' | 'multiline'> {
  value: string;
  onChangeText: (value: string) => void;
  /** Receives the trimmed text; the caller clears `value`. */
  onSend: (text: string) => void;
  /** Also the input's accessible name. */
  placeholder: string;
  /** In code points. Longer text is kept, but cannot be sent. */
  maxLength: number;
  /** Allows sending without text. */
  hasAttachment?: boolean;
  /** Blocks sending but not typing, as during slow mode. */
  isSendDisabled?: boolean;
  /** Shown above the field: a reply quote, an attachment or a banner. */
  header?: ReactNode;
  /** An IconButton before the field. */
  leading?: ReactNode;
  /** Shown at the end of the field, such as the slow-mode interval. */
  hint?: {label: string; icon?: IconName};
}

/** Memoized, so that typing does not render it. */
const SendButton = memo(function SendButtonContent(props: {
  disabled: boolean;
  onPress(): void;
}) {
  return (
    <IconButton
      {...props}
      icon="arrow-up"
      label="Send"
      variant="accent"
      size={MIN_TOUCH_SIZE}
      iconSize={22}
    />
  );
});

/** The message field and send button; the last child of a Screen with `avoidsKeyboard`. */
export function Composer({
  onSend,
  maxLength,
  hasAttachment,
  isSendDisabled,
  header,
  leading,
  hint,
  ...inputProps
}: ComposerProps) {
  const {isFocused, focusHandlers} = useFocusState(inputProps);
  const text = inputProps.value.trim();
  const length = countCodePoints(text);
  const lengthError = getLengthError(length, maxLength);
  const canSend =
    !isSendDisabled &&
    !lengthError &&
    (hasAttachment || hasVisibleCharacter(text));
  // A sent message appears first, and the button is disabled after it.
  const couldSend = useDeferredValue(canSend);
  const sendText = useLatestCallback(() => canSend && onSend(text));
  return (
    <BottomBar style={styles.bar}>
      {header}
      {length >= maxLength * COUNTER_THRESHOLD_RATIO && (
        <Row gap={8} justify={lengthError ? 'space-between' : 'flex-end'}>
          <FieldError message={lengthError} />
          <CharacterCounter length={length} maxLength={maxLength} />
        </Row>
      )}
      <Row gap={8} align="flex-end">
        {leading}
        <InputFrame
          isFocused={isFocused}
          isInvalid={Boolean(lengthError)}
          borderRadius={MIN_TOUCH_SIZE / 2}
          style={styles.field}>
          <Row gap={8}>
            <MultilineInput
              aria-label={inputProps.placeholder}
              {...inputProps}
              {...focusHandlers}
              hasSingleLinePlaceholder
              minLines={1}
              maxLines={MAX_VISIBLE_LINES}
            />
            {hint && <IconLabel icon={hint.icon}>{hint.label}</IconLabel>}
          </Row>
        </InputFrame>
        <SendButton disabled={!canSend && !couldSend} onPress={sendText} />
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: {paddingTop: 8, paddingHorizontal: spacing.chatGutter},
  field: {flex: 1, minHeight: MIN_TOUCH_SIZE},
});
