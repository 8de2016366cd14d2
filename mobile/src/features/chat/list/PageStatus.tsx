import {memo} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, useTheme} from '../../../theme';
import {Row, Text, TextLink} from '../../../ui';

interface PageStatusProps {
  hasMore: boolean;
  isError: boolean;
  onRetry(): void;
}

/** One end of the loaded history. Every state has the same height, so a change does not move the messages. */
export const PageStatus = memo(function PageStatusContent({
  hasMore,
  isError,
  onRetry,
}: PageStatusProps) {
  const {colors} = useTheme();
  const hasFailed = hasMore && isError;
  return (
    <Row gap={4} justify="center" wrap style={styles.row}>
      {hasMore && !hasFailed ? (
        <ActivityIndicator
          aria-label="Loading messages"
          color={colors.textTertiary}
        />
      ) : (
        <Text variant="caption" color="textTertiary">
          {hasFailed
            ? "Couldn't load more messages."
            : 'This is the start of the chat'}
        </Text>
      )}
      {hasFailed && (
        <TextLink
          label="Try again"
          variant="caption"
          onPress={() => onRetry()}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {minHeight: MIN_TOUCH_SIZE, alignContent: 'center'},
});
