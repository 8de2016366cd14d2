import type {TribeMessage} from '@samewhere/contract';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {formatTime} from '../../../formatting';
import {getStableTone} from '../../../theme';
import {PersonName, Row, Text} from '../../../ui';
import {useSender} from '../chatHooks';

const ROLE_PREFIXES = {owner: 'Host · ', moderator: 'Moderator · ', member: ''};

interface SenderLabelProps {
  message: TribeMessage;
  name: string;
  senderRole: keyof typeof ROLE_PREFIXES;
}

/** Memoized, so that the arrival of the author's avatar does not render it. */
const SenderLabel = memo(function SenderLabelContent({
  message: {senderId, createdAt},
  name,
  senderRole,
}: SenderLabelProps) {
  return (
    <Row gap={6}>
      <PersonName
        name={name}
        variant="caption"
        weight="700"
        color={getStableTone(senderId)}
        numberOfLines={1}
        style={styles.name}
      />
      <Text variant="caption" weight="500" color="textTertiary">
        {ROLE_PREFIXES[senderRole]}
        {formatTime(createdAt)}
      </Text>
    </Row>
  );
});

/** The author's name and role, and the time. */
export function SenderLine({message}: {message: TribeMessage}) {
  const {sender, name} = useSender(message.senderId);
  return (
    <SenderLabel
      message={message}
      name={name}
      senderRole={sender?.role ?? 'member'}
    />
  );
}

const styles = StyleSheet.create({name: {flexShrink: 1}});
