import type {TribeRestriction} from '@samewhere/contract';
import {isolateBidi} from '../../formatting';
import {useRunWithRetry} from '../../queryViews';
import {useToast} from '../../ui';
import {useLiftRestrictionMutation} from './queries';

export function useLiftRestriction(tribeId: string) {
  const mutation = useLiftRestrictionMutation(tribeId);
  const {showToast} = useToast();
  const runWithRetry = useRunWithRetry();

  function liftRestriction(
    restriction: Pick<TribeRestriction, 'id' | 'kind'>,
    displayName: string,
  ) {
    runWithRetry(async () => {
      await mutation.mutateAsync(restriction.id);
      showToast(
        `${isolateBidi(displayName)} can ${restriction.kind === 'ban' ? 'join' : 'post'} again`,
      );
    });
  }

  return {
    liftRestriction,
    pendingRestrictionId: mutation.isPending ? mutation.variables : null,
  };
}
