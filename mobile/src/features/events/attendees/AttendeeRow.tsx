import type {Attendee} from '@samewhere/contract';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../../navigation/types';
import {useAccountSession} from '../../../services';
import {IconButton, IntentTag, PersonRow} from '../../../ui';

export const AttendeeRow = memo(function AttendeeRow({
  attendee,
}: {
  attendee: Attendee;
}) {
  const navigation = useAppNavigation();
  const {userId, displayName, age, note, intent} = attendee;
  const isViewer = useAccountSession().userId === userId;
  return (
    <PersonRow
      user={attendee}
      age={age}
      subtitle={isViewer ? 'You' : undefined}
      note={note}
      tag={<IntentTag intent={intent} />}
      onPress={() => navigation.navigate('Profile', {userId})}
      trailing={
        !isViewer && (
          <IconButton
            icon="chat-outline"
            label={`Message ${displayName}`}
            variant="plain"
            iconSize={20}
            onPress={() => navigation.navigate('Conversation', {userId})}
            style={styles.messageButton}
          />
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  // The target extends into the row's padding, which leaves the name and the tag room for one line.
  messageButton: {
    alignSelf: 'flex-start',
    marginTop: 3,
    marginStart: -8,
    marginEnd: -14,
  },
});
