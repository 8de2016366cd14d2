import type {ReactNode} from 'react';
import {View} from 'react-native';
import {PressableScale, type PressableScaleProps} from './PressableScale';

interface OptionalPressableProps extends PressableScaleProps {
  children: ReactNode;
}

/** A PressableScale when `onPress` is given, otherwise a plain View with no role. */
export function OptionalPressable(props: OptionalPressableProps) {
  return props.onPress ? (
    <PressableScale {...props} />
  ) : (
    <View style={props.style} testID={props.testID}>
      {props.children}
    </View>
  );
}
