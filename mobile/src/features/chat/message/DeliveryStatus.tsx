import {StyleSheet} from 'react-native';
import {formatTime} from '../../../formatting';
import {MessageStatusLine, Stack, Text, type MessageStatus} from '../../../ui';
import {useChatClient} from '../contexts';
import type {MessageRowData} from '../list/chatRows';
import {explainHold, explainRefusal} from './messageLabels';

interface DeliveryStatusProps {
  row: MessageRowData;
  status: MessageStatus;
}

/** The state of the viewer's own message, with the reason when it was refused or held. */
export function DeliveryStatus({
  row: {message, outboxEntry},
  status,
}: DeliveryStatusProps) {
  const {outbox} = useChatClient();
  const labels: Partial<Record<MessageStatus, string>> = {
    sent: `Sent ${formatTime(message.createdAt)}`,
    held: 'Held for review',
  };
  const explanation = outboxEntry?.refusal
    ? explainRefusal(outboxEntry.refusal)
    : message.holdReason && explainHold(message.holdReason);
  return (
    <Stack>
      <MessageStatusLine
        status={status}
        label={labels[status]}
        onRetry={() => outbox.retryEntry(message.id)}
      />
      {explanation ? (
        <Text
          variant="caption"
          weight="500"
          color="textTertiary"
          align="right"
          style={styles.explanation}>
          {explanation}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({explanation: {marginBottom: 6}});
