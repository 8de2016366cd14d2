import type {SmallGroup} from '@samewhere/contract';
import {useAppNavigation} from '../../../navigation/types';
import {Banner, Button, GroupedCard, PersonRow} from '../../../ui';
import {GroupLayout} from './GroupLayout';

interface PlacedGroupProps {
  group: Extract<SmallGroup, {status: 'placed'}>;
  onLeave(): void;
}

export function PlacedGroup({group, onLeave}: PlacedGroupProps) {
  const navigation = useAppNavigation();
  const {tribeId, otherMembers} = group;
  const actions = (
    <>
      <Button
        label="Say hi to your group"
        icon="account-group"
        onPress={() => navigation.navigate('TribeChat', {tribeId})}
      />
      <Button label="Leave this group" variant="text" small onPress={onLeave} />
    </>
  );
  return (
    <GroupLayout {...group} title="Your group is ready" actions={actions}>
      {otherMembers.length === 0 && group.openSpotCount > 0 && (
        <Banner
          tone="group"
          message="It's only you for now. The next people who ask for a group can join you here."
        />
      )}
      <GroupedCard>
        {otherMembers.map(member => (
          <PersonRow
            key={member.userId}
            user={member}
            age={member.age}
            note={member.note}
            compact
            hasChevron
            onPress={() =>
              navigation.navigate('Profile', {userId: member.userId})
            }
          />
        ))}
      </GroupedCard>
    </GroupLayout>
  );
}
