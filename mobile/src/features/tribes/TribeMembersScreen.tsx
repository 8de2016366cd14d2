import {useState} from 'react';
import type {StackScreenProps} from '../../navigation/types';
import {createGroupedListProps, PagedList} from '../../queryViews';
import {useDebouncedValue, usePageItems} from '../../services';
import {EmptyState} from '../../ui';
import {useMemberActions} from '../moderation/useMemberActions';
import {MemberRow} from './components/MemberRow';
import {SearchScreen} from './components/SearchScreen';
import {useTribeMembersQuery, useTribeQuery} from './queries';

export function TribeMembersScreen({route}: StackScreenProps<'TribeMembers'>) {
  const {tribeId} = route.params;
  const tribe = useTribeQuery(tribeId).data;
  const [search, setSearch] = useState('');
  const query = useTribeMembersQuery(tribeId, useDebouncedValue(search));
  const members = usePageItems(query.data);
  const {openMemberMenu, memberSheets} = useMemberActions(tribe);
  return (
    <SearchScreen
      title="Members"
      subtitle={tribe?.name}
      searchLabel="Search members"
      search={search}
      onChangeSearch={setSearch}
      query={query}>
      <PagedList
        query={query}
        {...createGroupedListProps(
          members,
          member => member.userId,
          member => (
            <MemberRow
              member={member}
              viewerRole={tribe?.role ?? null}
              onManage={openMemberMenu}
            />
          ),
        )}
        emptyState={
          <EmptyState
            icon="account-search"
            title="Nobody by that name"
            message="Check the spelling, or try part of the name."
          />
        }
      />
      {memberSheets}
    </SearchScreen>
  );
}
