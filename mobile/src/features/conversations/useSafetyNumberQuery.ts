import {useQuery} from '@tanstack/react-query';
import {selectPeerRecord} from './engine/state';
import {useMessagingEngine, usePeerRecord} from './MessagingProvider';

/** The number for the pinned key, which is the one that messages use. Its data is null while the peer has no key. */
export function useSafetyNumberQuery(peerId: string) {
  const engine = useMessagingEngine();
  const {pinnedKey} = usePeerRecord(peerId);
  return useQuery({
    queryKey: ['conversations', 'safetyNumber', peerId, pinnedKey],
    async queryFn() {
      if (!pinnedKey) {
        await engine.refreshPeerKey(peerId);
      }
      const publicKey =
        pinnedKey ??
        selectPeerRecord(engine.store.getState(), peerId).pinnedKey;
      return publicKey === null
        ? null
        : {
            publicKey,
            digitGroups: await engine.getSafetyNumber(peerId, publicKey),
          };
    },
    gcTime: 0,
  });
}
