import {StyleSheet} from 'react-native';
import {Stack, type StackProps} from './Stack';

interface RowProps extends StackProps {
  wrap?: boolean;
}

/** Lays out its children horizontally, centred on the cross axis by default. */
export function Row({align = 'center', wrap, style, ...stackProps}: RowProps) {
  return (
    <Stack
      {...stackProps}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
});
