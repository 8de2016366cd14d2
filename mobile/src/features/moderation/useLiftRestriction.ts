import type {TribeRestriction} from '@samewhere/contract';
import {isolateBidi} from '../../formatting';
import {useErrorToast} from '../../queryViews';
import {useToast} from '../../ui';
import {useLiftRestrictionMutation} from './queries';

export function useLiftRestriction(tribeId: string) {
  const mutation = useLiftRestrictionMutation(tribeId);
  const {showToast} = useToast();
  const showErrorToast = useErrorToast();

  function liftRestriction(
    restriction: Pick<TribeRestriction, 'id' | 'kind'>,
    displayName: string,
  ) {
    mutation.mutateAsync(restriction.id).then(
      () =>
        showToast(
          `${isolateBidi(displayName)} can ${restriction.kind === 'ban' ? 'join' : 'post'} again`,
        ),
      (error: unknown) =>
        showErrorToast(error, () => liftRestriction(restriction, displayName)),
    );
  }

  return {
    liftRestriction,
    pendingRestrictionId: mutation.isPending ? mutation.variables : null,
  };
}
