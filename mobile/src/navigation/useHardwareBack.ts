import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** While `onBack` is given, Android's back button calls it instead of leaving the screen. */
export function useHardwareBack(onBack: (() => void) | undefined) {
  const isEnabled = useIsFocused() && onBack !== undefined;
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(() => {
    const subscription = isEnabled
      ? BackHandler.addEventListener('hardwareBackPress', () =>
          handleBackPress(),
        )
      : null;
    return () => subscription?.remove();
  }, [isEnabled]);
}
