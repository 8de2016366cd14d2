import type {EventSummary} from '@samewhere/contract';
import {MutationErrorBanner} from '../../../queryViews';
import {Banner, Button} from '../../../ui';
import {useSmallGroupMutation} from '../queries';
import {GroupLayout} from './GroupLayout';

export function FormerGroup({event}: {event: EventSummary}) {
  const {mutate, isPending, error} = useSmallGroupMutation(
    'requestSmallGroup',
    event.id,
  );
  const actions = (
    <>
      <MutationErrorBanner error={error} onRetry={mutate} />
      <Button
        label="Find me another group"
        icon="account-multiple-plus"
        busy={isPending}
        onPress={mutate}
      />
    </>
  );
  return (
    <GroupLayout
      title="You left your group"
      event={event}
      otherMembers={[]}
      actions={actions}>
      <Banner
        tone="group"
        message="You're still going. We only place you again if you ask, and never in the group you left."
      />
    </GroupLayout>
  );
}
