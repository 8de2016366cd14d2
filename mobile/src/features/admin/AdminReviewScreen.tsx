import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {DoubleTapGuard} from '../../forms';
import type {StackScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {
  ActionSheet,
  ChipRow,
  FilterChip,
  IconButton,
  NavigationBar,
  Screen,
  SegmentedControl,
} from '../../ui';
import {QueueList} from './components/QueueList';
import {QueueOverview} from './components/QueueOverview';
import {useAdminQueueCount} from './queries';
import {useReviewQueues, type QueueName} from './useReviewQueues';

const REPORT_FILTERS = [
  {name: 'reports', label: 'Reported', icon: 'flag-outline'},
  {name: 'heldMessages', label: 'Held messages', icon: 'message-alert-outline'},
] as const;

export function AdminReviewScreen({
  navigation,
}: StackScreenProps<'AdminReview'>) {
  const [selection, setSelection] = useState<QueueName | 'all'>('all');
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const waitingCount = useAdminQueueCount();
  const {queues, sheets} = useReviewQueues();
  const {events, reports, heldMessages} = queues;
  const rowIds = Object.values(queues).flatMap(({rows}) =>
    rows.map(row => row.id),
  );
  const selectedTab = selection === 'heldMessages' ? 'reports' : selection;

  const reportFilters = (
    <ChipRow label="Kind of report" role="radiogroup" style={styles.filters}>
      {REPORT_FILTERS.map(({name, label, icon}) => (
        <FilterChip
          key={name}
          role="radio"
          icon={icon}
          label={`${label} · ${queues[name].totalCount}`}
          selected={selection === name}
          onPress={() => setSelection(name)}
        />
      ))}
    </ChipRow>
  );

  return (
    <Screen>
      <NavigationBar
        title="Admin review"
        subtitle={
          waitingCount > 0
            ? `${waitingCount} waiting · oldest first`
            : undefined
        }
        onBack={navigation.goBack}
        trailing={
          <IconButton
            icon="dots-horizontal"
            label="Admin records"
            onPress={() => setIsMenuVisible(true)}
          />
        }
      />
      <SegmentedControl
        label="Queue"
        role="tablist"
        options={[
          {value: 'all', label: 'All'},
          {value: 'events', label: 'Events', count: events.totalCount},
          {
            value: 'reports',
            label: 'Reports',
            count: reports.totalCount + heldMessages.totalCount,
          },
        ]}
        value={selectedTab}
        onChange={setSelection}
        style={styles.tabs}
      />
      <DoubleTapGuard contentKey={rowIds.join()} fillsParent>
        {selection === 'all' ? (
          <QueueOverview
            queues={Object.values(queues)}
            onSelectQueue={setSelection}
          />
        ) : (
          <QueueList
            key={selection}
            queue={queues[selection]}
            header={selectedTab === 'reports' && reportFilters}
          />
        )}
      </DoubleTapGuard>
      {sheets}
      <ActionSheet
        visible={isMenuVisible}
        label="Admin records"
        onClose={() => setIsMenuVisible(false)}
        actions={[
          {
            title: 'Suspended accounts',
            subtitle: 'See why, or lift a suspension',
            icon: 'account-cancel-outline',
            hasChevron: true,
            onPress: () => navigation.navigate('AdminSuspensions'),
          },
          {
            title: 'Action log',
            subtitle: 'Every decision by admins and hosts',
            icon: 'history',
            hasChevron: true,
            onPress: () => navigation.navigate('AdminActionLog'),
          },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: {marginHorizontal: spacing.screenGutter, marginTop: 4},
  filters: {marginTop: 8, marginBottom: -4},
});
