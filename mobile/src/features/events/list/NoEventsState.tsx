import {Image, StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../../navigation/types';
import {useOwnCity, usePageItems} from '../../../services';
import {radii, useTheme} from '../../../theme';
import {EmptyState, IconTile, Row} from '../../../ui';
import comedyCover from '../assets/comedyCover.jpg';
import musicCover from '../assets/musicCover.jpg';
import {useOwnEventsQuery} from '../queries';

export function NoEventsState() {
  const navigation = useAppNavigation();
  const {colors} = useTheme();
  const city = useOwnCity();
  const pendingEvent = usePageItems(useOwnEventsQuery('hosting').data).find(
    event =>
      event.status === 'pending' &&
      event.city.id === city.id &&
      new Date(event.endAt) > new Date(),
  );
  return (
    <EmptyState
      illustration={
        <Row>
          <Image
            aria-hidden
            source={musicCover}
            style={[styles.cover, styles.startTile]}
          />
          <View
            style={[styles.centerTile, {backgroundColor: colors.background}]}>
            <IconTile icon="calendar-plus" tone="accent" size={92} />
          </View>
          <Image
            aria-hidden
            source={comedyCover}
            style={[styles.cover, styles.endTile]}
          />
        </Row>
      }
      title="No events in your city yet"
      message={
        pendingEvent
          ? "Yours is waiting for review. We'll tell you when it's live."
          : 'A walk, a quiz, a table for six. Start something and people will find it here.'
      }
      action={
        pendingEvent
          ? {
              label: 'View your event',
              onPress: () =>
                navigation.navigate('EventDetail', {eventId: pendingEvent.id}),
            }
          : {
              label: 'Create event',
              icon: 'plus',
              onPress: () => navigation.navigate('EventForm'),
            }
      }
      secondaryAction={{
        label: 'Change city',
        onPress: () => navigation.navigate('ChangeCity'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  cover: {width: 72, height: 72, borderRadius: radii.medium},
  startTile: {transform: [{translateY: 10}, {rotate: '-12deg'}]},
  centerTile: {zIndex: 1, marginHorizontal: -16, padding: 4, borderRadius: 29},
  endTile: {transform: [{translateY: 10}, {rotate: '12deg'}]},
});
