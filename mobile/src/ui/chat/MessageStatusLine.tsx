import {StyleSheet} from 'react-native';
import {TextLink} from '../buttons/TextLink';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {IconLabel} from '../primitives/IconLabel';
import {Row} from '../primitives/Row';
import {Text} from '../primitives/Text';
import type {MessageStatus} from './MessageBubble';

const STATUS_DESCRIPTORS = {
  sent: {icon: 'check', color: 'textTertiary', label: 'Sent'},
  sending: {icon: 'clock-outline', color: 'textTertiary', label: 'Sending'},
  failed: {icon: 'alert-circle', color: 'dangerText', label: 'Not sent'},
  held: {
    icon: 'shield-outline',
    color: 'warningText',
    label: 'Waiting for the host',
  },
} as const;

interface MessageStatusLineProps {
  status: MessageStatus;
  /** Replaces the default text: "Sent 9:25". */
  label?: string;
  /** Adds Retry while `status` is `failed`. */
  onRetry?: () => void;
}

/** The delivery state under the viewer's own message. */
export function MessageStatusLine({
  status,
  label = STATUS_DESCRIPTORS[status].label,
  onRetry,
}: MessageStatusLineProps) {
  const {icon, color} = STATUS_DESCRIPTORS[status];
  useAnnouncement(status === 'failed' || status === 'held' ? label : undefined);
  return (
    <Row justify="flex-end" style={styles.line}>
      <IconLabel icon={icon} color={color}>
        {label}
      </IconLabel>
      {status === 'failed' && onRetry && (
        <>
          <Text aria-hidden variant="caption" color={color}>
            {' · '}
          </Text>
          <TextLink
            label="Retry"
            variant="caption"
            color="textPrimary"
            underlined
            inline
            onPress={onRetry}
            style={styles.retry}
          />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {paddingVertical: 4},
  retry: {justifyContent: 'flex-start'},
});
