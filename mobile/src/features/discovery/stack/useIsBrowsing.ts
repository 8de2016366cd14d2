import {useNavigation, useNavigationState} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';

/** True on Explore, and on a profile that was opened from it. Call it inside the Explore tab. */
export function useIsBrowsing() {
  const stackNavigation = useNavigation().getParent()!;
  const isTabSelected = useNavigationState(
    ({routes, index}) => routes[index]?.name === 'Explore',
  );
  const subscribeToStack = useCallback(
    (onChange: () => void) => stackNavigation.addListener('state', onChange),
    [stackNavigation],
  );
  const hasOtherScreen = useSyncExternalStore(subscribeToStack, () =>
    stackNavigation
      .getState()
      .routes.some(({name}) => name !== 'Tabs' && name !== 'Profile'),
  );
  return isTabSelected && !hasOtherScreen;
}
