import {hasErrorCode} from '@samewhere/contract';
import {useEffect, useState} from 'react';
import type {StackScreenProps} from '../../navigation/types';
import {getDisplayableData, QueryView} from '../../queryViews';
import {useIsOnScreen} from '../../services';
import {Screen, Spinner} from '../../ui';
import {useMessagingEngine} from './MessagingProvider';
import {useConversationQuery} from './queries';
import {ConversationHeader} from './thread/ConversationHeader';
import {
  ConversationSheets,
  type ConversationSheetName,
} from './thread/ConversationSheets';
import {ConversationThread} from './thread/ConversationThread';
import {UnavailableConversation} from './thread/UnavailableConversation';

function PeerConversation({userId}: {userId: string}) {
  const engine = useMessagingEngine();
  const query = useConversationQuery(userId);
  const conversation = getDisplayableData(query);
  const [visibleSheet, setVisibleSheet] =
    useState<ConversationSheetName | null>(null);
  // Sheets keep the conversation that they were opened for, since a block or an unmatch removes it before they close.
  const [sheetConversation, setSheetConversation] = useState(conversation);
  const isOnScreen = useIsOnScreen() && conversation !== undefined;

  useEffect(
    () => (isOnScreen ? engine.focusConversation(userId) : undefined),
    [engine, userId, isOnScreen],
  );
  useEffect(
    () => conversation && engine.reconcileConversation(conversation),
    [engine, conversation],
  );

  function openSheet(name: ConversationSheetName) {
    setSheetConversation(conversation);
    setVisibleSheet(name);
  }

  return (
    <Screen avoidsKeyboard>
      <ConversationHeader
        userId={userId}
        conversation={conversation}
        onOpenMenu={() => openSheet('menu')}
      />
      {hasErrorCode(
        query.error,
        'user_unavailable',
        'forbidden',
        'mode_disabled',
      ) ? (
        <UnavailableConversation
          error={query.error}
          onReport={() => openSheet('report')}
        />
      ) : (
        <QueryView query={query} skeleton={<Spinner />}>
          {data => <ConversationThread conversation={data} />}
        </QueryView>
      )}
      <ConversationSheets
        userId={userId}
        conversation={sheetConversation ?? conversation}
        visibleSheet={visibleSheet}
        onChangeSheet={setVisibleSheet}
      />
    </Screen>
  );
}

export function ConversationScreen({
  route: {params},
}: StackScreenProps<'Conversation'>) {
  // A notification can change the params in place, and a draft must never move to another person.
  return <PeerConversation key={params.userId} userId={params.userId} />;
}
