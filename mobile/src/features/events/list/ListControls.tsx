import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';
import {Stack} from '../../../ui';

/** The banners and filters that stay fixed between a screen's header and its list. */
export function ListControls({children}: PropsWithChildren) {
  return (
    <Stack gap={8} style={styles.controls}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: spacing.screenGutter,
    paddingTop: 2,
    paddingBottom: 8,
  },
});
