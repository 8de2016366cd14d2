import {
  ActivityIndicator,
  StyleSheet,
  type ActivityIndicatorProps,
} from 'react-native';
import {useTheme} from '../../theme';

/** A padded activity indicator, such as the footer of a list that is loading its next page. */
export function Spinner({style, ...indicatorProps}: ActivityIndicatorProps) {
  const {colors} = useTheme();
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={colors.accentText}
      {...indicatorProps}
      style={[styles.spinner, style]}
    />
  );
}

const styles = StyleSheet.create({spinner: {padding: 16}});
