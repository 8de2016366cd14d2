import type {EventDetails} from '@samewhere/contract';
import {getErrorMessage} from '../../../services';
import {ConfirmSheet, type SheetProps} from '../../../ui';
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
    <ConfirmSheet
      {...sheetProps}
      title="Leave this event?"
      message={`You'll give up your spot and come off the list of people going.${tribeNote}`}
      confirmLabel="Leave"
      cancelLabel="Stay"
      destructive
      busy={mutation.isPending}
      error={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={() =>
        mutation.mutate(undefined, {onSuccess: sheetProps.onClose})
      }
    />
  );
}
