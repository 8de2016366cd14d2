import {StyleSheet} from 'react-native';
import {NetworkError, useAccountSession, useIsOffline} from '../../../services';
import {spacing} from '../../../theme';
import {Banner} from '../../../ui';
import {useChatState} from '../chatHooks';
import {useChatSession} from '../contexts';

/** Says that the displayed messages may be out of date. */
export function SyncStatusBanner() {
  const {realtime} = useAccountSession();
  const session = useChatSession();
  const hasMessages = useChatState(({timeline}) => timeline !== null);
  const syncError = useChatState(state => state.syncError);
  const isOffline = useIsOffline() || syncError instanceof NetworkError;
  if (!hasMessages || !(isOffline || syncError)) {
    return null;
  }

  function retryConnection() {
    realtime.connectSocket();
    void session.synchronizeMessages();
  }

  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={isOffline ? "You're offline." : "Couldn't refresh."}
      action={{label: 'Reconnect', onPress: retryConnection}}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.chatGutter, marginVertical: 8},
});
