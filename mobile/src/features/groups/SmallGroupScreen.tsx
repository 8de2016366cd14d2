import type {SmallGroup} from '@samewhere/contract';
import {StyleSheet} from 'react-native';
import type {StackScreenProps} from '../../navigation/types';
import {
  MutationSheet,
  OfflineBanner,
  QueryView,
  useLastDefinedValue,
} from '../../queryViews';
import {spacing} from '../../theme';
import {
  ActionSheet,
  EmptyState,
  IconButton,
  NavigationBar,
  RowSkeleton,
  Screen,
  useSheetGroup,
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
  const {openSheet, getSheetProps} = useSheetGroup<
    'options' | 'leave' | 'report'
  >();
  const placedGroup = query.data?.status === 'placed' ? query.data : null;
  const reportedTribeId = useLastDefinedValue(placedGroup?.tribeId);
  const openEvent = () =>
    navigation.navigate('EventDetail', {eventId}, {pop: true});

  function renderGroup(group: SmallGroup) {
    switch (group.status) {
      case 'placed':
        return <PlacedGroup group={group} onLeave={() => openSheet('leave')} />;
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
              onPress={() => openSheet('options')}
            />
          )
        }
      />
      <OfflineBanner query={query} style={styles.inset} />
      <QueryView query={query} skeleton={<RowSkeleton style={styles.inset} />}>
        {renderGroup}
      </QueryView>
      <ActionSheet
        {...getSheetProps('options')}
        actions={[
          {title: 'View event', icon: 'calendar-blank', onPress: openEvent},
          {
            title: 'Report group',
            icon: 'flag-outline',
            onPress: () => openSheet('report'),
          },
        ]}
      />
      <MutationSheet
        {...getSheetProps('leave')}
        title="Leave this group?"
        message="You can't come back to it, but you can ask for another. You're still going to the event."
        confirmLabel="Leave group"
        destructive
        onConfirm={leaveMutation.mutateAsync}
      />
      {reportedTribeId && (
        <ReportSheet
          {...getSheetProps('report')}
          targetType="tribe"
          targetId={reportedTribeId}
          targetName="this group"
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: {marginHorizontal: spacing.screenGutter, marginBottom: 8},
});
