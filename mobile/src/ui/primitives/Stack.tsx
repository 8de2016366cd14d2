import {View, type FlexStyle, type ViewProps} from 'react-native';
import {memoizeStyle, type SpacingStep} from '../../theme';

export interface StackProps extends ViewProps {
  gap?: SpacingStep;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
}

export const getFlexStyle = memoizeStyle(
  (
    gap: StackProps['gap'],
    alignItems: StackProps['align'],
    justifyContent: StackProps['justify'],
    flex: StackProps['flex'],
  ) => ({gap, alignItems, justifyContent, flex}),
);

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
      style={[getFlexStyle(gap, align, justify, flex), style]}
    />
  );
}
