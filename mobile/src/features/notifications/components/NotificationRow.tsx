import type {AppNotification} from '@samewhere/contract';
import {View} from 'react-native';
import {formatListTimestamp, formatRelativeTime} from '../../../formatting';
import {createStyleHook} from '../../../theme';
import {PressableScale, Stack, Text, useIsLargeFontScale} from '../../../ui';
import {describeNotification} from '../describeNotification';
import {NotificationContent} from './NotificationContent';

interface NotificationRowProps {
  notification: AppNotification;
  onPress: () => void;
}

export function NotificationRow({notification, onPress}: NotificationRowProps) {
  const styles = useStyles();
  const {read, createdAt} = notification;
  const {title, detail} = describeNotification(notification);
  const isStacked = useIsLargeFontScale();
  const timestamp = (
    <Text variant="caption" color={read ? 'textTertiary' : 'accentText'}>
      {formatListTimestamp(createdAt)}
    </Text>
  );
  return (
    <PressableScale
      aria-label={`${read ? '' : 'Unread: '}${title}, ${formatRelativeTime(createdAt)}. ${detail}`}
      onPress={onPress}
      style={styles.row}>
      <NotificationContent notification={notification}>
        {isStacked && timestamp}
      </NotificationContent>
      <Stack align="flex-end" gap={8} style={styles.status}>
        {!isStacked && timestamp}
        {!read && <View style={styles.unreadDot} />}
      </Stack>
    </PressableScale>
  );
}

const useStyles = createStyleHook(({colors, radii, spacing}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    padding: spacing.cardPadding,
  },
  status: {paddingTop: 3},
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: radii.full,
    backgroundColor: colors.accentText,
  },
}));
