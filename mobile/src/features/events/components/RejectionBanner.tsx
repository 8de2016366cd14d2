import type {EventListItem} from '@samewhere/contract';
import {Banner} from '../../../ui';

/** The admin's reason for rejecting the event or its edit. Renders nothing otherwise. */
export function RejectionBanner({event}: {event: EventListItem}) {
  const reason = event.rejectReason ?? event.edit?.rejectReason;
  return reason ? (
    <Banner
      tone="danger"
      title={event.edit ? "Your changes weren't approved." : 'Not approved.'}
      message={reason}
    />
  ) : null;
}
