import type {BlockedUser} from '@samewhere/contract';
import {StyleSheet} from 'react-native';
import {formatRelativeTime, isolateBidi} from '../../formatting';
import type {StackScreenProps} from '../../navigation/types';
import {OfflineBanner, PagedList} from '../../queryViews';
import {usePageItems} from '../../services';
import {spacing} from '../../theme';
import {
  Button,
  EmptyState,
  GroupedItem,
  NavigationBar,
  PersonRow,
  Screen,
  Text,
  useSheetTarget,
} from '../../ui';
import {ReportSheet} from './components/ReportSheet';
import {UnblockSheet} from './components/UnblockSheet';
import {useBlocksQuery} from './queries';

export function BlockedPeopleScreen({
  navigation,
}: StackScreenProps<'BlockedPeople'>) {
  const query = useBlocksQuery();
  const people = usePageItems(query.data);
  const unblock = useSheetTarget<BlockedUser>();
  const report = useSheetTarget<BlockedUser>();

  return (
    <Screen>
      <NavigationBar title="Blocked people" onBack={navigation.goBack} />
      <PagedList
        query={query}
        rows={people}
        keyExtractor={person => person.userId}
        ListHeaderComponent={
          <>
            <OfflineBanner query={query} style={styles.header} />
            {people.length > 0 && (
              <Text
                variant="footnote"
                color="textSecondary"
                style={styles.header}>
                You and these people are hidden from each other everywhere. They
                aren't told that you blocked them. Tap a name to report someone.
              </Text>
            )}
          </>
        }
        renderItem={({item: person, index}) => (
          <GroupedItem
            isFirst={index === 0}
            isLast={index === people.length - 1}>
            <PersonRow
              user={person}
              subtitle={`Blocked ${formatRelativeTime(person.createdAt)}`}
              onPress={() => report.openSheet(person)}
              trailing={
                <Button
                  small
                  variant="tonal"
                  label="Unblock"
                  aria-label={`Unblock ${isolateBidi(person.displayName)}`}
                  onPress={() => unblock.openSheet(person)}
                  style={styles.unblockButton}
                />
              }
            />
          </GroupedItem>
        )}
        emptyState={
          <EmptyState
            icon="cancel"
            tone="neutral"
            title="You haven't blocked anyone"
            message="You can block someone from their profile or your conversation. You then disappear for each other everywhere."
          />
        }
      />
      {unblock.target && (
        <UnblockSheet person={unblock.target} {...unblock.sheetProps} />
      )}
      {report.target && (
        <ReportSheet
          targetType="user"
          targetId={report.target.userId}
          targetName={report.target.displayName}
          {...report.sheetProps}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  unblockButton: {marginVertical: 10},
  header: {marginTop: 6, marginBottom: spacing.cardGap},
});
