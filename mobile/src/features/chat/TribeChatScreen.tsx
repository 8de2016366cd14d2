import {useEffect} from 'react';
import type {StackScreenProps} from '../../navigation/types';
import {QueryErrorState, useLastDefinedValue} from '../../queryViews';
import {isRetryableError, useIsOnScreen} from '../../services';
import {Screen} from '../../ui';
import {useTribeQuery} from '../tribes/queries';
import {ChatSkeleton} from './components/ChatSkeleton';
import {Conversation} from './components/Conversation';
import {NoAccessState} from './components/NoAccessState';
import {TribeChatHeader} from './components/TribeChatHeader';
import {ChatSessionContext, useChatClient} from './contexts';

function TribeChat({tribeId}: {tribeId: string}) {
  const session = useChatClient().getSession(tribeId);
  const {data, error, refetch} = useTribeQuery(tribeId);
  const tribe = useLastDefinedValue(data);
  const isOnScreen = useIsOnScreen();
  const hasAccess = tribe?.role !== null && isRetryableError(error);

  useEffect(() => session.openChat(), [session]);
  // A sync that the server refuses erases the cached messages, so it also runs when access is lost.
  useEffect(() => {
    if (isOnScreen) {
      void session.synchronizeMessages();
    }
  }, [session, isOnScreen, hasAccess]);

  function renderContent() {
    if (!hasAccess) {
      return <NoAccessState tribe={error ? undefined : tribe} error={error} />;
    }
    if (tribe) {
      return <Conversation tribe={tribe} isOnScreen={isOnScreen} />;
    }
    return error ? (
      <QueryErrorState error={error} onRetry={refetch} />
    ) : (
      <ChatSkeleton />
    );
  }

  return (
    <Screen avoidsKeyboard>
      <TribeChatHeader tribe={data} hasAccess={hasAccess} />
      <ChatSessionContext value={session}>{renderContent()}</ChatSessionContext>
    </Screen>
  );
}

export function TribeChatScreen({
  route: {params},
}: StackScreenProps<'TribeChat'>) {
  return <TribeChat key={params.tribeId} tribeId={params.tribeId} />;
}
