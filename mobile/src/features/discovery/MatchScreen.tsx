import type {Connection} from '@samewhere/contract';
import {useEffect, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {formatEventTitleAndStart, isolateBidi} from '../../formatting';
import {useAppNavigation, type StackScreenProps} from '../../navigation/types';
import {getDisplayableData, QueryErrorState} from '../../queryViews';
import {useOwnProfile} from '../../services';
import {ModeAccent} from '../../theme';
import {
  Button,
  FormScreen,
  NavigationBar,
  Screen,
  Spinner,
  TitleBlock,
} from '../../ui';
import {
  useConnectionQuery,
  useMarkConnectionSeenMutation,
} from '../connections/queries';
import {OpenerPicker} from '../conversations/components/OpenerPicker';
import {useOpenerDraft} from '../conversations/openers/useOpenerDraft';
import {useSendOpener} from '../conversations/useSendOpener';
import {MatchPortraits} from './components/MatchPortraits';

interface MatchContentProps {
  header: ReactNode;
  connection: Connection;
}

function MatchContent({header, connection}: MatchContentProps) {
  const {userId, displayName, sharedEvent} = connection;
  const navigation = useAppNavigation();
  const viewer = useOwnProfile();
  const sendOpener = useSendOpener();
  const draft = useOpenerDraft('romantic', sharedEvent);

  function sendDraft() {
    // A second press can arrive before the screen has been replaced.
    if (draft.content && navigation.isFocused()) {
      sendOpener(userId, draft.content);
      navigation.replace('Conversation', {userId});
    }
  }

  const footer = (
    <Button
      label="Send and open chat"
      icon="send"
      disabled={!draft.content}
      onPress={sendDraft}
    />
  );
  return (
    <FormScreen header={header} footer={footer} contentStyle={styles.content}>
      <MatchPortraits users={[viewer, connection]} />
      <TitleBlock
        align="center"
        style={styles.title}
        title="It's mutual"
        subtitle={
          `You and ${isolateBidi(displayName)} both connected.` +
          (sharedEvent ? `\n${formatEventTitleAndStart(sharedEvent)}` : '')
        }
      />
      <OpenerPicker draft={draft} />
    </FormScreen>
  );
}

export function MatchScreen({navigation, route}: StackScreenProps<'Match'>) {
  const {connectionId} = route.params;
  const query = useConnectionQuery(connectionId);
  const connection = getDisplayableData(query);
  const {mutate: markSeen} = useMarkConnectionSeenMutation();
  useEffect(() => markSeen(connectionId), [connectionId, markSeen]);

  const header = (
    <NavigationBar
      title="New match"
      backIcon="close"
      onBack={navigation.goBack}
    />
  );
  return (
    <ModeAccent mode="romantic">
      {connection ? (
        <MatchContent
          key={connection.id}
          header={header}
          connection={connection}
        />
      ) : (
        <Screen>
          {header}
          {query.error ? (
            <QueryErrorState error={query.error} onRetry={query.refetch} />
          ) : (
            <Spinner />
          )}
        </Screen>
      )}
    </ModeAccent>
  );
}

const styles = StyleSheet.create({
  content: {gap: 6, paddingTop: 0},
  title: {marginBottom: 12},
});
