import type {Tribe} from '@samewhere/contract';
import {View} from 'react-native';
import {formatInteger} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {QueryView} from '../../../queryViews';
import {usePageItems} from '../../../services';
import {GroupedCard, ListRow, RowSkeleton, SectionHeader} from '../../../ui';
import {HiddenModeratorsRow} from '../../moderation/components/HiddenModeratorsRow';
import {useMemberActions} from '../../moderation/useMemberActions';
import {useTribeMembersQuery} from '../queries';
import {MemberRow} from './MemberRow';

const PREVIEW_MEMBER_COUNT = 6;

/** The first members of a tribe, leading to the whole list and its search. */
export function MemberSection({tribe}: {tribe: Tribe}) {
  const navigation = useAppNavigation();
  const query = useTribeMembersQuery(tribe.id);
  const members = usePageItems(query.data);
  const {openMemberMenu, memberSheets} = useMemberActions(tribe);
  const openMemberList = () =>
    navigation.navigate('TribeMembers', {tribeId: tribe.id});
  return (
    <View>
      <SectionHeader
        title={`Members · ${formatInteger(tribe.memberCount)}`}
        action={{
          label: 'Search',
          'aria-label': 'Search members',
          onPress: openMemberList,
        }}
      />
      <QueryView
        query={query}
        skeleton={
          <RowSkeleton
            count={Math.min(tribe.memberCount, PREVIEW_MEMBER_COUNT)}
          />
        }>
        {() => (
          <GroupedCard>
            {members.slice(0, PREVIEW_MEMBER_COUNT).map(member => (
              <MemberRow
                key={member.userId}
                member={member}
                viewerRole={tribe.role}
                onManage={openMemberMenu}
              />
            ))}
            {tribe.hiddenModeratorCount > 0 && (
              <HiddenModeratorsRow tribe={tribe} />
            )}
            {members.length > PREVIEW_MEMBER_COUNT && (
              <ListRow
                title="See all members"
                hasChevron
                onPress={openMemberList}
              />
            )}
          </GroupedCard>
        )}
      </QueryView>
      {memberSheets}
    </View>
  );
}
