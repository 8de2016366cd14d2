import type {PushService, PushSource} from './types';

/** Delivers the notifications of `source` while the app runs, with no vendor. */
export function createPushService(source: PushSource): PushService {
  let isRegistered = false;
  return {
    async register() {
      isRegistered = true;
    },
    onNotification: listener =>
      source(notification => {
        if (isRegistered) {
          listener(notification);
        }
      }),
  };
}
