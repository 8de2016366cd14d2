import type {TribeMessage} from '@samewhere/contract';
import {StyleSheet} from 'react-native';
import {formatTime} from '../../../formatting';
import {getStableTone} from '../../../theme';
import {PersonName, Row, Text} from '../../../ui';
import {useSender} from '../chatHooks';

const ROLE_PREFIXES = {owner: 'Host · ', moderator: 'Moderator · ', member: ''};

/** The author's name and role, and the time. */
export function SenderLine({
  message: {senderId, createdAt},
}: {
  message: TribeMessage;
}) {
  const {sender, name} = useSender(senderId);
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
        {ROLE_PREFIXES[sender?.role ?? 'member']}
        {formatTime(createdAt)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({name: {flexShrink: 1}});
