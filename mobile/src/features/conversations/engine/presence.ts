import type {Unsubscribe} from '../../../platform/types';
import type {RealtimeClient} from '../../../services/realtimeClient';
import type {MessagingStore} from './state';

/** Keeps `onlineUserIds` current. Presence is advisory, so a failed request only leaves it empty. */
export function watchPresence(
  realtime: RealtimeClient,
  store: MessagingStore,
): Unsubscribe[] {
  function setOnline(userId: string, isOnline: boolean) {
    const otherIds = store.getState().onlineUserIds.filter(id => id !== userId);
    store.setState({
      onlineUserIds: isOnline ? [...otherIds, userId] : otherIds,
    });
  }

  function refreshPresence() {
    const clearPresence = () => store.setState({onlineUserIds: []});
    if (realtime.statusStore.getState() === 'connected') {
      realtime
        .sendEvent('presence:list', {})
        .then(
          ({userIds}) => store.setState({onlineUserIds: userIds}),
          clearPresence,
        );
    } else {
      clearPresence();
    }
  }

  refreshPresence();
  return [
    realtime.statusStore.subscribe(refreshPresence),
    realtime.subscribeToEvent('presence:online', ({userId}) =>
      setOnline(userId, true),
    ),
    realtime.subscribeToEvent('presence:offline', ({userId}) =>
      setOnline(userId, false),
    ),
    realtime.subscribeToEvent('visibility:change', refreshPresence),
    realtime.subscribeToEvent('cache:invalidate', ({resources}) => {
      if (resources.includes('connections')) {
        refreshPresence();
      }
    }),
  ];
}
