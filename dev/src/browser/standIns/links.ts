import type {LinkService} from '@samewhere/mobile/src/platform/types';
import {takeLaunchLink} from '../launchState';
import {subscribeToSystemEvent} from '../systemEvents';

const initialUrl = takeLaunchLink();

export const links: LinkService = {
  getInitialUrl: async () => initialUrl,
  subscribe: listener => subscribeToSystemEvent('system:link', listener),
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
};
