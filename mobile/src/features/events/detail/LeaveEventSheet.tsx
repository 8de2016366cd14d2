import type {EventDetails} from '@samewhere/contract';
import {MutationSheet} from '../../../queryViews';
import type {SheetProps} from '../../../ui';
import {useLeaveEventMutation} from '../mutations';

export function LeaveEventSheet({
  event,
  ...sheetProps
}: SheetProps & {event: EventDetails}) {
  const mutation = useLeaveEventMutation(event.id);
  const tribeNote =
    event.viewerTribeStatus === 'member'
      ? ' You stay in its tribe until you leave that too.'
      : '';
  return (
    <MutationSheet
      {...sheetProps}
      title="Leave this event?"
      message={`You'll give up your spot and come off the list of people going.${tribeNote}`}
      confirmLabel="Leave"
      cancelLabel="Stay"
      destructive
      onConfirm={mutation.mutateAsync}
    />
  );
}
