import {PAGE_PATHS} from '@samewhere/contract';
import {usePlatform} from '../../platform';
import {useToast} from '../../ui';
import {useServerInfoQuery} from './queries';

export function useHelpLinks() {
  const {links, serverUrl} = usePlatform();
  const {showToast} = useToast();
  const supportEmail = useServerInfoQuery().data?.supportEmail;

  function openUrl(
    url: string,
    failureMessage = "Couldn't open your browser.",
  ) {
    links.openUrl(url).catch(() => showToast(failureMessage, {tone: 'danger'}));
  }

  const openPage = (name: keyof typeof PAGE_PATHS) =>
    openUrl(serverUrl + PAGE_PATHS[name]);

  return {
    supportEmail,
    openUrl,
    openPage,
    // Until the address has loaded, the terms page gives it.
    contactSupport: () =>
      supportEmail
        ? openUrl(
            `mailto:${supportEmail}`,
            `No mail app found. Write to ${supportEmail}.`,
          )
        : openPage('terms'),
  };
}
