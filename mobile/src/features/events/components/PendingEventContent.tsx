import type {PendingEvent} from '@samewhere/contract';
import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import {useState} from 'react';
import {
  formatCount,
  formatDuration,
  formatEventTimeRange,
  formatLocalDate,
  HIDDEN_USER_NAME,
  isolateBidi,
} from '../../../formatting';
import {useCurrentTime} from '../../../services';
import {CATEGORY_DESCRIPTORS} from '../../../theme';
import {
  Banner,
  CategoryTag,
  EventThumbnail,
  IconLabel,
  ImageViewer,
  OptionalPressable,
  Row,
  Stack,
  Tag,
  Text,
} from '../../../ui';

function listEditedFields({edit, ...event}: PendingEvent) {
  return [
    edit?.title !== event.title && `title (was “${isolateBidi(event.title)}”)`,
    edit?.categoryId !== event.categoryId &&
      `category (was ${CATEGORY_DESCRIPTORS[event.categoryId].label})`,
    edit?.description !== event.description && 'description',
    edit?.cover?.id !== event.cover?.id && 'cover',
  ].filter(Boolean);
}

/** Everything that approval would publish, with no text cut short. */
export function PendingEventContent({event}: {event: PendingEvent}) {
  const now = useCurrentTime(60_000);
  const [isCoverOpen, setIsCoverOpen] = useState(false);
  const content = event.edit ?? event;
  const waitSeconds = Math.max(
    60,
    differenceInSeconds(now, event.reviewRequestedAt),
  );
  const hostName = event.host
    ? isolateBidi(event.host.displayName)
    : HIDDEN_USER_NAME;
  return (
    <>
      <Row wrap gap={8} justify="space-between">
        <CategoryTag categoryId={content.categoryId} />
        <Tag
          icon="clock-outline"
          tone="warning"
          label={`Pending ${formatDuration(waitSeconds)}`}
        />
      </Row>
      <Row gap={12} align="flex-start">
        <OptionalPressable
          aria-label="View cover"
          onPress={content.cover ? () => setIsCoverOpen(true) : undefined}>
          <EventThumbnail event={content} />
        </OptionalPressable>
        <Stack flex={1} gap={2}>
          <Text variant="headline">{content.title}</Text>
          <IconLabel icon="calendar-blank-outline" color="textSecondary">
            {`${formatLocalDate(event.startLocal)}, ${formatEventTimeRange(event)}`}
          </IconLabel>
          <IconLabel icon="map-marker-outline" color="textSecondary">
            {`${isolateBidi(event.venue)}, ${event.city.name}`}
          </IconLabel>
          {event.capacity !== null && (
            <IconLabel icon="account-multiple-outline" color="textSecondary">
              {formatCount(event.capacity, 'spot')}
            </IconLabel>
          )}
          <IconLabel icon="account-outline" color="textSecondary">
            {`${hostName} · ${formatCount(event.hostApprovedEventCount, 'event')} approved`}
          </IconLabel>
        </Stack>
      </Row>
      {content.description ? (
        <Text variant="footnote" color="textSecondary" align="auto">
          {content.description}
        </Text>
      ) : null}
      {event.edit && (
        <Banner
          icon="pencil-outline"
          title="Edit to a live event."
          message={`New ${listEditedFields(event).join(', ')}.`}
        />
      )}
      {content.cover && (
        <ImageViewer
          visible={isCoverOpen}
          images={[content.cover]}
          onClose={() => setIsCoverOpen(false)}
        />
      )}
    </>
  );
}
