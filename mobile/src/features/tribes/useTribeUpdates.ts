import {useQueryClient} from '@tanstack/react-query';
import {useServerEvent} from '../../services';
import {updateCachedTribe} from './queries';

/** Applies edits and changed posting rules to the cache as they happen. Mount it once. */
export function useTribeUpdates() {
  const queryClient = useQueryClient();
  useServerEvent('tribe:update', ({tribeId, changes}) =>
    updateCachedTribe(queryClient, tribeId, changes),
  );
}
