import type {UserSummary} from '@samewhere/contract';
import {isolateBidi} from '../../../formatting';
import {MutationSheet} from '../../../queryViews';
import {GroupedCard, ListRow, type SheetProps} from '../../../ui';
import {useBlockMutation} from '../queries';

interface BlockSheetProps extends Omit<SheetProps, 'onClosed'> {
  person: Pick<UserSummary, 'userId' | 'displayName'>;
  onBlocked?: () => void;
}

export function BlockSheet({
  visible,
  person,
  onClose,
  onBlocked,
}: BlockSheetProps) {
  const name = isolateBidi(person.displayName);
  const block = useBlockMutation('blockUser');

  return (
    <MutationSheet
      visible={visible}
      title={`Block ${name}?`}
      message="You can undo this under You, in Blocked people."
      confirmLabel="Block"
      destructive
      successMessage={`You blocked ${name}`}
      onConfirm={() => block.mutateAsync(person.userId)}
      onClose={onClose}
      onCompleted={onBlocked}>
      <GroupedCard>
        <ListRow
          icon="eye-off-outline"
          title="You won't see each other"
          subtitle="Not in Explore, Who's going or any tribe"
        />
        <ListRow
          icon="chat-remove-outline"
          title="Your conversation ends"
          subtitle="Neither of you can message or connect"
        />
        <ListRow
          icon="bell-off-outline"
          title="We won't tell them"
          subtitle="They only see that you aren't available"
        />
      </GroupedCard>
    </MutationSheet>
  );
}
