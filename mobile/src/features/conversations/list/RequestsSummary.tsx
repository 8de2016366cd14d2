import {formatInteger} from '../../../formatting';
import {DoubleTapGuard} from '../../../forms';
import {useAppNavigation} from '../../../navigation/types';
import {useIsOffline} from '../../../services';
import {Banner, SectionHeader} from '../../../ui';
import {useIncomingRequestsQuery} from '../../connections/queries';
import {RequestCard} from './RequestCard';

/** The newest request, with a link to the others. */
export function RequestsSummary() {
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const {data, error, refetch} = useIncomingRequestsQuery();
  const firstPage = data?.pages[0];
  const newestRequest = firstPage?.items[0];
  if (!newestRequest) {
    return error && !data && !isOffline ? (
      <Banner
        tone="warning"
        message="Couldn't load your requests."
        action={{label: 'Retry', onPress: () => void refetch()}}
      />
    ) : null;
  }
  const seeAllAction = {
    label: 'See all',
    'aria-label': 'See all requests',
    onPress: () => navigation.navigate('Requests'),
  };
  return (
    <>
      <SectionHeader
        title={`Requests · ${formatInteger(firstPage.totalCount)}`}
        action={firstPage.totalCount > 1 ? seeAllAction : undefined}
      />
      <DoubleTapGuard contentKey={newestRequest.id}>
        <RequestCard request={newestRequest} />
      </DoubleTapGuard>
    </>
  );
}
