import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../../navigation/types';
import {useTheme} from '../../../theme';
import {EmptyState, IconTile, Row} from '../../../ui';

export function NoEventsState() {
  const navigation = useAppNavigation();
  const {colors} = useTheme();
  return (
    <EmptyState
      illustration={
        <Row>
          <IconTile
            icon="music"
            tone="nightlife"
            size={72}
            filled
            style={styles.startTile}
          />
          <View
            style={[styles.centerTile, {backgroundColor: colors.background}]}>
            <IconTile icon="calendar-plus" tone="accent" size={92} />
          </View>
          <IconTile
            icon="microphone-variant"
            tone="comedy"
            size={72}
            filled
            style={styles.endTile}
          />
        </Row>
      }
      title="No events in your city yet"
      message="A walk, a quiz, a table for six. Start something and people will find it here."
      action={{
        label: 'Create event',
        icon: 'plus',
        onPress: () => navigation.navigate('EventForm'),
      }}
      secondaryAction={{
        label: 'Change city',
        onPress: () => navigation.navigate('ChangeCity'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  startTile: {transform: [{translateY: 10}, {rotate: '-12deg'}]},
  centerTile: {zIndex: 1, marginHorizontal: -16, padding: 4, borderRadius: 29},
  endTile: {transform: [{translateY: 10}, {rotate: '12deg'}]},
});
