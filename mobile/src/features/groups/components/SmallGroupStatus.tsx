import type {SmallGroup} from '@samewhere/contract';
import type {StyleProp, ViewStyle} from 'react-native';
import {formatCount} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {AvatarStack, GroupedCard, ListRow} from '../../../ui';
import {formatWaitingStatus} from '../groupText';
import {useSmallGroupQuery} from '../queries';

interface SmallGroupStatusProps {
  eventId: string;
  style?: StyleProp<ViewStyle>;
}

function describeGroup(group: SmallGroup) {
  switch (group.status) {
    case 'placed':
      return {
        title: 'Your group is ready',
        subtitle:
          group.otherMembers.length > 0
            ? `You and ${formatCount(group.otherMembers.length, 'other')}`
            : 'Only you for now',
      };
    case 'waiting':
      return {
        title: 'Finding your group',
        subtitle: formatWaitingStatus(group.neededCount),
      };
    default:
      return {
        title: 'You left your group',
        subtitle: 'You can ask for another one',
      };
  }
}

/** A link to the viewer's small group at an event. Renders nothing for a viewer who has not asked for one. */
export function SmallGroupStatus({eventId, style}: SmallGroupStatusProps) {
  const navigation = useAppNavigation();
  const {data: group} = useSmallGroupQuery(eventId);
  if (!group || group.status === 'none') {
    return null;
  }
  return (
    <GroupedCard style={style}>
      <ListRow
        {...describeGroup(group)}
        icon="account-multiple-plus"
        tone="group"
        trailing={
          group.status === 'placed' && (
            <AvatarStack users={group.otherMembers} maxCount={3} />
          )
        }
        hasChevron
        onPress={() => navigation.navigate('SmallGroup', {eventId})}
      />
    </GroupedCard>
  );
}
