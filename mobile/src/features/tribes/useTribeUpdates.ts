import {useQueryClient} from '@tanstack/react-query';
import {useServerEvent} from '../../services';
import {getTribeKey, updateCachedTribe} from './queries';

/** Applies edits and changed posting rules to the cache as they happen. Mount it once. */
export function useTribeUpdates() {
  const queryClient = useQueryClient();
  useServerEvent('tribe:update', ({tribeId, changes}) => {
    updateCachedTribe(queryClient, tribeId, changes);
    // A response in flight may predate the change and would overwrite it.
    const filter = {queryKey: getTribeKey(tribeId)};
    if (queryClient.isFetching(filter) > 0) {
      void queryClient
        .cancelQueries(filter)
        .then(() => queryClient.invalidateQueries(filter));
    }
  });
}
