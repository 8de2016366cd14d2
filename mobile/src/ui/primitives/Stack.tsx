import {View, type FlexStyle, type ViewProps} from 'react-native';
import type {SpacingStep} from '../../theme';

export interface StackProps extends ViewProps {
  gap?: SpacingStep;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
}

/** Lays out its children vertically. */
export function Stack({
  gap,
  align,
  justify,
  flex,
  style,
  ...viewProps
}: StackProps) {
  return (
    <View
      {...viewProps}
      style={[{gap, flex, alignItems: align, justifyContent: justify}, style]}
    />
  );
}
