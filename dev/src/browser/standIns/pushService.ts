import {createPushService} from '@samewhere/mobile/src/platform/pushService';
import type {PushSource} from '@samewhere/mobile/src/platform/types';
import {subscribeToSystemEvent} from '../systemEvents';

/** Emits the dev panel's scripted notifications as well as those of `source`. */
export function createFakePushService(source: PushSource) {
  return createPushService(listener => {
    const unsubscribeFromSource = source(listener);
    const unsubscribeFromPanel = subscribeToSystemEvent(
      'system:push',
      listener,
    );
    return () => {
      unsubscribeFromSource();
      unsubscribeFromPanel();
    };
  });
}
