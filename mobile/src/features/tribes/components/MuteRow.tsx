import type {Tribe} from '@samewhere/contract';
import {useRunWithRetry} from '../../../queryViews';
import {SwitchRow} from '../../../ui';
import {useMuteTribeMutation} from '../queries';

export function MuteRow({tribe}: {tribe: Tribe}) {
  const mutation = useMuteTribeMutation(tribe.id);
  const runWithRetry = useRunWithRetry();

  const setMuted = (muted: boolean) =>
    runWithRetry(() => mutation.mutateAsync(muted));

  return (
    <SwitchRow
      icon="bell-off-outline"
      title="Mute tribe"
      subtitle="No notifications or tab badge"
      value={mutation.isPending ? mutation.variables : tribe.muted}
      onValueChange={setMuted}
    />
  );
}
