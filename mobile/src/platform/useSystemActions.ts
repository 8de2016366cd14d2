import {setStringAsync} from 'expo-clipboard';
import {useToast} from '../ui';
import {usePlatform} from './PlatformProvider';
import type {SharedLink} from './types';

/** Passes a link or a text to the operating system, and reports a failure in a toast. */
export function useSystemActions() {
  const {links, share} = usePlatform();
  const {showToast} = useToast();
  const showFailure = (message: string) => showToast(message, {tone: 'danger'});

  return {
    openUrl: (url: string, failureMessage = "Couldn't open that link.") =>
      void links.openUrl(url).catch(() => showFailure(failureMessage)),
    shareLink: (link: SharedLink) =>
      void share
        .shareLink(link)
        .catch(() => showFailure("Couldn't open sharing. Try again.")),
    copyText: (text: string) =>
      void setStringAsync(text).then(
        () => showToast('Copied'),
        () => showFailure("Couldn't copy that. Try again."),
      ),
  };
}
