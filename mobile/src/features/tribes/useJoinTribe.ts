import {useAppNavigation} from '../../navigation/types';
import {useRunWithRetry} from '../../queryViews';
import {useJoinTribeMutation} from './queries';

/** Joins a tribe that needs no invite code and opens its chat. */
export function useJoinTribe(
  tribeId: string,
  navigationMethod: 'push' | 'replace' = 'push',
) {
  const navigation = useAppNavigation();
  const runWithRetry = useRunWithRetry();
  const mutation = useJoinTribeMutation();

  function joinTribe() {
    // The callbacks of `mutate` would be lost when the joined tribe leaves the Discover list first.
    runWithRetry(async () => {
      await mutation.mutateAsync({tribeId});
      if (navigation.isFocused()) {
        navigation[navigationMethod]('TribeChat', {tribeId});
      }
    });
  }

  return {
    joinTribe,
    isJoining: mutation.isPending && mutation.variables.tribeId === tribeId,
  };
}
