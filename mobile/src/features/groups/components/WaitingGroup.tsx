import {GROUP_LIMITS, type SmallGroup} from '@samewhere/contract';
import {useAppNavigation} from '../../../navigation/types';
import {Button, GroupedCard, ListRow} from '../../../ui';
import {formatWaitingStatus} from '../groupText';
import {GroupLayout} from './GroupLayout';

interface WaitingGroupProps {
  group: Extract<SmallGroup, {status: 'waiting'}>;
}

export function WaitingGroup({group: {event, neededCount}}: WaitingGroupProps) {
  const navigation = useAppNavigation();
  const otherWaitingCount = GROUP_LIMITS.minSize - 1 - neededCount;
  const openExplore = () =>
    navigation.popTo('Tabs', {screen: 'Explore', params: {eventId: event.id}});
  return (
    <GroupLayout
      title="Finding your group"
      event={event}
      otherMembers={Array.from({length: otherWaitingCount}, () => null)}
      actions={
        <Button
          label="Meet people while you wait"
          icon="compass"
          onPress={openExplore}
        />
      }>
      <GroupedCard>
        <ListRow
          icon="timer-sand"
          tone="group"
          title={formatWaitingStatus(neededCount)}
          subtitle={`A group opens with ${GROUP_LIMITS.minSize} people.`}
        />
        <ListRow
          icon="bell-outline"
          title="We'll let you know"
          subtitle="You get a notification when it's ready."
        />
      </GroupedCard>
    </GroupLayout>
  );
}
