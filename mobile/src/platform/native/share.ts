import {File, Paths} from 'expo-file-system';
import Share from 'react-native-share';
import type {ShareService} from '../types';

export const share: ShareService = {
  async shareLink(link) {
    await Share.open({...link, subject: link.title, failOnCancel: false});
  },
  async shareFile({fileName, mimeType, content}) {
    // The library's Android FileProvider exposes the cache directory.
    const file = new File(Paths.cache, fileName.replace(/[^\w.-]+/g, '-'));
    file.create({overwrite: true});
    file.write(content);
    await Share.open({url: file.uri, type: mimeType, failOnCancel: false});
  },
};
