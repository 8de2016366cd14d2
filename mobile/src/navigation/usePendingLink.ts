import {useCallback, useEffect, useState} from 'react';
import {usePlatform} from '../platform';
import {parseDeepLink, type LinkTarget} from './deepLinks';

export interface PendingLink {
  target: LinkTarget | null;
  clearTarget(): void;
}

const STORAGE_KEY = 'pendingLink';

/** Holds the link that opened the app until it can be shown, across sign-up and restarts. */
export function usePendingLink(): PendingLink {
  const {links, keyValueStorage, serverUrl} = usePlatform();
  const [target, setTarget] = useState<LinkTarget | null>(null);

  useEffect(() => {
    function acceptUrl(url: string | null) {
      const parsedTarget = url && parseDeepLink(url, serverUrl);
      if (parsedTarget) {
        void keyValueStorage.setItem(STORAGE_KEY, url);
        setTarget(parsedTarget);
      }
    }
    void links
      .getInitialUrl()
      .then(async url =>
        acceptUrl(url ?? (await keyValueStorage.getItem(STORAGE_KEY))),
      );
    return links.subscribe(acceptUrl);
  }, [links, keyValueStorage, serverUrl]);

  const clearTarget = useCallback(() => {
    setTarget(null);
    void keyValueStorage.removeItem(STORAGE_KEY);
  }, [keyValueStorage]);

  return {target, clearTarget};
}
