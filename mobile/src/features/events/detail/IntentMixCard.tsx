import type {EventDetails} from '@samewhere/contract';
import {
  Card,
  Divider,
  IntentDistributionBar,
  Row,
  Text,
  TextLink,
} from '../../../ui';
import {AttendeePreview} from '../components/AttendeePreview';
import {canListAttendees, isEventLive} from '../eventState';

interface IntentMixCardProps {
  event: EventDetails;
  onOpenAttendees: () => void;
}

export function IntentMixCard({event, onOpenAttendees}: IntentMixCardProps) {
  const isLive = isEventLive(event);
  return (
    <Card gap={12}>
      {event.intentCounts && (
        <>
          <Text role="heading" variant="headline">
            {isLive ? 'Why people are going' : 'Why people went'}
          </Text>
          <IntentDistributionBar counts={event.intentCounts} />
          <Divider />
        </>
      )}
      <Row wrap gap={12} justify="space-between">
        <AttendeePreview event={event} />
        {(isLive || canListAttendees(event)) && (
          <TextLink
            inline
            hasChevron
            label={isLive ? "Who's going" : 'Who went'}
            onPress={onOpenAttendees}
          />
        )}
      </Row>
    </Card>
  );
}
