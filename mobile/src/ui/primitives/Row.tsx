import {StyleSheet, View} from 'react-native';
import {getFlexStyle, type StackProps} from './Stack';

interface RowProps extends StackProps {
  wrap?: boolean;
}

/** Lays out its children horizontally, centred on the cross axis by default. */
export function Row({
  gap,
  align = 'center',
  justify,
  flex,
  wrap,
  style,
  ...viewProps
}: RowProps) {
  return (
    <View
      {...viewProps}
      style={[
        getFlexStyle(gap, align, justify, flex),
        styles.row,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
});
