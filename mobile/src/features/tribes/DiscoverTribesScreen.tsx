import {useState} from 'react';
import type {StackScreenProps} from '../../navigation/types';
import {createGroupedListProps, PagedList} from '../../queryViews';
import {useDebouncedValue, useOwnProfile, usePageItems} from '../../services';
import {EmptyState} from '../../ui';
import {OpenTribeRow} from './components/OpenTribeRow';
import {SearchScreen} from './components/SearchScreen';
import {useDiscoverTribesQuery} from './queries';

export function DiscoverTribesScreen({
  navigation,
}: StackScreenProps<'DiscoverTribes'>) {
  const {city} = useOwnProfile();
  const [search, setSearch] = useState('');
  const appliedSearch = useDebouncedValue(search.trim());
  const query = useDiscoverTribesQuery(appliedSearch);
  const tribes = usePageItems(query.data);
  return (
    <SearchScreen
      title="Discover tribes"
      subtitle={city.name}
      searchLabel="Search tribes"
      search={search}
      onChangeSearch={setSearch}
      query={query}>
      <PagedList
        query={query}
        {...createGroupedListProps(
          tribes,
          tribe => tribe.id,
          tribe => <OpenTribeRow tribe={tribe} />,
        )}
        emptyState={
          <EmptyState
            icon={appliedSearch ? 'magnify' : 'account-group'}
            title={
              appliedSearch ? 'No tribes match that' : 'No new tribes to join'
            }
            message={`Start one, and people in ${city.name} will find it here.`}
            action={{
              label: 'Start a tribe',
              onPress: () => navigation.navigate('TribeForm'),
            }}
          />
        }
      />
    </SearchScreen>
  );
}
