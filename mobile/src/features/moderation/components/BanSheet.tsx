import {TRIBE_MODERATION_LIMITS} from '@samewhere/contract';
import {useState} from 'react';
import {isolateBidi} from '../../../formatting';
import {GroupedCard, SwitchRow} from '../../../ui';
import {useBanMemberMutation} from '../queries';
import {RestrictionSheet, type MemberSheetProps} from './RestrictionSheet';

export function BanSheet({
  tribeId,
  target,
  displayName,
  onClosed,
  ...sheetProps
}: MemberSheetProps) {
  const mutation = useBanMemberMutation(tribeId);
  const [removeRecentMessages, setRemoveRecentMessages] = useState(false);
  const name = isolateBidi(displayName);

  function resetSheet() {
    setRemoveRecentMessages(false);
    onClosed?.();
  }

  return (
    <RestrictionSheet
      {...sheetProps}
      destructive
      title={`Remove ${name}?`}
      message="They leave the tribe now and can't come back, even with an invite link, until a moderator lifts the ban."
      confirmLabel="Remove and ban"
      successMessage={`${name} was removed and banned`}
      mutation={mutation}
      onSubmit={reason =>
        mutation.mutateAsync({target, reason, removeRecentMessages})
      }
      onClosed={resetSheet}>
      <GroupedCard>
        <SwitchRow
          icon="broom"
          title="Remove their messages too"
          subtitle={`Up to ${TRIBE_MODERATION_LIMITS.maxPurgedMessageCount} from the last 24 hours`}
          value={removeRecentMessages}
          onValueChange={setRemoveRecentMessages}
        />
      </GroupedCard>
    </RestrictionSheet>
  );
}
