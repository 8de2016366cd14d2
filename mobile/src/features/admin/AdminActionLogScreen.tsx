import type {ActionLogScope} from '@samewhere/contract';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {StackScreenProps} from '../../navigation/types';
import {
  createGroupedListProps,
  OfflineBanner,
  PagedList,
} from '../../queryViews';
import {usePageItems} from '../../services';
import {spacing} from '../../theme';
import {
  EmptyState,
  NavigationBar,
  Screen,
  SegmentedControl,
  Stack,
} from '../../ui';
import {LoggedActionRow} from './components/LoggedActionRow';
import {useActionLogQuery} from './queries';

const SCOPE_OPTIONS = [
  {value: 'admins', label: 'Admins'},
  {value: 'all', label: 'Everyone'},
] as const;

export function AdminActionLogScreen({
  navigation,
}: StackScreenProps<'AdminActionLog'>) {
  const [scope, setScope] = useState<ActionLogScope>('admins');
  const query = useActionLogQuery(scope);
  const entries = usePageItems(query.data);

  return (
    <Screen>
      <NavigationBar
        title="Action log"
        subtitle="Newest first"
        onBack={navigation.goBack}
      />
      <Stack gap={12} style={styles.header}>
        <SegmentedControl
          label="Actions by"
          role="tablist"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={setScope}
        />
        <OfflineBanner query={query} />
      </Stack>
      <PagedList
        key={scope}
        query={query}
        {...createGroupedListProps(
          entries,
          entry => entry.id,
          entry => <LoggedActionRow entry={entry} />,
        )}
        emptyState={
          <EmptyState
            icon="history"
            tone="neutral"
            title="No actions yet"
            message="Every approval, removal and suspension is recorded here."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.screenGutter,
    paddingTop: 4,
    paddingBottom: spacing.cardGap,
  },
});
