import type {SmallGroup} from '@samewhere/contract';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {StackScreenProps} from '../../navigation/types';
import {OfflineBanner, QueryView} from '../../queryViews';
import {getErrorMessage} from '../../services';
import {spacing} from '../../theme';
import {
  ActionSheet,
  ConfirmSheet,
  EmptyState,
  IconButton,
  NavigationBar,
  RowSkeleton,
  Screen,
} from '../../ui';
import {ReportSheet} from '../safety/components/ReportSheet';
import {FormerGroup} from './components/FormerGroup';
import {PlacedGroup} from './components/PlacedGroup';
import {WaitingGroup} from './components/WaitingGroup';
import {useSmallGroupMutation, useSmallGroupQuery} from './queries';

export function SmallGroupScreen({
  navigation,
  route,
}: StackScreenProps<'SmallGroup'>) {
  const {eventId} = route.params;
  const query = useSmallGroupQuery(eventId);
  const leaveMutation = useSmallGroupMutation('leaveSmallGroup', eventId);
  const [sheet, setSheet] = useState<'options' | 'leave' | 'report' | null>(
    null,
  );
  const placedGroup = query.data?.status === 'placed' ? query.data : null;
  const closeSheet = () => setSheet(null);
  const openEvent = () =>
    navigation.navigate('EventDetail', {eventId}, {pop: true});

  function renderGroup(group: SmallGroup) {
    switch (group.status) {
      case 'placed':
        return <PlacedGroup group={group} onLeave={() => setSheet('leave')} />;
      case 'waiting':
        return <WaitingGroup group={group} />;
      case 'left':
        return <FormerGroup event={group.event} />;
      case 'none':
        return (
          <EmptyState
            icon="account-multiple-plus"
            tone="group"
            title="You're not in a group"
            message={
              'Small groups are for people who choose "Join a group" before an event ends.'
            }
            action={{label: 'View event', onPress: openEvent}}
          />
        );
    }
  }

  return (
    <Screen>
      <NavigationBar
        title="Small group"
        onBack={navigation.goBack}
        trailing={
          placedGroup && (
            <IconButton
              icon="dots-horizontal"
              label="Group options"
              onPress={() => setSheet('options')}
            />
          )
        }
      />
      <OfflineBanner query={query} style={styles.inset} />
      <QueryView query={query} skeleton={<RowSkeleton style={styles.inset} />}>
        {renderGroup}
      </QueryView>
      <ActionSheet
        visible={sheet === 'options'}
        onClose={closeSheet}
        actions={[
          {title: 'View event', icon: 'calendar-blank', onPress: openEvent},
          {
            title: 'Report group',
            icon: 'flag-outline',
            onPress: () => setSheet('report'),
          },
        ]}
      />
      <ConfirmSheet
        visible={sheet === 'leave'}
        title="Leave this group?"
        message="You can't come back to it, but you can ask for another. You're still going to the event."
        confirmLabel="Leave group"
        destructive
        busy={leaveMutation.isPending}
        error={leaveMutation.error && getErrorMessage(leaveMutation.error)}
        onConfirm={() =>
          leaveMutation.mutate(undefined, {onSuccess: closeSheet})
        }
        onClose={closeSheet}
        onClosed={leaveMutation.reset}
      />
      {placedGroup && (
        <ReportSheet
          visible={sheet === 'report'}
          targetType="tribe"
          targetId={placedGroup.tribeId}
          targetName="this group"
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: {marginHorizontal: spacing.screenGutter, marginBottom: 8},
});
