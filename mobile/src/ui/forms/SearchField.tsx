import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme';
import {Icon} from '../primitives/Icon';
import {PressableScale} from '../primitives/PressableScale';
import {TextField, type TextFieldProps} from './TextField';

/** A search input with a clear button; `label` is its accessible name and default placeholder. */
export function SearchField(
  props: Omit<TextFieldProps, 'icon' | 'trailing' | 'multiline'>,
) {
  const clearButton = (
    <PressableScale
      aria-label="Clear text"
      onPress={() => props.onChangeText('')}
      style={styles.clearButton}>
      <Icon name="close-circle" color="textTertiary" />
    </PressableScale>
  );
  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      {...props}
      icon="magnify"
      trailing={props.value !== '' && clearButton}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginHorizontal: -10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
