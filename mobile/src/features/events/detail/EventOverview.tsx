import type {EventDetails} from '@samewhere/contract';
import {StyleSheet} from 'react-native';
import {
  formatEventDate,
  formatEventTimeRange,
  isolateBidi,
} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {getTitleVariant, MIN_TOUCH_SIZE} from '../../../theme';
import {
  Avatar,
  CategoryTag,
  PressableScale,
  Row,
  Stack,
  Text,
} from '../../../ui';
import {EventFacts} from '../components/EventFacts';
import {EventStatusTag} from '../components/EventStatusTag';

function describeTimeRange(event: EventDetails) {
  const isPhoneOnCityTime =
    event.utcOffsetMinutes === -new Date().getTimezoneOffset();
  return (
    formatEventTimeRange(event) +
    (isPhoneOnCityTime ? '' : `, ${event.city.name} time`)
  );
}

/** Category, status, title, host, time and venue. */
export function EventOverview({event}: {event: EventDetails}) {
  const navigation = useAppNavigation();
  const {host} = event;
  return (
    <Stack gap={8}>
      <Row wrap gap={8} justify="space-between">
        <CategoryTag categoryId={event.categoryId} />
        <EventStatusTag event={event} variant="detail" />
      </Row>
      <Text role="heading" variant={getTitleVariant(event.title)}>
        {event.title}
      </Text>
      {host && (
        <PressableScale
          onPress={() => navigation.navigate('Profile', {userId: host.userId})}
          style={styles.host}>
          <Avatar user={host} size={24} />
          <Text
            variant="footnote"
            color="textSecondary"
            style={styles.hostText}>
            {'Hosted by '}
            <Text weight="700" color="accentText">
              {isolateBidi(host.displayName)}
            </Text>
          </Text>
        </PressableScale>
      )}
      <EventFacts
        dateText={formatEventDate(event)}
        timeText={describeTimeRange(event)}
        venue={event.venue}
        cityName={event.city.name}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  host: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: 10,
    marginTop: -10,
    marginBottom: -6,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 8,
  },
  hostText: {flexShrink: 1},
});
