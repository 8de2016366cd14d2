import type {Attendee} from '@samewhere/contract';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../../navigation/types';
import {useAccountSession} from '../../../services';
import {MIN_TOUCH_SIZE} from '../../../theme';
import {IconButton, IntentTag, PersonRow, Text} from '../../../ui';

export const AttendeeRow = memo(({attendee}: {attendee: Attendee}) => {
  const navigation = useAppNavigation();
  const {userId, displayName, age, note, intent} = attendee;
  const isViewer = useAccountSession().userId === userId;
  const trailingStyle = [styles.trailing, note !== '' && styles.onNameLine];
  return (
    <PersonRow
      user={attendee}
      age={age}
      note={note}
      tag={<IntentTag intent={intent} />}
      onPress={() => navigation.navigate('Profile', {userId})}
      trailing={
        isViewer ? (
          <Text
            variant="caption"
            color="textTertiary"
            align="center"
            style={[trailingStyle, styles.viewerLabel]}>
            You
          </Text>
        ) : (
          <IconButton
            icon="chat-outline"
            label={`Message ${displayName}`}
            variant="plain"
            iconSize={20}
            onPress={() => navigation.navigate('Conversation', {userId})}
            style={trailingStyle}
          />
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  // The target extends into the row's padding, which leaves the name and the tag room for one line.
  trailing: {marginStart: -8, marginEnd: -14},
  onNameLine: {alignSelf: 'flex-start', marginTop: 3},
  viewerLabel: {
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: 14,
    paddingHorizontal: 8,
  },
});
