import type {PendingEvent} from '@samewhere/contract';
import {useState} from 'react';
import {MutationErrorBanner} from '../../../queryViews';
import {getErrorMessage, isRetryableError} from '../../../services';
import {
  Banner,
  Button,
  ButtonRow,
  Card,
  useToast,
  type CardProps,
} from '../../../ui';
import {useReviewEventMutation} from '../mutations';
import {PendingEventContent} from './PendingEventContent';
import {RejectEventSheet} from './RejectEventSheet';

function ReviewControls({event}: {event: PendingEvent}) {
  const {showToast} = useToast();
  const mutation = useReviewEventMutation(event);
  const [isRejecting, setIsRejecting] = useState(false);
  // The queue refreshes live, so a host's change could arrive between reading the card and pressing Approve.
  const [readRevision, setReadRevision] = useState(event.revision);
  const hasUnreadChange = readRevision !== event.revision;

  async function submitDecision(reason?: string) {
    try {
      await mutation.mutateAsync({reason});
      showToast(
        `${event.edit ? 'Changes' : 'Event'} ${reason ? 'rejected' : 'approved'}`,
      );
    } catch (error) {
      if (isRetryableError(error)) {
        throw error;
      }
      // A refusal usually takes this card out of the queue, so the card cannot show it.
      mutation.reset();
      showToast(getErrorMessage(error), {tone: 'danger'});
    }
    setIsRejecting(false);
  }

  // `mutation.error` holds the failure.
  const approveEvent = () => void submitDecision().catch(() => {});

  return (
    <>
      {hasUnreadChange && (
        <Banner
          tone="warning"
          title="The host just changed this."
          message="Read it again before you decide."
          action={{
            label: 'Done',
            onPress: () => setReadRevision(event.revision),
          }}
        />
      )}
      {!mutation.variables?.reason && (
        <MutationErrorBanner error={mutation.error} onRetry={approveEvent} />
      )}
      <ButtonRow>
        <Button
          small
          variant="secondary"
          label="Reject with reason"
          disabled={hasUnreadChange}
          onPress={() => setIsRejecting(true)}
        />
        <Button
          small
          icon="check"
          label="Approve"
          disabled={hasUnreadChange}
          busy={mutation.isPending}
          onPress={approveEvent}
        />
      </ButtonRow>
      <RejectEventSheet
        visible={isRejecting && !hasUnreadChange}
        eventTitle={(event.edit ?? event).title}
        isEdit={event.edit !== null}
        onReject={submitDecision}
        onClose={() => setIsRejecting(false)}
      />
    </>
  );
}

/** An event or an edit in the admin queue, with Approve and Reject. */
export function PendingEventCard({
  event,
  style,
}: {event: PendingEvent} & Pick<CardProps, 'style'>) {
  return (
    <Card
      role="group"
      aria-label={(event.edit ?? event).title}
      gap={10}
      style={style}>
      <PendingEventContent event={event} />
      {/* The key resets the controls when a list recycles this card. */}
      <ReviewControls key={event.id} event={event} />
    </Card>
  );
}
