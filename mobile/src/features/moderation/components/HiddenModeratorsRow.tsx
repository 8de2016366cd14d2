import type {Tribe} from '@samewhere/contract';
import {formatCount} from '../../../formatting';
import {useRunWithRetry} from '../../../queryViews';
import {Avatar, ListRow, TextLink} from '../../../ui';
import {useDemoteHiddenModeratorsMutation} from '../queries';

/** Lets an owner take the host tools from moderators who are missing from the member list. */
export function HiddenModeratorsRow({tribe}: {tribe: Tribe}) {
  const mutation = useDemoteHiddenModeratorsMutation(tribe.id);
  const runWithRetry = useRunWithRetry();

  const demoteModerators = () => runWithRetry(mutation.mutateAsync);

  return (
    <ListRow
      leading={<Avatar user={null} size={36} />}
      title={formatCount(tribe.hiddenModeratorCount, 'hidden moderator')}
      subtitle="Not available to you"
      trailing={
        <TextLink
          label="Remove role"
          disabled={mutation.isPending}
          onPress={demoteModerators}
        />
      }
    />
  );
}
