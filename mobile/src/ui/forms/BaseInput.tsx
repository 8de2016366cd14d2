import type {Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {createStyleHook, useTheme} from '../../theme';

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed TextInput without a frame; the enclosing frame shows focus. */
export function BaseInput({style, ...inputProps}: BaseInputProps) {
  const {colors, scheme} = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accentText}
      keyboardAppearance={scheme}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyleHook(({colors, typography}) => ({
  // No lineHeight: on iOS it moves single-line text off centre.
  input: {
    minWidth: 0,
    padding: 0,
    fontSize: typography.input.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
