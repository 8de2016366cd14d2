import {useRoute} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {formatTime} from '../../../formatting';
import type {StackScreenProps} from '../../../navigation/types';
import {MessageStatusLine, Text, type MessageStatus} from '../../../ui';
import {useTribeQuery} from '../../tribes/queries';
import {useChatClient} from '../contexts';
import type {MessageRowData} from '../list/chatRows';
import {explainHold, explainRefusal} from './messageLabels';

interface DeliveryStatusProps {
  row: MessageRowData;
  status: MessageStatus;
}

/** Admins, not the host, review the messages of a small group and of moderators. */
function HeldStatusLine() {
  const {tribeId} = useRoute<StackScreenProps<'TribeChat'>['route']>().params;
  const tribe = useTribeQuery(tribeId).data;
  const isReviewedByHost = tribe?.role === 'member' && tribe.kind !== 'group';
  return (
    <MessageStatusLine
      status="held"
      label={isReviewedByHost ? undefined : 'Waiting for review'}
    />
  );
}

/** The state of the viewer's own message, with the reason when it was refused or held. */
export function DeliveryStatus({
  row: {message, outboxEntry},
  status,
}: DeliveryStatusProps) {
  const {outbox} = useChatClient();
  const explanation = outboxEntry?.refusal
    ? explainRefusal(outboxEntry.refusal)
    : message.holdReason && explainHold(message.holdReason);
  return (
    <>
      {status === 'held' ? (
        <HeldStatusLine />
      ) : (
        <MessageStatusLine
          status={status}
          label={
            status === 'sent'
              ? `Sent ${formatTime(message.createdAt)}`
              : undefined
          }
          onRetry={() => outbox.retryEntry(message.id)}
        />
      )}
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
    </>
  );
}

const styles = StyleSheet.create({
  explanation: {marginTop: -2, marginBottom: 6},
});
