import type {ReportDetail} from '@samewhere/contract';
import {StyleSheet, View} from 'react-native';
import {formatRelativeTime} from '../../../formatting';
import {spacing} from '../../../theme';
import {
  Avatar,
  Card,
  GroupedCard,
  IconLabel,
  ListRow,
  Stack,
  Tag,
  Text,
} from '../../../ui';
import {REPORT_REASONS} from '../../safety/reportReasons';
import {ContentCopy} from './ReportedContentCard';

export function ReporterList({reports}: Pick<ReportDetail, 'reports'>) {
  return (
    <GroupedCard>
      {reports.map(
        ({id, reporter, reason, text, changedContent, createdAt}) => (
          <View key={id}>
            <ListRow
              leading={<Avatar user={reporter} size={32} />}
              title={reporter?.displayName ?? 'Anonymous'}
              subtitle={`Reported ${formatRelativeTime(createdAt)}`}
              accessory={
                <Tag tone="neutral" label={REPORT_REASONS[reason].label} />
              }
            />
            {(text !== '' || changedContent) && (
              <Stack gap={8} style={styles.details}>
                {text ? (
                  <Text selectable color="textSecondary">
                    {text}
                  </Text>
                ) : null}
                {changedContent && (
                  <Card gap={8}>
                    <IconLabel icon="pencil-outline" color="warningText">
                      It had changed by this report
                    </IconLabel>
                    <ContentCopy {...changedContent} />
                  </Card>
                )}
              </Stack>
            )}
          </View>
        ),
      )}
    </GroupedCard>
  );
}

const styles = StyleSheet.create({
  // Aligned with the row's title.
  details: {
    paddingStart: 58,
    paddingEnd: spacing.cardPadding,
    paddingBottom: 12,
  },
});
