import {StyleSheet} from 'react-native';
import {
  formatEventEnd,
  formatLocalTime,
  getEventPhase,
} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {
  CategoryTag,
  EventThumbnail,
  IconLabel,
  PressableScale,
  Card,
  Row,
  Stack,
  Text,
  useIsNarrowLayout,
  type CardProps,
} from '../../../ui';
import {AttendeePreview} from './AttendeePreview';
import {EventStatusTag, type EventStatusTagProps} from './EventStatusTag';

/** Opens the event. `children` go below the pressable area, so they may be controls. */
export function EventCard({
  event,
  variant,
  style,
  children,
}: EventStatusTagProps & Pick<CardProps, 'style' | 'children'>) {
  const navigation = useAppNavigation();
  const isApproved = event.status === 'approved';
  const isRunning = isApproved && getEventPhase(event) === 'running';
  const isNarrow = useIsNarrowLayout();
  const statusLine = (
    <Row wrap gap={6} justify="space-between" style={styles.statusLine}>
      {isApproved && <AttendeePreview event={event} maxCount={3} />}
      <EventStatusTag event={event} variant={variant} />
    </Row>
  );
  return (
    <Card padding={0} style={style}>
      <PressableScale
        onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}
        style={styles.summary}>
        <Row wrap gap={8} justify="space-between">
          <CategoryTag categoryId={event.categoryId} />
          <Text variant="footnote" color="textTertiary">
            <Text
              variant="label"
              weight="800"
              color={isRunning ? 'successText' : 'textPrimary'}>
              {isRunning ? 'Now' : formatLocalTime(event.startLocal)}
            </Text>
            {` – ${formatEventEnd(event)}`}
          </Text>
        </Row>
        <Row gap={12} align="flex-start">
          <EventThumbnail event={event} />
          <Stack flex={1} gap={4}>
            <Text variant="headline" numberOfLines={isNarrow ? 3 : 2}>
              {event.title}
            </Text>
            <IconLabel
              icon="map-marker-outline"
              numberOfLines={isNarrow ? 2 : 1}>
              {event.venue}
            </IconLabel>
            {!isNarrow && statusLine}
          </Stack>
        </Row>
        {isNarrow && statusLine}
      </PressableScale>
      {children ? (
        <Stack gap={10} style={styles.footer}>
          {children}
        </Stack>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {padding: 16, gap: 12},
  statusLine: {minHeight: 27},
  footer: {paddingHorizontal: 16, paddingBottom: 16},
});
