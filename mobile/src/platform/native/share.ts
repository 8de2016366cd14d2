import Share from 'react-native-share';
import type {ShareService} from '../types';

export const share: ShareService = {
  async shareLink(link) {
    await Share.open({...link, subject: link.title, failOnCancel: false});
  },
};
