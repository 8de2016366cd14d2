import {ActivityIndicator, StyleSheet} from 'react-native';
import {radii, useTheme} from '../../../theme';
import {Icon, PressableScale, Text} from '../../../ui';

// Apple's guidelines allow only black and white for this button.
const COLORS_BY_SCHEME = {
  dark: {backgroundColor: 'white', color: 'black'},
  light: {backgroundColor: 'black', color: 'white'},
};

export function AppleButton({
  busy,
  onPress,
}: {
  busy: boolean;
  onPress: () => void;
}) {
  const {backgroundColor, color} = COLORS_BY_SCHEME[useTheme().scheme];
  return (
    <PressableScale
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={[styles.button, {backgroundColor}]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name="apple" style={{color}} />
      )}
      <Text
        variant="headline"
        weight="700"
        align="center"
        style={[styles.label, {color}]}>
        Continue with Apple
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    borderRadius: radii.large,
  },
  label: {flexShrink: 1},
});
