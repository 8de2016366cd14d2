import {useAppNavigation} from '../../navigation/types';
import {useErrorToast} from '../../queryViews';
import {useJoinTribeMutation} from './queries';

/** Joins a tribe that needs no invite code and opens its chat. */
export function useJoinTribe(
  tribeId: string,
  navigationMethod: 'push' | 'replace' = 'push',
) {
  const navigation = useAppNavigation();
  const showErrorToast = useErrorToast();
  const mutation = useJoinTribeMutation();

  function joinTribe() {
    // The callbacks of `mutate` would be lost when the joined tribe leaves the Discover list first.
    mutation.mutateAsync({tribeId}).then(
      () =>
        navigation.isFocused() &&
        navigation[navigationMethod]('TribeChat', {tribeId}),
      (error: unknown) => showErrorToast(error, joinTribe),
    );
  }

  return {
    joinTribe,
    isJoining: mutation.isPending && mutation.variables.tribeId === tribeId,
  };
}
