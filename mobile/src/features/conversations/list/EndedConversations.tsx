import {useState} from 'react';
import {formatDate, formatTime} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {usePageItems} from '../../../services';
import {ActionSheet, Row, TextLink} from '../../../ui';
import {useMessagingState} from '../MessagingProvider';
import {useConversationsQuery} from '../queries';
import {listEndedConversations} from './conversationRows';

/** Keeps a person who wrote and then unmatched or blocked reportable. Shows no name and no text. */
export function EndedConversations() {
  const navigation = useAppNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {data, dataUpdatedAt, hasNextPage} = useConversationsQuery();
  const peers = useMessagingState(state => state.peers);
  const endedConversations = listEndedConversations(
    usePageItems(data),
    peers,
    dataUpdatedAt,
  );
  if (hasNextPage || endedConversations.length === 0) {
    return null;
  }
  return (
    <Row justify="center">
      <TextLink
        label={`Ended conversations · ${endedConversations.length}`}
        color="textTertiary"
        variant="footnote"
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        visible={isSheetVisible}
        title="Ended conversations"
        subtitle="Open one to report the person or to delete it from this phone."
        actions={endedConversations.map(({userId, lastReceivedAt}, index) => ({
          title: `Conversation ${index + 1}`,
          subtitle: `They last wrote on ${formatDate(lastReceivedAt)} at ${formatTime(lastReceivedAt)}`,
          icon: 'chat-remove-outline',
          hasChevron: true,
          onPress: () => navigation.navigate('Conversation', {userId}),
        }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </Row>
  );
}
