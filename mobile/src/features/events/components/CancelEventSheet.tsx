import type {EventListItem} from '@samewhere/contract';
import {isolateBidi} from '../../../formatting';
import {getErrorMessage} from '../../../services';
import {ConfirmSheet, useToast, type SheetProps} from '../../../ui';
import {useCancelEventMutation} from '../mutations';

export function CancelEventSheet({
  event,
  ...sheetProps
}: SheetProps & {event: EventListItem}) {
  const {showToast} = useToast();
  const mutation = useCancelEventMutation();
  const title = isolateBidi(event.title);

  function cancelEvent() {
    mutation.mutate(event.id, {
      onSuccess() {
        sheetProps.onClose();
        showToast('Event cancelled');
      },
    });
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title="Cancel this event?"
      message={
        event.status === 'approved'
          ? `Everyone going to ${title} will be told. The tribe stays open, so you can explain. This can't be undone.`
          : `${title} won't be published. This can't be undone.`
      }
      confirmLabel="Yes, cancel it"
      cancelLabel="Keep event"
      destructive
      busy={mutation.isPending}
      error={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={cancelEvent}
    />
  );
}
