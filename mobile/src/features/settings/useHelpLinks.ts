import {PAGE_PATHS} from '@samewhere/contract';
import {usePlatform, useSystemActions} from '../../platform';
import {useServerInfoQuery} from './queries';

export function useHelpLinks() {
  const {serverUrl} = usePlatform();
  const {openUrl} = useSystemActions();
  const supportEmail = useServerInfoQuery().data?.supportEmail;

  const openPage = (name: keyof typeof PAGE_PATHS) =>
    openUrl(serverUrl + PAGE_PATHS[name]);

  return {
    supportEmail,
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
