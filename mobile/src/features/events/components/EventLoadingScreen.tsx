import type {UseQueryResult} from '@tanstack/react-query';
import {useAppNavigation} from '../../../navigation/types';
import {QueryErrorState} from '../../../queryViews';
import {radii} from '../../../theme';
import {
  FormScreen,
  NavigationBar,
  Skeleton,
  SkeletonBlock,
  Stack,
} from '../../../ui';

/** Stands in for a screen while its event loads, or when it could not be loaded. */
export function EventLoadingScreen({
  query,
}: {
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
}) {
  const navigation = useAppNavigation();
  return (
    <FormScreen header={<NavigationBar onBack={() => navigation.goBack()} />}>
      {query.error ? (
        <QueryErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <Skeleton>
          <Stack gap={16}>
            <SkeletonBlock height={150} borderRadius={radii.large} />
            <SkeletonBlock width={88} height={26} borderRadius={radii.full} />
            <SkeletonBlock width="80%" height={28} />
            <SkeletonBlock width="55%" height={16} />
            <SkeletonBlock height={170} borderRadius={radii.large} />
          </Stack>
        </Skeleton>
      )}
    </FormScreen>
  );
}
