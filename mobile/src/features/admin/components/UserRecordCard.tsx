import type {ReviewedUser, UserRecord} from '@samewhere/contract';
import {StyleSheet} from 'react-native';
import {formatInteger, formatRelativeTime} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {spacing} from '../../../theme';
import {GroupedCard, PersonRow, Row, Stack, Tag, Text} from '../../../ui';
import {LoggedActionRow} from './LoggedActionRow';

function RecordCount({
  count,
  label,
  isAdverse,
}: {
  count: number;
  label: string;
  isAdverse?: boolean;
}) {
  return (
    <Stack accessible gap={2} style={styles.count}>
      <Text
        variant="title2"
        color={isAdverse && count > 0 ? 'dangerText' : 'textPrimary'}>
        {formatInteger(count)}
      </Text>
      <Text variant="caption" weight="500" color="textTertiary">
        {label}
      </Text>
    </Stack>
  );
}

function renderStatusTag({isSuspended, isAdmin}: ReviewedUser) {
  if (isSuspended) {
    return <Tag tone="danger" icon="account-cancel" label="Suspended" />;
  }
  return isAdmin && <Tag tone="warning" icon="shield-check" label="Admin" />;
}

/** A user's earlier reports and sanctions. */
export function UserRecordCard({
  user,
  record,
}: {
  user: ReviewedUser;
  record: UserRecord;
}) {
  const navigation = useAppNavigation();
  return (
    <GroupedCard>
      <PersonRow
        user={user}
        subtitle={`Joined ${formatRelativeTime(record.createdAt)}`}
        tag={renderStatusTag(user)}
        hasChevron
        onPress={() => navigation.navigate('Profile', {userId: user.userId})}
      />
      <Row wrap gap={8} align="flex-start" style={styles.counts}>
        <RecordCount
          isAdverse
          count={record.actionedReportCount}
          label="Reports upheld"
        />
        <RecordCount count={record.dismissedReportCount} label="Dismissed" />
        <RecordCount
          isAdverse
          count={record.suspensionCount}
          label="Suspensions"
        />
      </Row>
      {record.actions.map(entry => (
        <LoggedActionRow key={entry.id} entry={entry} />
      ))}
    </GroupedCard>
  );
}

const styles = StyleSheet.create({
  counts: {padding: spacing.cardPadding},
  count: {flexGrow: 1, minWidth: '30%'},
});
