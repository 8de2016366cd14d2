import type {EventListItem} from '@samewhere/contract';
import {formatInteger} from '../../../formatting';
import {AvatarStack, Row, Text} from '../../../ui';
import {getEventState} from '../eventState';

function describeAttendeeCount(event: EventListItem) {
  const count = formatInteger(event.attendeeCount);
  if (getEventState(event) === 'ended') {
    return `${count} went`;
  }
  return event.attendeeCount > 0 ? `${count} going` : 'No one going yet';
}

/** The first attendees' faces and the attendee count. */
export function AttendeePreview({
  event,
  maxCount,
}: {
  event: EventListItem;
  maxCount?: number;
}) {
  const users = event.attendeePreviews.map(({initial, avatar}) => ({
    displayName: initial,
    avatar,
  }));
  return (
    <Row gap={8}>
      <AvatarStack users={users} maxCount={maxCount} />
      <Text variant="footnote" color="textSecondary">
        {describeAttendeeCount(event)}
      </Text>
    </Row>
  );
}
