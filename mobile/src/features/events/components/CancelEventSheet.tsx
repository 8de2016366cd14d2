import type {EventListItem} from '@samewhere/contract';
import {isolateBidi} from '../../../formatting';
import {MutationSheet} from '../../../queryViews';
import type {SheetProps} from '../../../ui';
import {useCancelEventMutation} from '../mutations';

export function CancelEventSheet({
  event,
  ...sheetProps
}: SheetProps & {event: EventListItem}) {
  const mutation = useCancelEventMutation();
  const title = isolateBidi(event.title);

  return (
    <MutationSheet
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
      successMessage="Event cancelled"
      onConfirm={() => mutation.mutateAsync(event.id)}
    />
  );
}
