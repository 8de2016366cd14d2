import type {ShareService} from '@samewhere/mobile/src/platform/types';
import {showSystemDialog} from './systemDialog';

export const share: ShareService = {
  async shareLink({url, title, message}) {
    const action = await showSystemDialog({
      title: 'Share',
      text: `${message ?? title}\n${url}`,
      actions: ['Close', 'Copy link'],
    });
    if (action === 'Copy link') {
      await navigator.clipboard.writeText(url);
    }
  },
};
