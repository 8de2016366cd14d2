import {PRIVATE_MESSAGE_LIMITS} from '@samewhere/contract';
import {StyleSheet} from 'react-native';
import {formatTime} from '../../../formatting';
import {getErrorCodeMessage} from '../../../services';
import {MessageStatusLine, Text} from '../../../ui';
import type {LocalMessage, SendFailure} from '../engine/records';
import {selectPeerRecord} from '../engine/state';
import {useMessagingState} from '../MessagingProvider';
import {useLocalWrite} from '../useLocalWrite';
import type {TimelineRow} from './timelineRows';

const LABEL_BY_FAILURE: Record<SendFailure, string> = {
  offline: 'Not sent',
  refused: 'Not sent',
  expired: `Not delivered in ${PRIVATE_MESSAGE_LIMITS.maxQueueDays} days`,
  undecryptable: "Their phone couldn't read this",
  daily_limit: 'Too many new requests today',
};

interface MessageCaptionProps extends Pick<TimelineRow, 'status' | 'failure'> {
  peerId: string;
  message: LocalMessage;
}

/** The time under a message and, under an own one, its delivery state. */
export function MessageCaption({
  peerId,
  message,
  status,
  failure,
}: MessageCaptionProps) {
  const runWrite = useLocalWrite();
  const isPaused = useMessagingState(
    state => selectPeerRecord(state, peerId).keyTrust === 'changed',
  );
  const time = formatTime(message.createdAt);
  if (!message.isOwn) {
    return (
      <Text variant="caption" color="textTertiary" style={styles.time}>
        {time}
      </Text>
    );
  }
  const labelByStatus = {
    sent: `Sent ${time}`,
    sending: isPaused
      ? 'Waiting for you to confirm'
      : getErrorCodeMessage('recipient_offline'),
    failed: failure ? LABEL_BY_FAILURE[failure] : undefined,
  };
  return (
    <MessageStatusLine
      status={status}
      label={labelByStatus[status]}
      onRetry={() =>
        runWrite(engine => engine.retryMessage(peerId, message.index))
      }
    />
  );
}

const styles = StyleSheet.create({time: {padding: 4}});
