import {StyleSheet, View, type ViewProps} from 'react-native';
import {createStyleHook, radii} from '../../theme';

interface InputFrameProps extends ViewProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  borderRadius?: number;
}

/** The surface and border of an input. The border is an overlay, so its width never moves the content. */
export function InputFrame({
  isFocused,
  isInvalid,
  borderRadius = radii.large,
  style,
  children,
  ...viewProps
}: InputFrameProps) {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.frame, {borderRadius}, style]}>
      {children}
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.border,
          {borderRadius},
          isFocused && styles.focused,
          isInvalid && styles.invalid,
        ]}
      />
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  frame: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: 16,
    backgroundColor: colors.surface,
  },
  border: {
    pointerEvents: 'none',
    borderWidth: 1,
    borderColor: colors.borderControl,
  },
  focused: {borderWidth: 2, borderColor: colors.accentText},
  invalid: {borderWidth: 2, borderColor: colors.dangerText},
}));
