import {useIsFocused} from '@react-navigation/native';
import type {Connection} from '@samewhere/contract';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';
import {isolateBidi} from '../../formatting';
import {useAppNavigation} from '../../navigation/types';
import {useOwnProfile} from '../../services';
import {useToast} from '../../ui';
import {getConnectionKey, useUnseenMatchesQuery} from '../connections/queries';

/**
 * Opens the Match screen once for each match that the viewer has not seen, whoever completed it.
 * Returns the function that reports the result of the viewer's own Connect.
 */
export function useConnectionFeedback() {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const {showToast} = useToast();
  const isFocused = useIsFocused();
  const matchesQuery = useUnseenMatchesQuery(useOwnProfile().modes.romantic);
  const [presentedIds] = useState(() => new Set<string>());

  function presentMatch(connection: Connection) {
    if (navigation.isFocused() && !presentedIds.has(connection.id)) {
      presentedIds.add(connection.id);
      queryClient.setQueryData(getConnectionKey(connection.id), connection);
      navigation.navigate('Match', {connectionId: connection.id});
    }
  }

  // A list restored from storage may name a match that has been seen since.
  const unseenMatches =
    matchesQuery.isFetchedAfterMount && !matchesQuery.isError
      ? matchesQuery.data?.items
      : undefined;
  const handleUnseenMatch = useEffectEvent(presentMatch);
  useEffect(() => {
    const match = unseenMatches?.find(({id}) => !presentedIds.has(id));
    if (isFocused && match) {
      handleUnseenMatch(match);
    }
  }, [isFocused, unseenMatches, presentedIds]);

  return function reportConnection(connection: Connection) {
    const {mode, status, userId} = connection;
    const name = isolateBidi(connection.displayName);
    if (mode === 'romantic') {
      if (status === 'accepted') {
        presentMatch(connection);
      }
    } else if (status === 'accepted') {
      showToast(`You and ${name} are connected`, {
        action: {
          label: 'Message',
          onPress: () => navigation.navigate('Conversation', {userId}),
        },
      });
    } else {
      showToast(`Request sent to ${name}`);
    }
  };
}
